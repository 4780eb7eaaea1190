import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowText, type RowTextProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/colors";
import { useFormatters } from "@/hooks/useFormatters";
import type { DayAlmanac } from "@/lib/almanac/dayAlmanac";
import { MAX_TABOO_SCORE } from "@/lib/almanac/dayScore";
import { DEITIES } from "@/lib/almanac/deities";
import { OFFICERS } from "@/lib/almanac/officers";
import { MAX_BAD_SCORE, MIN_GOOD_SCORE } from "@/lib/almanac/rating";

import { useAlmanacNames } from "./useAlmanacNames";

function ScoreRow({
  value,
  color,
  ...textProps
}: RowTextProps & { value: string | number; color?: ColorName }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-4">
      <RowText {...textProps} />
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

function AdjustmentRow({ points, ...textProps }: RowTextProps & { points: number }): ReactNode {
  if (points === 0) return null;
  return (
    <ScoreRow {...textProps} value={points > 0 ? `+${points}` : `−${-points}`} color={points > 0 ? "good" : "bad"} />
  );
}

export function ScoreSheet({ almanac, onClose }: { almanac: DayAlmanac; onClose: () => void }): ReactNode {
  const { t } = useTranslation(["almanacNotes", "almanac"]);
  const { formatList, formatWeekdayDate } = useFormatters();
  const { formatOfficer, formatAuspiciousness } = useAlmanacNames();
  const { scoreBreakdown, rating } = almanac;
  const deity = DEITIES[almanac.deity];
  const officer = OFFICERS[almanac.officer];
  return (
    <BottomSheet title={t("score.title")} subtitle={formatWeekdayDate(almanac.date)} onClose={onClose}>
      <ScoreRow title={t("score.base")} value={scoreBreakdown.base} />
      <AdjustmentRow
        title={formatAuspiciousness(deity.auspicious)}
        subtitle={t(`almanac:deities.${deity.id}`)}
        points={scoreBreakdown.deity}
      />
      <AdjustmentRow
        title={formatOfficer(officer.id)}
        subtitle={t(`almanac:qualities.${officer.rating}`)}
        points={scoreBreakdown.officer}
      />
      {(["goodStars", "badStars"] as const).map((group) => (
        <AdjustmentRow
          key={group}
          title={t(`almanac:sections.${group}`)}
          subtitle={formatList(almanac[group].map((starId) => t(`almanac:stars.${starId}`)))}
          points={scoreBreakdown[group]}
        />
      ))}
      <AdjustmentRow
        title={t("almanac:sections.tabooDays")}
        subtitle={formatList(almanac.tabooDays.map((tabooDayId) => t(`almanac:tabooDays.${tabooDayId}`)))}
        points={scoreBreakdown.tabooDays}
      />
      <AdjustmentRow
        title={t("score.limit")}
        subtitle={t("score.limitReason", { maxScore: MAX_TABOO_SCORE })}
        points={scoreBreakdown.limit}
      />
      <View className="border-t border-hairline pt-3">
        <ScoreRow
          title={t("score.total")}
          subtitle={t(`almanac:ratings.${rating}`)}
          value={almanac.score}
          color={rating}
        />
      </View>
      <Text variant="label" color="tertiary">
        {t("score.method", { minGoodScore: MIN_GOOD_SCORE, maxBadScore: MAX_BAD_SCORE })}
      </Text>
    </BottomSheet>
  );
}
