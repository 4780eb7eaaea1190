import { type ComponentType, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import { Notice } from "@/components/ui/Notice";
import type { ColorName } from "@/constants/colors";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useSelectedProfile } from "@/hooks/useProfiles";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { selectProfile } from "@/stores/profileStore";

import { CheckScreen } from "./CheckScreen";
import { PersonInput } from "./PersonInput";
import { TargetYearField } from "./TargetYearField";
import { type Person, usePersonInput } from "./usePersonInput";

export interface YearCheckResultProps {
  person: Person;
  /** A lunar year, never before the person's birth year. */
  targetYear: number;
  /** Checks another year and scrolls back to the verdict. */
  onSelectYear: (lunarYear: number) => void;
}

interface YearCheckScreenProps {
  title: string;
  personTitle: string;
  color: ColorName;
  ResultComponent: ComponentType<YearCheckResultProps>;
}

/** A check of one person in one lunar year, which is initially the current one. */
export function YearCheckScreen({ title, personTitle, color, ResultComponent }: YearCheckScreenProps): ReactNode {
  const { t } = useTranslation("household");
  const input = usePersonInput({ profile: useSelectedProfile(), onSelectProfile: selectProfile });
  const [targetYear, setTargetYear] = useState(convertSolarToLunar(useCurrentTime().date).year);
  const scrollRef = useRef<ScrollView>(null);

  function showYear(lunarYear: number): void {
    setTargetYear(lunarYear);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function renderResult(person: Person): ReactNode {
    if (targetYear < person.birthLunarYear) {
      return <Notice kind="error" message={t("targetYear.beforeBirth", { year: person.birthLunarYear })} />;
    }
    return <ResultComponent person={person} targetYear={targetYear} onSelectYear={showYear} />;
  }

  return (
    <CheckScreen title={title} scrollRef={scrollRef} result={input.person && renderResult(input.person)}>
      <PersonInput title={personTitle} color={color} input={input} />
      <TargetYearField year={targetYear} onChange={setTargetYear} />
    </CheckScreen>
  );
}
