import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormatters } from "@/hooks/useFormatters";
import type { ChartClock } from "@/lib/birth/chartClock";
import { convertDayNumberToLunar } from "@/lib/calendar/lunarCalendar";

import { useInstantText } from "./useInstantText";

interface ChartBasisProps {
  clock: ChartClock;
  /** The profile's `birthTime`. */
  recordedTime: string | null;
  /** The conventions of this chart type. They follow those of `clock`. */
  notes: string[];
}

function BasisValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View>
      <Text variant="label" color="tertiary">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
}

/** States the time and lunar date that a Zi Wei or BaZi chart used, and each convention that affects it. */
export function ChartBasis({ clock, recordedTime, notes }: ChartBasisProps): ReactNode {
  const { t } = useTranslation("charts");
  const { formatLunarDate } = useFormatters();
  const timeText = useInstantText(clock.utcMillis, clock.offsetMinutes);
  const clockNotes =
    recordedTime === null ? [] : clock.conventions.map((id) => t(`conventions.${id}`, { recordedTime }));

  return (
    <Section title={t("basis.title")} color="charts">
      <Card className="gap-3">
        <BasisValue label={t("basis.time")} value={recordedTime === null ? t("basis.unknownTime") : timeText} />
        <BasisValue label={t("basis.lunarDate")} value={formatLunarDate(convertDayNumberToLunar(clock.dayNumber))} />
        {[...clockNotes, ...notes].map((note) => (
          <Text key={note} color="secondary">
            {note}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
