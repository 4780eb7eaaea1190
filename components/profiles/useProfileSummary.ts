import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import type { Profile } from "@/stores/profileStore";

/** Returns the birth date, the gender and the stem-branch of the lunar birth year, on one line or two. */
export function useProfileSummary({ birthDate, gender }: Profile, layout: "inline" | "stacked" = "inline"): string {
  const { t } = useTranslation(["profiles", "common"]);
  const { formatDate, formatYearName } = useFormatters();
  return t(`summary.${layout}`, {
    date: formatDate(birthDate),
    gender: t(`common:genders.${gender}`),
    yearName: formatYearName(convertSolarToLunar(birthDate).year),
  });
}
