import { computePlanetPositions } from "@/lib/astronomy/ephemeris";
import { PLANET_IDS, type PlanetId, type PlanetPosition } from "@/lib/astronomy/planets";

import { findHouseNumber, type HouseNumber, type Houses } from "./houses";
import { getSign, type SignId } from "./signs";

export interface Placement extends PlanetPosition {
  planet: PlanetId;
  sign: SignId;
  /** Null when the birth time is unknown. */
  house: HouseNumber | null;
  /** True for the Moon of a chart whose time is unknown: it can be up to 8° from `longitude`. */
  uncertain: boolean;
}

/** The keys are in the order of `PLANET_IDS`. */
export type Placements = Record<PlanetId, Placement>;

export function computePlacements(
  utcMillis: number,
  { houses, timeUnknown }: { houses: Houses | null; timeUnknown: boolean },
): Placements {
  const positions = computePlanetPositions(utcMillis);
  const entries = PLANET_IDS.map((planet): [PlanetId, Placement] => {
    const { longitude, retrograde } = positions[planet];
    const house = houses && findHouseNumber(longitude, houses.cusps);
    const uncertain = timeUnknown && planet === "moon";
    return [planet, { planet, longitude, retrograde, sign: getSign(longitude), house, uncertain }];
  });
  return Object.fromEntries(entries) as Placements;
}
