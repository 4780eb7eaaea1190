import { useTranslation } from "react-i18next";

import type { Aspect } from "@/lib/western/aspects";
import { useExplanation } from "@/providers/ExplanationContext";

import { joinParagraphs } from "./textJoining";
import type { DescribeAspect } from "./useAspectText";

/** Returns a function that opens the reading of an aspect in the explanation sheet. */
export function useAspectExplanation<ChartAspect extends Aspect>(
  describeAspect: DescribeAspect<ChartAspect>,
): (aspect: ChartAspect) => void {
  const { t } = useTranslation("westernReadings");
  const showExplanation = useExplanation();
  return (aspect) => {
    const { title, subtitle, body } = describeAspect(aspect);
    showExplanation({ title, subtitle, body: joinParagraphs([body, aspect.uncertain && t("concepts.uncertain")]) });
  };
}
