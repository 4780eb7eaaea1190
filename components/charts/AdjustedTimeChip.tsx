import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/Chip";
import type { ChartClock } from "@/lib/birth/chartClock";
import { convertUtcToLocalTime } from "@/lib/timezone/utcOffset";
import { useExplanation } from "@/providers/ExplanationContext";

interface AdjustedTimeChipProps {
  clock: ChartClock;
  /** The profile's `birthTime`. */
  recordedTime: string | null;
}

/** States that the chart clock differs from the recorded time, and opens the reason. Otherwise renders nothing. */
export function AdjustedTimeChip({ clock, recordedTime }: AdjustedTimeChipProps): ReactNode {
  const { t } = useTranslation("charts");
  const showExplanation = useExplanation();
  const convention = clock.conventions.find((id) => id === "vietnamTime" || id === "dstRemoved");
  if (recordedTime === null || convention === undefined) return null;

  const { time } = convertUtcToLocalTime(clock.utcMillis, clock.offsetMinutes);
  const explanation = { title: t("basis.time"), body: t(`conventions.${convention}`, { recordedTime }) };
  return (
    <Chip
      icon="help-circle-outline"
      color="lunar"
      label={t("adjustedTime", { recordedTime, time })}
      onPress={() => showExplanation(explanation)}
    />
  );
}
