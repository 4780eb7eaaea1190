import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Disclaimer } from "@/components/ui/Disclaimer";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import { isFullNameTooLong } from "@/lib/numerology/nameNumbers";

import { BirthGridSections } from "./BirthGridSections";
import { DateNumbers } from "./DateNumbers";
import { NameSection } from "./NameSection";
import { PersonalYearSection } from "./PersonalYearSection";
import { PinnacleSection } from "./PinnacleSection";

/** Memoized, so that typing a name does not render the charts again. */
const DateSections = memo(function DateSections({ birthDate }: { birthDate: string }): ReactNode {
  const date = parseSolarDate(birthDate);
  return (
    <>
      <BirthGridSections birthDate={date} />
      <PersonalYearSection birthDate={date} />
      <PinnacleSection birthDate={date} />
    </>
  );
});

/** Shows every number that the inputs allow, and says what the others need. */
export function NumerologyReading({ fullName, birthDate }: { fullName: string; birthDate: string | null }): ReactNode {
  const { t } = useTranslation("numerology");
  if (fullName.trim() === "" && birthDate === null) {
    return (
      <EmptyState icon="keypad-outline" color="numerology" title={t("empty.title")} message={t("empty.message")} />
    );
  }
  return (
    <>
      {birthDate === null ? (
        <Notice message={t("notices.missingDate")} />
      ) : (
        <DateNumbers birthDate={parseSolarDate(birthDate)} />
      )}
      {!isFullNameTooLong(fullName) && <NameSection fullName={fullName} />}
      {birthDate !== null && <DateSections birthDate={birthDate} />}
      <Disclaimer />
    </>
  );
}
