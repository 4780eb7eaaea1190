import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConversionResult } from "@/components/calendar/ConversionResult";
import { InvalidDateNotice } from "@/components/calendar/InvalidDateNotice";
import { Card } from "@/components/ui/Card";
import { DateField } from "@/components/ui/DateField";
import { LunarDateField } from "@/components/ui/LunarDateField";
import { Screen } from "@/components/ui/Screen";
import { useDateParameter } from "@/hooks/useDateParameter";
import { convertLunarToSolar, convertSolarToLunar, findLunarDateError } from "@/lib/calendar/lunarCalendar";

export default function DateConverterRoute(): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const initialDate = useDateParameter();
  // The lunar date is the state, because only it can name a date that does not exist.
  const [lunarDate, setLunarDate] = useState(() => convertSolarToLunar(initialDate));
  const date = findLunarDateError(lunarDate) === null ? convertLunarToSolar(lunarDate) : null;
  return (
    <Screen title={t("converter.title")}>
      <Card className="gap-3">
        <DateField
          label={t("common:calendars.solar")}
          value={date}
          onChange={(solarDate) => setLunarDate(convertSolarToLunar(solarDate))}
        />
        <LunarDateField
          label={t("common:calendars.lunar")}
          hint={t("converter.hint")}
          value={lunarDate}
          onChange={setLunarDate}
        />
      </Card>
      {date === null ? (
        <InvalidDateNotice lunarDate={lunarDate} onReplace={setLunarDate} />
      ) : (
        <ConversionResult date={date} />
      )}
    </Screen>
  );
}
