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
  /** The judgments and changing lines that the rule did not select, in reading order. */
  contextPassages: Passage[];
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

function getLinePassages(hexagram: Hexagram, lineIndexes: readonly number[]): Passage[] {
  return lineIndexes.map((lineIndex) => ({ kind: "line", hexagram, lineIndex }));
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

  const primaryJudgment: Passage = { kind: "judgment", hexagram: primary };
  const changedJudgment: Passage = { kind: "judgment", hexagram: changed };
  const changingLinePassages = getLinePassages(primary, changingLineIndexes);
  const stableLinePassages = getLinePassages(changed, stableLineIndexes);

  const passagesByRule: Record<RuleId, Passage[]> = {
    none: [primaryJudgment],
    one: changingLinePassages,
    two: [...changingLinePassages].reverse(),
    three: [primaryJudgment, changedJudgment],
    four: stableLinePassages,
    five: stableLinePassages,
    six: [findSpecialPassage(primary) ?? changedJudgment],
  };
  const ruleId = RULE_IDS[changingLineIndexes.length];
  const passages = passagesByRule[ruleId];
  const hasChanges = changingLineIndexes.length > 0;
  const relatedPassages = hasChanges ? [primaryJudgment, ...changingLinePassages, changedJudgment] : [];

  return {
    primary,
    changed: hasChanges ? changed : null,
    changingLineIndexes,
    ruleId,
    passages,
    contextPassages: relatedPassages.filter((passage) => !passages.includes(passage)),
  };
}
