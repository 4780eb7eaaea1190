// The point method published in china-testing/bazi. It ignores combinations, clashes and special structures.

import { type Element, ELEMENTS, getStemElement } from "@/lib/calendar/elements";
import { wrapIndex } from "@/lib/math/wrapIndex";

import { getHiddenStems, type WeightedStem } from "./hiddenStems";
import { listKnownPillars, type Pillars } from "./pillars";

export type ElementPoints = Record<Element, number>;

export interface DayMasterStrength {
  elementPoints: ElementPoints;
  /** 60, or 47 without the hour pillar. */
  totalPoints: number;
  dayMasterElement: Element;
  /** The element that generates the day master's. */
  resourceElement: Element;
  /** The points of `dayMasterElement` plus those of `resourceElement`. */
  supportPoints: number;
  /** The least `supportPoints` of a strong day master: half of `totalPoints`, rounded up. */
  strongThreshold: number;
  level: "strong" | "weak";
  /** True for the three values on each side of the threshold: 27..32 with four pillars. */
  isNearBalance: boolean;
}

const VISIBLE_STEM_POINTS = 5;
const MONTH_BRANCH_WEIGHT = 2;
const BALANCE_MARGIN_POINTS = 3;

/** Returns every visible and hidden stem except the day master itself, each with its points. */
export function listWeightedStems(pillars: Pillars): WeightedStem[] {
  return listKnownPillars(pillars).flatMap(({ id, stem, branch }) => {
    const weight = id === "month" ? MONTH_BRANCH_WEIGHT : 1;
    const hiddenStems = getHiddenStems(branch).map((hidden) => ({ stem: hidden.stem, points: hidden.points * weight }));
    return id === "day" ? hiddenStems : [{ stem, points: VISIBLE_STEM_POINTS }, ...hiddenStems];
  });
}

function sumElementPoints(pillars: Pillars): ElementPoints {
  const elementPoints = { wood: 0, fire: 0, earth: 0, metal: 0, water: 0 };
  elementPoints[getStemElement(pillars.day.stem)] = VISIBLE_STEM_POINTS;
  for (const { stem, points } of listWeightedStems(pillars)) {
    elementPoints[getStemElement(stem)] += points;
  }
  return elementPoints;
}

export function computeDayMasterStrength(pillars: Pillars): DayMasterStrength {
  const elementPoints = sumElementPoints(pillars);
  const totalPoints = ELEMENTS.reduce((sum, element) => sum + elementPoints[element], 0);
  const dayMasterElement = getStemElement(pillars.day.stem);
  const resourceElement = ELEMENTS[wrapIndex(ELEMENTS.indexOf(dayMasterElement) - 1, ELEMENTS.length)];
  const supportPoints = elementPoints[dayMasterElement] + elementPoints[resourceElement];
  const strongThreshold = Math.ceil(totalPoints / 2);
  const marginPoints = supportPoints - strongThreshold;
  return {
    elementPoints,
    totalPoints,
    dayMasterElement,
    resourceElement,
    supportPoints,
    strongThreshold,
    level: marginPoints >= 0 ? "strong" : "weak",
    isNearBalance: marginPoints >= -BALANCE_MARGIN_POINTS && marginPoints < BALANCE_MARGIN_POINTS,
  };
}
