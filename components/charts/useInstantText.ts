import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { convertUtcToLocalTime, formatUtcOffset } from "@/lib/timezone/utcOffset";

/** Formats an instant on the clock of `offsetMinutes`, such as "08:30, 15/6/1970 (UTC+7)". */
export function useInstantText(utcMillis: number, offsetMinutes: number): string {
  const { t } = useTranslation("charts");
  const { formatDate } = useFormatters();
  const { date, time } = convertUtcToLocalTime(utcMillis, offsetMinutes);
  return t("instant", { time, date: formatDate(date), offset: formatUtcOffset(offsetMinutes) });
}
