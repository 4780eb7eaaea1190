import { useTranslation } from "react-i18next";

import { formatArc } from "@/lib/western/arcFormat";
import type { SignChange } from "@/lib/western/natalChart";
import type { Placement } from "@/lib/western/placements";
import { getDegreesInSign } from "@/lib/western/signs";
import type { Explanation } from "@/providers/ExplanationContext";

import { joinDetails, joinParagraphs } from "./textJoining";

export type DescribePlacement = (placement: Placement) => Explanation;

interface PlacementText {
  /** The house, and whether the planet is retrograde or uncertain. Empty when none applies. */
  formatStatus: (placement: Placement) => string;
  /** The degree within the sign, followed by the status. */
  formatPosition: (placement: Placement) => string;
  formatSignChange: (signChange: SignChange) => string;
  /** What the planet, its sign and its house stand for in any chart. */
  describePlacement: DescribePlacement;
  /** The birth chart's readings by sign and by house. */
  describeNatalPlacement: (placement: Placement, signChanges: SignChange[]) => Explanation;
}

export function usePlacementText(): PlacementText {
  const { t } = useTranslation(["western", "westernReadings"]);

  function formatStatus({ house, retrograde, uncertain }: Placement): string {
    return joinDetails([
      house && t("house", { house }),
      retrograde && t("terms.retrograde"),
      uncertain && t("terms.uncertain"),
    ]);
  }

  function formatPosition(placement: Placement): string {
    return joinDetails([formatArc(getDegreesInSign(placement.longitude)), formatStatus(placement)]);
  }

  function formatSignChange({ planet, fromSign, toSign, localTime }: SignChange): string {
    return t("natal.signChange", {
      planet: t(`planets.${planet}`),
      fromSign: t(`signs.${fromSign}`),
      toSign: t(`signs.${toSign}`),
      time: localTime,
    });
  }

  function createExplanation(placement: Placement, paragraphs: (string | null)[]): Explanation {
    const { planet, sign, retrograde, uncertain } = placement;
    return {
      title: t("planetInSign", { planet: t(`planets.${planet}`), sign: t(`signs.${sign}`) }),
      subtitle: formatPosition(placement),
      body: joinParagraphs([
        ...paragraphs,
        retrograde && t("westernReadings:concepts.retrograde"),
        uncertain && t("westernReadings:concepts.uncertain"),
      ]),
    };
  }

  function describePlacement(placement: Placement): Explanation {
    const { planet, sign, house } = placement;
    return createExplanation(placement, [
      t(`westernReadings:planets.${planet}`),
      t(`westernReadings:signs.${sign}`),
      house && t(`westernReadings:houses.house${house}`),
    ]);
  }

  function describeNatalPlacement(placement: Placement, signChanges: SignChange[]): Explanation {
    const { planet, sign, house } = placement;
    return createExplanation(placement, [
      t(`westernReadings:planets.${planet}`),
      t(`westernReadings:planetsInSigns.${planet}.${sign}`),
      house && t(`westernReadings:planetsInHouses.${planet}.house${house}`),
      ...signChanges.filter((signChange) => signChange.planet === planet).map(formatSignChange),
    ]);
  }

  return { formatStatus, formatPosition, formatSignChange, describePlacement, describeNatalPlacement };
}
