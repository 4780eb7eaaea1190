import { useTranslation } from "react-i18next";

import { useNaYinText } from "@/components/charts/useNaYinText";
import type { ColorName } from "@/constants/colors";
import { getBodyPalaceId } from "@/lib/ziwei/palaces";
import type { ZiWeiChart } from "@/lib/ziwei/ziWeiChart";

interface ChartFact {
  label: string;
  value: string;
  color?: ColorName;
  /** The paragraphs that explain the term and this chart's value. */
  explanation: string[];
}

type ChartFacts = Record<"birthElement" | "bureau" | "lifeRuler" | "bodyRuler" | "bodyPalace", ChartFact>;

/** Returns the text of the facts that describe a chart as a whole. */
export function useChartFacts(chart: ZiWeiChart): ChartFacts {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const naYin = useNaYinText(chart.year);
  const bodyPalaceId = getBodyPalaceId(chart.lifePalace, chart.bodyPalace);

  function describeRuler(ruler: "lifeRuler" | "bodyRuler"): ChartFact {
    return {
      label: t(`concepts.${ruler}`),
      value: t(`shortStars.${chart[ruler]}`),
      explanation: [t(`ziweiReadings:concepts.${ruler}`), t(`ziweiReadings:stars.${chart[ruler]}`)],
    };
  }

  return {
    birthElement: {
      label: t("birthElement"),
      value: naYin.name,
      color: naYin.element,
      explanation: [naYin.meaning],
    },
    bureau: {
      label: t("concepts.bureau"),
      value: t(`bureaus.${chart.bureauElement}`),
      color: chart.bureauElement,
      explanation: [t("ziweiReadings:concepts.bureau")],
    },
    lifeRuler: describeRuler("lifeRuler"),
    bodyRuler: describeRuler("bodyRuler"),
    bodyPalace: {
      label: t("concepts.bodyPalace"),
      value: t(`palaces.${bodyPalaceId}`),
      explanation: [t("ziweiReadings:concepts.bodyPalace"), t(`ziweiReadings:bodyPalaces.${bodyPalaceId}`)],
    },
  };
}
