import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ReadingCard } from "@/components/ui/ReadingCard";
import type { PlanetId } from "@/lib/astronomy/planets";
import type { NatalChart } from "@/lib/western/natalChart";
import type { SignId } from "@/lib/western/signs";

import { GlyphBadge } from "./Glyph";
import { RisingSignCard } from "./RisingSignCard";
import { usePlacementText } from "./usePlacementText";

function SignCard({ planet, sign, subtitle }: { planet: PlanetId; sign: SignId; subtitle: string }): ReactNode {
  const { t } = useTranslation(["western", "westernReadings"]);
  return (
    <ReadingCard
      leading={<GlyphBadge glyphId={planet} color={planet} />}
      title={t("planetInSign", { planet: t(`planets.${planet}`), sign: t(`signs.${sign}`) })}
      subtitle={subtitle}
      body={t(`westernReadings:planetsInSigns.${planet}.${sign}`)}
    />
  );
}

/** A Sun or Moon whose sign depends on an unknown birth time gets the readings of both signs. */
export function SignReadings({ chart }: { chart: NatalChart }): ReactNode {
  const { t } = useTranslation("western");
  const { formatPosition } = usePlacementText();
  return (
    <>
      {Object.values(chart.placements).map((placement) => {
        const { planet, sign } = placement;
        const signChange = chart.signChanges.find((change) => change.planet === planet);
        if (!signChange) {
          return <SignCard key={planet} planet={planet} sign={sign} subtitle={formatPosition(placement)} />;
        }

        const { fromSign, toSign, localTime: time } = signChange;
        return (
          <Fragment key={planet}>
            <SignCard planet={planet} sign={fromSign} subtitle={t("natal.bornBefore", { time })} />
            <SignCard planet={planet} sign={toSign} subtitle={t("natal.bornAfter", { time })} />
          </Fragment>
        );
      })}
      {chart.houses && <RisingSignCard ascendant={chart.houses.ascendant} readingTable="ascendants" />}
    </>
  );
}
