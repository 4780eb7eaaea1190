import { getBodyPalaceId, getPalaceId, getRelatedBranches, locateBodyPalace, locateLifePalace } from "./palaces";

describe("getRelatedBranches", () => {
  const lifePalace = 10;
  const { opposite, trines } = getRelatedBranches(lifePalace);

  test("puts the travel palace opposite the life palace", () => {
    expect(getPalaceId(lifePalace, opposite)).toBe("travel");
  });

  test("puts the career and wealth palaces in trine with the life palace", () => {
    expect(trines.map((branch) => getPalaceId(lifePalace, branch))).toEqual(["career", "wealth"]);
  });
});

describe("getBodyPalaceId", () => {
  test.each([
    [0, "life"],
    [1, "fortune"],
    [2, "career"],
    [9, "travel"],
    [10, "wealth"],
    [11, "spouse"],
  ])("for hourBranch %i returns %s", (hourBranch, expected) => {
    expect(getBodyPalaceId(locateLifePalace(5, hourBranch), locateBodyPalace(5, hourBranch))).toBe(expected);
  });
});
