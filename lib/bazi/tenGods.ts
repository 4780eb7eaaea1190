import { type ElementRelation, getElementRelation, getStemElement } from "@/lib/calendar/elements";
import { getPolarity } from "@/lib/calendar/polarity";

/** Keyed by how the day master's element acts on the other stem's element. */
const TEN_GODS_BY_RELATION = {
  same: { samePolarity: "friend", oppositePolarity: "robWealth" },
  generates: { samePolarity: "eatingGod", oppositePolarity: "hurtingOfficer" },
  controls: { samePolarity: "indirectWealth", oppositePolarity: "directWealth" },
  controlledBy: { samePolarity: "sevenKillings", oppositePolarity: "directOfficer" },
  generatedBy: { samePolarity: "indirectResource", oppositePolarity: "directResource" },
} as const;

export type TenGodId = (typeof TEN_GODS_BY_RELATION)[ElementRelation]["samePolarity" | "oppositePolarity"];

/** Returns the role of `stem` relative to the stem `dayMaster`. */
export function getTenGod(dayMaster: number, stem: number): TenGodId {
  const tenGods = TEN_GODS_BY_RELATION[getElementRelation(getStemElement(dayMaster), getStemElement(stem))];
  return getPolarity(dayMaster) === getPolarity(stem) ? tenGods.samePolarity : tenGods.oppositePolarity;
}
