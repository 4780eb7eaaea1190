import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";
import { useServices } from "@/providers/ServicesContext";
import type { Reading } from "@/stores/readingStore";

/** Returns the date and time of `reading` as display text, at the device's current UTC offset. */
export function useReadingTime(reading: Reading): string {
  const { t } = useTranslation("history");
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const { date, time } = convertUtcToLocalTime(Date.parse(reading.createdAt), clock.getUtcOffsetMinutes());
  return t("dateTime", { date: formatDate(date), time });
}
