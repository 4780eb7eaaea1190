import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Field } from "@/components/ui/Field";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { type BirthDateEntry, CALENDARS, isRepeatedMonth, switchEntryCalendar } from "@/lib/profiles/birthDateEntry";
import { getDraftZoneId } from "@/lib/profiles/profileDraft";

import { DateInputs } from "./DateInputs";
import type { DraftFieldsProps } from "./draftFieldsProps";

/** The date is typed, not picked: a family's lunar date may exist only in the calendar that was in use then. */
export function BirthDateFields({ draft, errors, onChange }: DraftFieldsProps): ReactNode {
  const { t } = useTranslation(["profiles", "common"]);
  const { dateEntry } = draft;
  const zoneId = getDraftZoneId(draft);
  const changeEntry = (changes: Partial<BirthDateEntry>): void => onChange({ dateEntry: { ...dateEntry, ...changes } });
  const error = errors.birthDate
    ? t(`birthDate.errors.${errors.birthDate}`, { minYear: MIN_YEAR, maxYear: MAX_YEAR })
    : undefined;
  return (
    <>
      <Field label={t("birthDate.label")} error={error}>
        <SegmentedControl
          label={t("birthDate.label")}
          options={CALENDARS.map((calendar) => ({ value: calendar, label: t(`common:calendars.${calendar}`) }))}
          value={dateEntry.calendar}
          onChange={(calendar) => changeEntry(switchEntryCalendar(dateEntry, calendar, zoneId))}
        />
        <DateInputs value={dateEntry} hasError={error !== undefined} onChange={changeEntry} />
      </Field>
      {isRepeatedMonth(dateEntry, zoneId) && (
        <SwitchRow
          title={t("common:leapMonth.label")}
          subtitle={t("common:leapMonth.hint")}
          value={dateEntry.leap}
          onChange={(leap) => changeEntry({ leap })}
        />
      )}
    </>
  );
}
