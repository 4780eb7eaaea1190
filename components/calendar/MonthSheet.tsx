import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { createNumberOptions } from "@/components/ui/choice";
import { PickerColumn, PickerSheet } from "@/components/ui/PickerSheet";
import { useDateUnits } from "@/hooks/useDateUnits";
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
  const [draft, setDraft] = useState(initialMonth);
  const units = useDateUnits().filter((unit) => unit !== "day");
  const optionsByUnit = {
    month: createNumberOptions(1, MONTHS_PER_YEAR, formatMonth),
    year: createNumberOptions(MIN_YEAR, MAX_YEAR),
  };
  return (
    <PickerSheet title={t("pickMonth")} onConfirm={() => onSelect(draft)} onClose={onClose}>
      {units.map((unit) => (
        <PickerColumn
          key={unit}
          label={t(`common:units.${unit}`)}
          options={optionsByUnit[unit]}
          value={draft[unit]}
          onChange={(unitValue) => setDraft({ ...draft, [unit]: unitValue })}
        />
      ))}
    </PickerSheet>
  );
}
