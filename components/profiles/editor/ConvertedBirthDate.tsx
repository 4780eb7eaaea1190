import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RadioRow } from "@/components/profiles/RadioRow";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import type { BirthDateResolution } from "@/lib/profiles/birthDateEntry";
import { findChineseLunarDate } from "@/lib/profiles/chineseCalendar";
import { getDraftZoneId } from "@/lib/profiles/profileDraft";

import type { DraftFieldsProps } from "./draftFieldsProps";

/** Shows the birth date in the other calendar, and both versions where the calendar then in use differs. */
export function ConvertedBirthDate(props: DraftFieldsProps & { resolution: BirthDateResolution }): ReactNode {
  const { draft, resolution, onChange } = props;
  const { date, solarDateOptions } = resolution;
  const { t } = useTranslation("profiles");
  const { formatLunarDate, formatWeekdayDate } = useFormatters();
  const currentDate = useCurrentDate();

  if (date === null) return null;
  const lunarDateText = formatLunarDate(convertSolarToLunar(date));
  const chineseLunarDate = findChineseLunarDate(date, getDraftZoneId(draft));
  return (
    <>
      <Text variant="bodyStrong" color="lunar">
        {draft.dateEntry.calendar === "solar"
          ? t("birthDate.lunarDate", { date: lunarDateText })
          : t("birthDate.solarDate", { date: formatWeekdayDate(date) })}
      </Text>
      {date > currentDate && <Notice kind="warning" message={t("birthDate.future")} />}
      {solarDateOptions.length > 1 && (
        <View role="radiogroup" aria-label={t("birthDate.solarDateChoice")} className="gap-2">
          <Text color="secondary">{t("birthDate.solarDateChoice")}</Text>
          {solarDateOptions.map((option) => (
            <RadioRow
              key={option.calendarVersion}
              title={formatWeekdayDate(option.date)}
              subtitle={t(`birthDate.calendarVersions.${option.calendarVersion}`)}
              selected={option.date === date}
              onPress={() => onChange({ dateEntry: { ...draft.dateEntry, calendarVersion: option.calendarVersion } })}
            />
          ))}
        </View>
      )}
      {chineseLunarDate && (
        <Notice
          message={t("birthDate.chineseLunarDate", {
            chineseDate: formatLunarDate(chineseLunarDate),
            vietnameseDate: lunarDateText,
          })}
        />
      )}
    </>
  );
}
