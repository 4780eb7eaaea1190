import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { openEventEditor } from "@/components/events/openEventEditor";
import { openDay } from "@/components/today/openDay";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import { computeDayAlmanac } from "@/lib/almanac/dayAlmanac";
import { convertSolarToLunar, getLunarMonthDayCount, MAX_LUNAR_DAY } from "@/lib/calendar/lunarCalendar";
import { findChineseLunarDate } from "@/lib/profiles/chineseCalendar";
import { SOUTH_VIETNAM_ZONE_ID } from "@/lib/timezone/vietnamZones";

export function ConversionResult({ date }: { date: string }): ReactNode {
  const { t } = useTranslation(["calendar", "almanac"]);
  const { formatWeekdayDate, formatLunarDate, formatStemBranch } = useFormatters();
  const { stemBranch, rating } = computeDayAlmanac(date);
  const lunarDate = convertSolarToLunar(date);
  const isLongMonth = getLunarMonthDayCount(lunarDate) === MAX_LUNAR_DAY;
  // The South kept the Chinese calendar longest, so its period includes the North's.
  const chineseDate = findChineseLunarDate(date, SOUTH_VIETNAM_ZONE_ID);
  return (
    <>
      <Card className="gap-1">
        <Text variant="figure">{formatWeekdayDate(date)}</Text>
        <Text variant="figure" color="lunar">
          {formatLunarDate(lunarDate)}
        </Text>
        <Text color="secondary">
          {t("converter.stemBranches", {
            day: formatStemBranch(stemBranch.day),
            month: formatStemBranch(stemBranch.month),
          })}
        </Text>
        <ChipGroup className="pt-2">
          <Chip label={t(`almanac:ratings.${rating}`)} color={rating} />
          <Chip label={t(isLongMonth ? "converter.longMonth" : "converter.shortMonth")} />
        </ChipGroup>
      </Card>
      {chineseDate && <Notice message={t("converter.chineseDate", { lunarDate: formatLunarDate(chineseDate) })} />}
      <Button label={t("converter.openDay")} onPress={() => openDay(date)} />
      <Button variant="tinted" label={t("converter.addEvent")} onPress={() => openEventEditor({ date })} />
    </>
  );
}
