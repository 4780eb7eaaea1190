import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ExplainedSection } from "@/components/charts/ExplainedSection";
import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import type { Palace } from "@/lib/ziwei/palaceContents";

interface RelatedPalacesProps {
  opposite: Palace;
  trines: Palace[];
}

/** The main stars of the three palaces that the selected palace is read with. */
export function RelatedPalaces({ opposite, trines }: RelatedPalacesProps): ReactNode {
  const { t } = useTranslation(["ziwei", "ziweiReadings"]);
  const { formatList } = useFormatters();

  function formatMainStars({ majorStars, transformations }: Palace): string {
    const starNames = [...majorStars, ...transformations].map((star) => t(`shortStars.${star.id}`));
    return formatList(majorStars.length === 0 ? [t("concepts.emptyPalace"), ...starNames] : starNames);
  }

  return (
    <ExplainedSection title={t("concepts.relatedPalaces")} explanation={t("ziweiReadings:concepts.relatedPalaces")}>
      {[opposite, ...trines].map((palace) => (
        <ListRow
          key={palace.id}
          title={t(`palaceTitles.${palace.id}`)}
          subtitle={formatMainStars(palace)}
          trailing={<Chip color="action" label={t(palace === opposite ? "markers.opposite" : "markers.trine")} />}
        />
      ))}
    </ExplainedSection>
  );
}
