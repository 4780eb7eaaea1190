import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useFormatters } from "@/hooks/useFormatters";
import { findLunarDateError, getLeapMonth, type LunarDate } from "@/lib/calendar/lunarCalendar";
import { clampLunarDate } from "@/lib/calendar/lunarDateClamp";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";

interface InvalidDateNoticeProps {
  lunarDate: LunarDate;
  onReplace: (lunarDate: LunarDate) => void;
}

/** Explains why `lunarDate` has no solar date, and offers the closest one that has. */
export function InvalidDateNotice({ lunarDate, onReplace }: InvalidDateNoticeProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { formatLunarDate, formatLunarDayMonth, formatLunarMonth } = useFormatters();
  const { year, month } = lunarDate;
  const closestDate = clampLunarDate(lunarDate);

  function describeLeapMonth(): string {
    const leapMonth = getLeapMonth(year);
    if (leapMonth === null) return t("converter.errors.noLeapMonth", { year });
    return t("converter.errors.otherLeapMonth", {
      year,
      month: formatLunarMonth(month),
      leapMonth: formatLunarMonth(leapMonth),
    });
  }

  function describeError(): string {
    switch (findLunarDateError(lunarDate)) {
      case "nonexistentDay":
        return t("converter.errors.nonexistentDay", { year, dayMonth: formatLunarDayMonth(lunarDate) });
      case "nonexistentLeapMonth":
        return describeLeapMonth();
      default:
        return t("converter.errors.outOfRange", { minYear: MIN_YEAR, maxYear: MAX_YEAR });
    }
  }

  return (
    <Notice
      kind="error"
      message={describeError()}
      action={{
        label: t("converter.useClosestDate", { lunarDate: formatLunarDate(closestDate) }),
        onPress: () => onReplace(closestDate),
      }}
    />
  );
}
