import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";
import type { Reading } from "@/stores/readingStore";

/** Returns the local date and time of the cast or shuffle as display text. */
export function useReadingTime(reading: Reading): string {
  const { t } = useTranslation("history");
  const { formatDate } = useFormatters();
  const { date, time } = convertUtcToLocalTime(Date.parse(reading.createdAt), reading.utcOffsetMinutes);
  return t("dateTime", { date: formatDate(date), time });
}
