import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { ReadingCard } from "@/components/ui/ReadingCard";
import type { PlanetId } from "@/lib/astronomy/planets";
import { HOUSE_NUMBERS, type HouseNumber, type Houses } from "@/lib/western/houses";
import type { NatalChart } from "@/lib/western/natalChart";
import { useExplanation } from "@/providers/ExplanationContext";

import { GlyphBadge } from "./Glyph";
import { PositionRow, PositionTable } from "./PositionRow";
import { TermSection } from "./Terms";

export function HouseCard({ planet, house, body }: { planet: PlanetId; house: HouseNumber; body: string }): ReactNode {
  const { t } = useTranslation("western");
  return (
    <ReadingCard
      leading={<GlyphBadge glyphId={planet} color={planet} />}
      title={t("planetInHouse", { planet: t(`planets.${planet}`), ordinal: t(`houses.house${house}.ordinal`) })}
      subtitle={t(`houses.house${house}.theme`)}
      body={body}
    />
  );
}

function CuspTable({ houses }: { houses: Houses }): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  const showExplanation = useExplanation();
  return (
    <TermSection title={t("natal.cusps", { system: t(`terms.${houses.system}`) })} term={houses.system}>
      <PositionTable>
        {HOUSE_NUMBERS.map((house, index) => (
          <PositionRow
            key={house}
            title={t("house", { house })}
            subtitle={t(`houses.house${house}.theme`)}
            longitude={houses.cusps[index]}
            onPress={() =>
              showExplanation({ title: t("house", { house }), body: t(`westernReadings:houses.house${house}`) })
            }
          />
        ))}
      </PositionTable>
    </TermSection>
  );
}

export function HouseReadings({ chart }: { chart: NatalChart }): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  if (!chart.houses) return <Notice message={t("natal.noHouses")} />;

  return (
    <>
      {Object.values(chart.placements).map(
        ({ planet, house }) =>
          house && (
            <HouseCard
              key={planet}
              planet={planet}
              house={house}
              body={t(`westernReadings:planetsInHouses.${planet}.house${house}`)}
            />
          ),
      )}
      <CuspTable houses={chart.houses} />
    </>
  );
}
