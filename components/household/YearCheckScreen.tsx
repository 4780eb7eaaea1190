import { type ComponentType, type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useSelectedProfile } from "@/hooks/useProfiles";
import { clampDate } from "@/lib/calendar/dateRange";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { MIN_YEAR } from "@/lib/calendar/solarDate";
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

/** A check of one person in one lunar year, which is the current one until the user chooses another. */
export function YearCheckScreen({ title, personTitle, color, ResultComponent }: YearCheckScreenProps): ReactNode {
  const { t } = useTranslation("household");
  const input = usePersonInput({ profile: useSelectedProfile(), onSelectProfile: selectProfile });
  const currentLunarYear = convertSolarToLunar(clampDate(useCurrentDate())).year;
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  // January 1900 is in the lunar year 1899, which the year field does not offer.
  const targetYear = chosenYear ?? Math.max(currentLunarYear, MIN_YEAR);
  const scrollRef = useRef<ScrollView>(null);
  const { person } = input;
  const isBeforeBirth = person !== null && targetYear < person.birthLunarYear;

  function showYear(lunarYear: number): void {
    setChosenYear(lunarYear);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <CheckScreen
      title={title}
      scrollRef={scrollRef}
      error={isBeforeBirth ? t("targetYear.beforeBirth", { year: person.birthLunarYear }) : undefined}
      result={person && <ResultComponent person={person} targetYear={targetYear} onSelectYear={showYear} />}
    >
      <PersonInput title={personTitle} color={color} input={input} />
      <TargetYearField year={targetYear} onChange={setChosenYear} />
    </CheckScreen>
  );
}
