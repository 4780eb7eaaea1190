import type { PlanetId } from "@/lib/astronomy/planets";

import { rankAspects } from "./aspectRanking";
import { type Aspect, findCrossAspects } from "./aspects";
import { findHouseNumber, type Houses } from "./houses";
import type { Placements } from "./placements";
import type { WesternChart } from "./westernChart";

/** These move so slowly that people of similar age share their positions. */
const GENERATIONAL_PLANET_IDS: PlanetId[] = ["uranus", "neptune", "pluto"];

const MAX_CONTACT_COUNT = 6;

/** In every aspect, `firstPlanet` belongs to the first chart and `secondPlanet` to the second. */
interface Synastry {
  /** All cross-aspects, most significant first. */
  aspects: Aspect[];
  /** The leading aspects between classical planets, without uncertain ones. The reading covers these. */
  strongestContacts: Aspect[];
  /** The first chart's planets. Each `house` is the house of the second chart that the planet falls in. */
  overlaidPlacements: Placements;
}

/** True for an aspect between two of the seven classical planets, Sun to Saturn. */
export function isClassicalAspect({ firstPlanet, secondPlanet }: Aspect): boolean {
  return !GENERATIONAL_PLANET_IDS.includes(firstPlanet) && !GENERATIONAL_PLANET_IDS.includes(secondPlanet);
}

function overlayPlacements(placements: Placements, houses: Houses | null): Placements {
  const entries = Object.values(placements).map((placement) => [
    placement.planet,
    { ...placement, house: houses && findHouseNumber(placement.longitude, houses.cusps) },
  ]);
  return Object.fromEntries(entries);
}

export function computeSynastry(firstChart: WesternChart, secondChart: WesternChart): Synastry {
  const aspects = rankAspects(findCrossAspects(firstChart.placements, secondChart.placements, "synastry"), "synastry");
  const contacts = aspects.filter((aspect) => isClassicalAspect(aspect) && !aspect.uncertain);
  return {
    aspects,
    strongestContacts: contacts.slice(0, MAX_CONTACT_COUNT),
    overlaidPlacements: overlayPlacements(firstChart.placements, secondChart.houses),
  };
}
