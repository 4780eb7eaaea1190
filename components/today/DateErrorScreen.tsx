import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useCurrentDate } from "@/hooks/useCurrentTime";
import { useFormatters } from "@/hooks/useFormatters";
import { clampDate } from "@/lib/calendar/dateRange";
import { type DateError, MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";

interface DateErrorScreenProps {
  error: DateError;
  onSelectDate: (date: string) => void;
}

/** Offers the current date, or the closest supported one when the device's clock is outside 1900–2100. */
export function DateErrorScreen({ error, onSelectDate }: DateErrorScreenProps): ReactNode {
  const { t } = useTranslation(["almanac", "common"]);
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const closestDate = clampDate(currentDate);
  const isClockInRange = closestDate === currentDate;
  return (
    <Screen title={t("common:appName")}>
      <EmptyState
        icon="calendar-outline"
        title={t("dateError.title")}
        message={t(`dateError.${isClockInRange ? error : "clockOutOfRange"}`, { minYear: MIN_YEAR, maxYear: MAX_YEAR })}
        action={{
          label: isClockInRange ? t("dateError.openToday") : t("dateError.openDate", { date: formatDate(closestDate) }),
          onPress: () => onSelectDate(closestDate),
        }}
      />
    </Screen>
  );
}
