import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { CHART_ANGLE_IDS, type Houses } from "@/lib/western/houses";
import type { Placements } from "@/lib/western/placements";
import { useExplanation } from "@/providers/ExplanationContext";

import { Glyph } from "./Glyph";
import { PositionRow, PositionTable } from "./PositionRow";
import { type DescribePlacement, usePlacementText } from "./usePlacementText";
import { useTermExplanation } from "./useTermExplanation";

interface PlacementTableProps {
  title: string;
  caption?: string;
  placements: Placements;
  /** Adds rows for the ascendant and midheaven. */
  houses?: Houses | null;
  describePlacement: DescribePlacement;
}

/** The text equivalent of one ring of the wheel. */
export function PlacementTable({
  title,
  caption,
  placements,
  houses,
  describePlacement,
}: PlacementTableProps): ReactNode {
  const { t } = useTranslation("western");
  const { formatStatus } = usePlacementText();
  const showExplanation = useExplanation();
  const explainTerm = useTermExplanation();
  return (
    <Section title={title} color="charts">
      {caption !== undefined && (
        <Text variant="label" color="tertiary">
          {caption}
        </Text>
      )}
      <PositionTable>
        {Object.values(placements).map((placement) => (
          <PositionRow
            key={placement.planet}
            symbol={<Glyph glyphId={placement.planet} color={placement.planet} size={20} />}
            title={t(`planets.${placement.planet}`)}
            subtitle={formatStatus(placement) || undefined}
            longitude={placement.longitude}
            onPress={() => showExplanation(describePlacement(placement))}
          />
        ))}
        {houses &&
          CHART_ANGLE_IDS.map((angle) => (
            <PositionRow
              key={angle}
              symbol={<Text variant="labelStrong">{t(`marks.${angle}`)}</Text>}
              title={t(`terms.${angle}`)}
              longitude={houses[angle]}
              onPress={() => explainTerm(angle)}
            />
          ))}
      </PositionTable>
    </Section>
  );
}
