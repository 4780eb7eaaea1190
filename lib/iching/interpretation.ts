import { getHexagram, type Hexagram } from "./hexagram";
import { applyLineChanges, isChangingLine, type LineValue } from "./lines";

/** The text for six changing lines that only hexagrams 1 (Dụng Cửu) and 2 (Dụng Lục) have. */
type SpecialTextId = "allNines" | "allSixes";

/** One text of the book. `lineIndex` is 0..5, bottom first. */
export type Passage =
  | { kind: "judgment"; hexagram: Hexagram }
  | { kind: "line"; hexagram: Hexagram; lineIndex: number }
  | { kind: "special"; hexagram: Hexagram; specialTextId: SpecialTextId };

/** Indexed by the number of changing lines. */
const RULE_IDS = ["none", "one", "two", "three", "four", "five", "six"] as const;

type RuleId = (typeof RULE_IDS)[number];

export interface CastInterpretation {
  primary: Hexagram;
  /** `null` when no line changes. */
  changed: Hexagram | null;
  /** Ascending. */
  changingLineIndexes: number[];
  ruleId: RuleId;
  /** One or two passages; the first one leads. */
  passages: Passage[];
}

const SPECIAL_TEXT_IDS: Partial<Record<Hexagram["id"], SpecialTextId>> = {
  creative: "allNines",
  receptive: "allSixes",
};

/** Returns the passage for six changing lines of hexagram 1 or 2, and `null` for the other hexagrams. */
export function findSpecialPassage(hexagram: Hexagram): Passage | null {
  const specialTextId = SPECIAL_TEXT_IDS[hexagram.id];
  return specialTextId ? { kind: "special", hexagram, specialTextId } : null;
}

export function getLinePassages(hexagram: Hexagram, lineIndexes: readonly number[]): Passage[] {
  return lineIndexes.map((lineIndex) => ({ kind: "line", hexagram, lineIndex }));
}

function getJudgmentPassage(hexagram: Hexagram): Passage {
  return { kind: "judgment", hexagram };
}

/**
 * Selects the passages to read for six cast lines, by the rules of Zhu Xi's Yixue Qimeng. For three changing lines
 * the primary judgment always leads: his further weighting between the two judgments is not applied.
 */
export function interpretCast(lines: readonly LineValue[]): CastInterpretation {
  const primary = getHexagram(lines);
  const changed = getHexagram(applyLineChanges(lines));
  const lineIndexes = [...lines.keys()];
  const changingLineIndexes = lineIndexes.filter((lineIndex) => isChangingLine(lines[lineIndex]));
  const stableLineIndexes = lineIndexes.filter((lineIndex) => !isChangingLine(lines[lineIndex]));

  const passagesByRule: Record<RuleId, Passage[]> = {
    none: [getJudgmentPassage(primary)],
    one: getLinePassages(primary, changingLineIndexes),
    two: getLinePassages(primary, changingLineIndexes).reverse(),
    three: [getJudgmentPassage(primary), getJudgmentPassage(changed)],
    four: getLinePassages(changed, stableLineIndexes),
    five: getLinePassages(changed, stableLineIndexes),
    six: [findSpecialPassage(primary) ?? getJudgmentPassage(changed)],
  };
  const ruleId = RULE_IDS[changingLineIndexes.length];

  return {
    primary,
    changed: ruleId === "none" ? null : changed,
    changingLineIndexes,
    ruleId,
    passages: passagesByRule[ruleId],
  };
}
