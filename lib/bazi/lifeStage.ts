import { LIFE_STAGE_IDS, type LifeStageId } from "@/lib/calendar/lifeStages";
import { getPolarity } from "@/lib/calendar/polarity";
import { wrapIndex } from "@/lib/math/wrapIndex";

const TRANG_SINH_BRANCH_BY_STEM = [11, 6, 2, 9, 2, 9, 5, 0, 8, 3];

/** Returns the stage of the stem `dayMaster` at `branch`. A yang stem counts forward and a yin stem backward. */
export function getLifeStage(dayMaster: number, branch: number): LifeStageId {
  const direction = getPolarity(dayMaster) === "yang" ? 1 : -1;
  const stageIndex = direction * (branch - TRANG_SINH_BRANCH_BY_STEM[dayMaster]);
  return LIFE_STAGE_IDS[wrapIndex(stageIndex, LIFE_STAGE_IDS.length)];
}
