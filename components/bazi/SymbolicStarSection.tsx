import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { TermEntry } from "@/components/charts/TermEntry";
import { Card } from "@/components/ui/Card";
import { useFormatters } from "@/hooks/useFormatters";
import type { Pillars } from "@/lib/bazi/pillars";
import { findSymbolicStars } from "@/lib/bazi/symbolicStars";

export function SymbolicStarSection({ pillars }: { pillars: Pillars }): ReactNode {
  const { t } = useTranslation(["bazi", "baziReadings"]);
  const { formatList } = useFormatters();
  const stars = findSymbolicStars(pillars);
  if (stars.length === 0) return null;

  return (
    <ExplainedSection title={t("symbolicStarsTitle")} explanation={t("symbolicStarsMeaning")}>
      <Card className="gap-4">
        {stars.map(({ id, pillarIds }) => (
          <TermEntry
            key={id}
            term={t(`symbolicStars.${id}`)}
            detail={formatList(pillarIds.map((pillarId) => t(`pillars.${pillarId}`)))}
            meaning={t(`baziReadings:symbolicStars.${id}`)}
          />
        ))}
      </Card>
    </ExplainedSection>
  );
}
