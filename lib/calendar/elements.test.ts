import { ELEMENTS, getBranchElement, getElementRelation, getStemElement } from "./elements";
import { BRANCH_IDS, STEM_IDS } from "./stemBranch";

test.each([
  ["wood", ["giap", "at"]],
  ["fire", ["binh", "dinh"]],
  ["earth", ["mau", "ky"]],
  ["metal", ["canh", "tan"]],
  ["water", ["nham", "quy"]],
])("getStemElement returns %s for %j", (element, expected) => {
  expect(STEM_IDS.filter((_, stem) => getStemElement(stem) === element)).toEqual(expected);
});

test.each([
  ["wood", ["tiger", "cat"]],
  ["fire", ["snake", "horse"]],
  ["earth", ["buffalo", "dragon", "goat", "dog"]],
  ["metal", ["monkey", "rooster"]],
  ["water", ["rat", "pig"]],
])("getBranchElement returns %s for %j", (element, expected) => {
  expect(BRANCH_IDS.filter((_, branch) => getBranchElement(branch) === element)).toEqual(expected);
});

describe("getElementRelation", () => {
  test.each([
    ["water", "same", "water"],
    ["water", "generates", "wood"],
    ["water", "controls", "fire"],
    ["water", "controlledBy", "earth"],
    ["water", "generatedBy", "metal"],
    ["wood", "controls", "earth"],
    ["fire", "controls", "metal"],
  ])("reports %s %s %s", (source, expected, target) => {
    expect(getElementRelation(source, target)).toBe(expected);
  });

  test.each(ELEMENTS)("relates %s differently to each of the five elements", (source) => {
    expect(new Set(ELEMENTS.map((target) => getElementRelation(source, target))).size).toBe(5);
  });
});
