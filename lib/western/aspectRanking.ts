/** The weights are this app's convention. They follow the usual order of emphasis, and affect only the sort order. */
import type { PlanetId } from "@/lib/astronomy/planets";

import { type Aspect, ASPECT_DEFINITIONS, type AspectType, type OrbContext } from "./aspects";

/** In a birth chart the fast planets are the most personal. In transit the slow ones are rarer and last longer. */
const PLANET_WEIGHTS: Record<PlanetId, { natal: number; transiting: number }> = {
  sun: { natal: 4, transiting: 2 },
  moon: { natal: 4, transiting: 1 },
  mercury: { natal: 3, transiting: 2 },
  venus: { natal: 3, transiting: 2 },
  mars: { natal: 3, transiting: 3 },
  jupiter: { natal: 2, transiting: 4 },
  saturn: { natal: 2, transiting: 5 },
  uranus: { natal: 1, transiting: 5 },
  neptune: { natal: 1, transiting: 5 },
  pluto: { natal: 1, transiting: 5 },
};

const ASPECT_WEIGHTS: Record<AspectType, number> = { conjunction: 5, opposition: 4, square: 4, trine: 3, sextile: 2 };

function computeSignificance(aspect: Aspect, context: OrbContext): number {
  const firstWeight = PLANET_WEIGHTS[aspect.firstPlanet][context === "transit" ? "transiting" : "natal"];
  const secondWeight = PLANET_WEIGHTS[aspect.secondPlanet].natal;
  const exactness = 1 - aspect.orbDegrees / ASPECT_DEFINITIONS[aspect.type].maxOrbDegrees[context];
  return firstWeight * secondWeight * ASPECT_WEIGHTS[aspect.type] * exactness;
}

/** Returns the aspects from most to least significant, with the uncertain ones last. */
export function rankAspects(aspects: Aspect[], context: OrbContext): Aspect[] {
  return [...aspects].sort(
    (first, second) =>
      Number(first.uncertain) - Number(second.uncertain) ||
      computeSignificance(second, context) - computeSignificance(first, context),
  );
}
