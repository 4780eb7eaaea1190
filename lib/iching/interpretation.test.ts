import fc from "fast-check";

import { interpretCast } from "./interpretation";

/** Returns "1 judgment", "1 line 2" (counted from 1) or "1 allNines". */
function describePassage(passage) {
  const description = passage.kind === "line" ? `line ${passage.lineIndex + 1}` : (passage.specialTextId ?? "judgment");
  return `${passage.hexagram.kingWenNumber} ${description}`;
}

test("returns no changed hexagram when no line changes", () => {
  expect(interpretCast([7, 8, 8, 8, 7, 8]).changed).toBeNull();
});

// Casts recorded in the Zuo Zhuan: Guan to Pi, Zhun to Bi, Da You to Kui and Gui Mei to Kui.
test.each([
  [[8, 8, 8, 6, 7, 7], 20, 12],
  [[9, 8, 8, 8, 7, 8], 3, 8],
  [[7, 7, 9, 7, 8, 7], 14, 38],
  [[7, 7, 8, 7, 8, 6], 54, 38],
])("changes lines %j from hexagram %i to %i", (lines, expectedPrimary, expectedChanged) => {
  const { primary, changed } = interpretCast(lines);

  expect([primary.kingWenNumber, changed.kingWenNumber]).toEqual([expectedPrimary, expectedChanged]);
});

test.each([
  ["none", [7, 7, 7, 7, 7, 7], ["1 judgment"]],
  ["one", [7, 9, 7, 7, 7, 7], ["1 line 2"]],
  ["two", [7, 9, 7, 7, 9, 7], ["1 line 5", "1 line 2"]],
  ["three", [9, 9, 9, 7, 7, 7], ["1 judgment", "12 judgment"]],
  ["four", [9, 9, 9, 9, 7, 7], ["20 line 5", "20 line 6"]],
  ["five", [9, 9, 9, 9, 9, 7], ["23 line 6"]],
  ["six", [9, 9, 9, 6, 6, 6], ["12 judgment"]],
  ["six", [9, 9, 9, 9, 9, 9], ["1 allNines"]],
  ["six", [6, 6, 6, 6, 6, 6], ["2 allSixes"]],
])("applies rule %s to lines %j and selects %j", (expectedRuleId, lines, expectedPassages) => {
  const { ruleId, passages } = interpretCast(lines);

  expect([ruleId, passages.map(describePassage)]).toEqual([expectedRuleId, expectedPassages]);
});

test.each([
  [[7, 7, 7, 7, 7, 7], []],
  [
    [7, 9, 7, 7, 7, 7],
    ["1 judgment", "13 judgment"],
  ],
  [
    [9, 9, 9, 7, 7, 7],
    ["1 line 1", "1 line 2", "1 line 3"],
  ],
])("returns the unselected passages of lines %j as context", (lines, expectedPassages) => {
  expect(interpretCast(lines).contextPassages.map(describePassage)).toEqual(expectedPassages);
});

test("returns a changed hexagram that differs from the primary exactly at changingLineIndexes", () => {
  const arbitraryLines = fc.array(fc.constantFrom(6, 7, 8, 9), { minLength: 6, maxLength: 6 });

  fc.assert(
    fc.property(arbitraryLines, (lines) => {
      const { primary, changed, changingLineIndexes } = interpretCast(lines);
      fc.pre(changed !== null);

      const differingIndexes = [...lines.keys()].filter((index) => primary.lines[index] !== changed.lines[index]);

      expect(differingIndexes).toEqual(changingLineIndexes);
    }),
    { seed: 1 },
  );
});
