import type { BirthData } from "@/lib/birth/birthData";

import { rankAspects } from "./aspectRanking";
import { type Aspect, findChartAspects } from "./aspects";
import { computeHouses, type Houses } from "./houses";
import { computePlacements, type Placements } from "./placements";

/** What a natal chart and a solar return have in common. Every field is plain JSON. */
export interface WesternChart {
  utcMillis: number;
  placements: Placements;
  /** Null when the birth time is unknown. */
  houses: Houses | null;
  /** Most significant first. */
  aspects: Aspect[];
}

/** Casts the chart of `utcMillis` at the birthplace. */
export function computeWesternChart(utcMillis: number, birthData: BirthData): WesternChart {
  const timeUnknown = birthData.birthTime === null;
  const houses = timeUnknown ? null : computeHouses(utcMillis, birthData);
  const placements = computePlacements(utcMillis, { houses, timeUnknown });
  return { utcMillis, placements, houses, aspects: rankAspects(findChartAspects(placements), "natal") };
}
