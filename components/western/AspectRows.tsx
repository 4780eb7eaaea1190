import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import type { Aspect } from "@/lib/western/aspects";

import { getAspectKey } from "./aspectKeys";
import { AspectGlyphs } from "./Glyph";
import { useAspectExplanation } from "./useAspectExplanation";
import type { DescribeAspect } from "./useAspectText";

const COLLAPSED_ROW_COUNT = 6;

export interface AspectListProps<ChartAspect> {
  /** Most significant first. */
  aspects: ChartAspect[];
  describeAspect: DescribeAspect<ChartAspect>;
}

/** Compact rows that open their readings. A long list shows its leading rows until it is expanded. */
export function AspectRows<ChartAspect extends Aspect>(props: AspectListProps<ChartAspect>): ReactNode {
  const { aspects, describeAspect } = props;
  const { t } = useTranslation("western");
  const explainAspect = useAspectExplanation(describeAspect);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAspects = isExpanded ? aspects : aspects.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = aspects.length - visibleAspects.length;
  return (
    <>
      {visibleAspects.map((aspect) => {
        const { title, subtitle } = describeAspect(aspect);
        return (
          <ListRow
            key={getAspectKey(aspect)}
            title={title}
            subtitle={subtitle}
            leading={<AspectGlyphs aspect={aspect} />}
            onPress={() => explainAspect(aspect)}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button variant="plain" label={t("aspects.showMore", { hiddenCount })} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
