import { computeSignedArc } from "@/lib/astronomy/angles";

import { rankAspects } from "./aspectRanking";
import { type Aspect, ASPECT_DEFINITIONS, type AspectType, findCrossAspects } from "./aspects";
import { computePlacements, type Placement, type Placements } from "./placements";
import type { WesternChart } from "./westernChart";

/** `firstPlanet` is the transiting planet and `secondPlanet` the natal one. */
export interface Transit extends Aspect {
  /** Applying while the orb shrinks, separating while it grows. */
  phase: "applying" | "separating";
}

interface TransitChart {
  /** The transiting planets. Each `house` is the natal house that the planet passes through. */
  placements: Placements;
  /** Most significant first. */
  aspects: Transit[];
}

function computePhase(transiting: Placement, natal: Placement, type: AspectType): Transit["phase"] {
  const arcFromNatal = computeSignedArc(natal.longitude, transiting.longitude);
  const exactArc = Math.sign(arcFromNatal) * ASPECT_DEFINITIONS[type].angleDegrees;
  const isApplying = transiting.retrograde ? arcFromNatal > exactArc : arcFromNatal < exactArc;
  return isApplying ? "applying" : "separating";
}

/** @throws RangeError when `utcMillis` is more than two months outside 1900–2100. */
export function computeTransits(natalChart: WesternChart, utcMillis: number): TransitChart {
  const placements = computePlacements(utcMillis, { houses: natalChart.houses, timeUnknown: false });
  const rankedAspects = rankAspects(findCrossAspects(placements, natalChart.placements, "transit"), "transit");
  const aspects = rankedAspects.map((aspect) => ({
    ...aspect,
    phase: computePhase(placements[aspect.firstPlanet], natalChart.placements[aspect.secondPlanet], aspect.type),
  }));
  return { placements, aspects };
}
