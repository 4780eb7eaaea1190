import { createRange } from "@/lib/math/range";

import { DAY_STARS, findDayStars } from "./dayStars";

const LUNAR_MONTHS = createRange(1, 12);
const CYCLE_INDEXES = createRange(0, 59);

function findStarBranches(starId, lunarMonth) {
  const cycleIndexes = CYCLE_INDEXES.filter((cycleIndex) =>
    findDayStars(lunarMonth, cycleIndex).some((star) => star.id === starId),
  );
  return new Set(cycleIndexes.map((cycleIndex) => cycleIndex % 12));
}

describe("the day star table", () => {
  test.each([
    [50, "good"],
    [55, "bad"],
  ])("has %i distinct %s stars", (expectedCount, polarity) => {
    const starIds = DAY_STARS.filter((star) => star.polarity === polarity).map((star) => star.id);
    expect(new Set(starIds).size).toBe(expectedCount);
  });

  test("assigns every star to at least one day", () => {
    const assignedStars = LUNAR_MONTHS.flatMap((lunarMonth) =>
      CYCLE_INDEXES.flatMap((cycleIndex) => findDayStars(lunarMonth, cycleIndex)),
    );
    expect(new Set(assignedStars).size).toBe(105);
  });

  test.each([
    ["thoPhu", "the month's branch", (monthBranch) => [monthBranch]],
    ["nguyetPha", "the branch opposite the month", (monthBranch) => [monthBranch + 6]],
    ["tamHop", "the month's trine partners", (monthBranch) => [monthBranch + 4, monthBranch + 8]],
    ["lucHop", "the month's harmony partner", (monthBranch) => [13 - monthBranch]],
  ])("assigns %s to %s", (starId, _, getExpectedBranches) => {
    const expected = LUNAR_MONTHS.map(
      (lunarMonth) => new Set(getExpectedBranches(lunarMonth + 1).map((branch) => branch % 12)),
    );
    expect(LUNAR_MONTHS.map((lunarMonth) => findStarBranches(starId, lunarMonth))).toEqual(expected);
  });
});
