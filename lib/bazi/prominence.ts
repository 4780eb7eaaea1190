import { type Element, ELEMENTS } from "@/lib/calendar/elements";

import type { Pillars } from "./pillars";
import { type ElementPoints, listWeightedStems } from "./strength";
import { getTenGod, type TenGodId } from "./tenGods";

interface TenGodWeight {
  tenGod: TenGodId;
  points: number;
}

/** A visible stem or a branch's main stem gives at least 5 points, so an element below that has neither. */
const MIN_PRESENT_POINTS = 5;

/** Returns the elements with the most points (several on a tie), and those that are absent or only residual. */
export function findProminentElements(elementPoints: ElementPoints): Record<"dominant" | "lacking", Element[]> {
  const maxPoints = Math.max(...Object.values(elementPoints));
  return {
    dominant: ELEMENTS.filter((element) => elementPoints[element] === maxPoints),
    lacking: ELEMENTS.filter((element) => elementPoints[element] < MIN_PRESENT_POINTS),
  };
}

/** Returns the ten gods that occur in the chart, in descending order of points. */
export function rankTenGods(pillars: Pillars): TenGodWeight[] {
  const pointsByTenGod = new Map<TenGodId, number>();
  for (const { stem, points } of listWeightedStems(pillars)) {
    const tenGod = getTenGod(pillars.day.stem, stem);
    pointsByTenGod.set(tenGod, (pointsByTenGod.get(tenGod) ?? 0) + points);
  }
  return Array.from(pointsByTenGod, ([tenGod, points]) => ({ tenGod, points })).sort(
    (first, second) => second.points - first.points,
  );
}
