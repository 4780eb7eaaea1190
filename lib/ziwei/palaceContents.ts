import { getMonthStemBranch } from "@/lib/calendar/stemBranch";

import { ANNUAL_STAR_IDS, type AnnualCycle, type DecadeCycle, getAnnualYearBranch, listDecadeCycles } from "./cycles";
import { getPalaceId, type PalaceId } from "./palaces";
import {
  type Brightness,
  getStarAttributes,
  getStarBrightness,
  MAJOR_STAR_IDS,
  STAR_IDS,
  type StarAttributes,
  type StarId,
  TRANSFORMATION_IDS,
  type MajorStarId,
  type TransformationId,
} from "./stars";
import { VOID_IDS, type VoidId } from "./voids";
import type { ZiWeiChart } from "./ziWeiChart";

export interface PlacedStar<Id = StarId | TransformationId> extends Omit<StarAttributes, "brightness"> {
  id: Id;
  brightness: Brightness | null;
}

export interface Palace {
  id: PalaceId;
  stem: number;
  branch: number;
  isBodyPalace: boolean;
  decade: DecadeCycle;
  /** The branch of the years in which this is the annual palace. */
  annualYearBranch: number;
  /** At most two. A palace with none (Vô Chính Diệu) is read through its opposite. */
  majorStars: PlacedStar<MajorStarId>[];
  transformations: PlacedStar<TransformationId>[];
  /** The auxiliary stars, then the minor stars, then the palace's life stage. */
  otherStars: PlacedStar<StarId>[];
  annualStars: PlacedStar<StarId>[];
  voids: VoidId[];
}

function listStarsAtBranch<Id extends StarId | TransformationId>(
  starIds: readonly Id[],
  getBranch: (starId: Id) => number,
  branch: number,
): PlacedStar<Id>[] {
  return starIds
    .filter((id) => getBranch(id) === branch)
    .map((id) => ({ ...getStarAttributes(id), id, brightness: getStarBrightness(id, branch) }));
}

/** Groups the natal and annual stars by palace. The result is indexed by branch. */
export function listPalaces(chart: ZiWeiChart, annualCycle: AnnualCycle): Palace[] {
  const getNatalBranch = (starId: StarId): number => chart.starBranches[starId];
  const decadesByBranch = listDecadeCycles(chart).sort((first, second) => first.branch - second.branch);
  return decadesByBranch.map((decade, branch) => ({
    id: getPalaceId(chart.lifePalace, branch),
    ...getMonthStemBranch(chart.year.stem, branch),
    isBodyPalace: branch === chart.bodyPalace,
    decade,
    annualYearBranch: getAnnualYearBranch(chart, branch),
    majorStars: listStarsAtBranch(MAJOR_STAR_IDS, getNatalBranch, branch),
    transformations: listStarsAtBranch(TRANSFORMATION_IDS, (id) => getNatalBranch(chart.transformations[id]), branch),
    otherStars: listStarsAtBranch(STAR_IDS, getNatalBranch, branch).filter((star) => star.category !== "major"),
    annualStars: listStarsAtBranch(ANNUAL_STAR_IDS, (id) => annualCycle.starBranches[id], branch),
    voids: VOID_IDS.filter((voidId) => chart.voids[voidId].includes(branch)),
  }));
}
