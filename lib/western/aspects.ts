import { computeSeparation } from "@/lib/astronomy/angles";
import type { PlanetId } from "@/lib/astronomy/planets";

import type { Placement, Placements } from "./placements";

export const ASPECT_TYPES = ["conjunction", "sextile", "square", "trine", "opposition"] as const;
export type AspectType = (typeof ASPECT_TYPES)[number];
export type AspectClass = "conjunction" | "harmonious" | "tense";

/** Selects the orbs. A solar return uses the natal ones. */
export type OrbContext = "natal" | "synastry" | "transit";

interface AspectDefinition {
  angleDegrees: number;
  aspectClass: AspectClass;
  /** The largest accepted distance from `angleDegrees`, on either side. */
  maxOrbDegrees: Record<OrbContext, number>;
}

export const ASPECT_DEFINITIONS: Record<AspectType, AspectDefinition> = {
  conjunction: { angleDegrees: 0, aspectClass: "conjunction", maxOrbDegrees: { natal: 10, synastry: 6, transit: 3 } },
  sextile: { angleDegrees: 60, aspectClass: "harmonious", maxOrbDegrees: { natal: 6, synastry: 5, transit: 3 } },
  square: { angleDegrees: 90, aspectClass: "tense", maxOrbDegrees: { natal: 10, synastry: 6, transit: 3 } },
  trine: { angleDegrees: 120, aspectClass: "harmonious", maxOrbDegrees: { natal: 10, synastry: 6, transit: 3 } },
  opposition: { angleDegrees: 180, aspectClass: "tense", maxOrbDegrees: { natal: 10, synastry: 6, transit: 3 } },
};

interface AspectMatch {
  type: AspectType;
  aspectClass: AspectClass;
  /** The distance from the exact angle; never negative. */
  orbDegrees: number;
}

export interface Aspect<Planet extends PlanetId = PlanetId> extends AspectMatch {
  firstPlanet: Planet;
  secondPlanet: Planet;
  /** True when either placement is uncertain, so the aspect may not hold at the true birth time. */
  uncertain: boolean;
}

/** Returns the aspect between two longitudes, or null when none is within orb. The argument order has no effect. */
export function matchAspect(firstLongitude: number, secondLongitude: number, context: OrbContext): AspectMatch | null {
  const separation = computeSeparation(firstLongitude, secondLongitude);
  for (const type of ASPECT_TYPES) {
    const { angleDegrees, aspectClass, maxOrbDegrees } = ASPECT_DEFINITIONS[type];
    const orbDegrees = Math.abs(separation - angleDegrees);
    if (orbDegrees <= maxOrbDegrees[context]) return { type, aspectClass, orbDegrees };
  }
  return null;
}

function findAspectsFrom(first: Placement, others: Placement[], context: OrbContext): Aspect[] {
  return others.flatMap((second) => {
    const match = matchAspect(first.longitude, second.longitude, context);
    if (!match) return [];
    const uncertain = first.uncertain || second.uncertain;
    return [{ ...match, firstPlanet: first.planet, secondPlanet: second.planet, uncertain }];
  });
}

/** Returns the aspects within one chart. In each, `firstPlanet` precedes `secondPlanet` in `PLANET_IDS`. */
export function findChartAspects(placements: Placements): Aspect[] {
  const placementList = Object.values(placements);
  return placementList.flatMap((first, index) => findAspectsFrom(first, placementList.slice(index + 1), "natal"));
}

/** Returns the aspects between two charts. In each, `firstPlanet` belongs to `firstPlacements`. */
export function findCrossAspects(
  firstPlacements: Placements,
  secondPlacements: Placements,
  context: OrbContext,
): Aspect[] {
  const secondList = Object.values(secondPlacements);
  return Object.values(firstPlacements).flatMap((first) => findAspectsFrom(first, secondList, context));
}
