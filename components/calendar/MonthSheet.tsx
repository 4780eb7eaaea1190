import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { createNumberOptions } from "@/components/ui/choice";
import { PickerColumn, PickerSheet } from "@/components/ui/PickerSheet";
import { useFormatters } from "@/hooks/useFormatters";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { MONTHS_PER_YEAR, type SolarMonth } from "@/lib/events/monthGrid";

interface MonthSheetProps {
  initialMonth: SolarMonth;
  onSelect: (solarMonth: SolarMonth) => void;
  onClose: () => void;
}

export function MonthSheet({ initialMonth, onSelect, onClose }: MonthSheetProps): ReactNode {
  const { t } = useTranslation(["calendar", "common"]);
  const { formatMonth } = useFormatters();
  const [month, setMonth] = useState(initialMonth.month);
  const [year, setYear] = useState(initialMonth.year);
  return (
    <PickerSheet title={t("pickMonth")} onConfirm={() => onSelect({ year, month })} onClose={onClose}>
      <PickerColumn
        label={t("common:units.month")}
        options={createNumberOptions(1, MONTHS_PER_YEAR, formatMonth)}
        value={month}
        onChange={setMonth}
      />
      <PickerColumn
        label={t("common:units.year")}
        options={createNumberOptions(MIN_YEAR, MAX_YEAR)}
        value={year}
        onChange={setYear}
      />
    </PickerSheet>
  );
}
