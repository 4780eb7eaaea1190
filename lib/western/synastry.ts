import type { PlanetId } from "@/lib/astronomy/planets";

import { rankAspects } from "./aspectRanking";
import { type Aspect, findCrossAspects } from "./aspects";
import type { WesternChart } from "./westernChart";

/** These move so slowly that people of similar age share their positions. */
const GENERATIONAL_PLANET_IDS = ["uranus", "neptune", "pluto"] as const;

/** An aspect between two of the seven classical planets, Sun to Saturn. */
export type SynastryContact = Aspect<Exclude<PlanetId, (typeof GENERATIONAL_PLANET_IDS)[number]>>;

/** In every aspect, `firstPlanet` belongs to the first chart and `secondPlanet` to the second. */
export interface Synastry {
  /** All cross-aspects, most significant first. */
  aspects: Aspect[];
  /** The leading aspects between classical planets, without uncertain ones. The reading covers these. */
  strongestContacts: SynastryContact[];
}

const MAX_CONTACT_COUNT = 6;

function isContact(aspect: Aspect): aspect is SynastryContact {
  const isGenerational = GENERATIONAL_PLANET_IDS.some(
    (planet) => planet === aspect.firstPlanet || planet === aspect.secondPlanet,
  );
  return !isGenerational && !aspect.uncertain;
}

export function computeSynastry(firstChart: WesternChart, secondChart: WesternChart): Synastry {
  const aspects = rankAspects(findCrossAspects(firstChart.placements, secondChart.placements, "synastry"), "synastry");
  return { aspects, strongestContacts: aspects.filter(isContact).slice(0, MAX_CONTACT_COUNT) };
}
