import { createRange } from "@/lib/math/range";

import { findBranchRelations } from "./branchRelations";

const BRANCH_NAMES = "Tý Sửu Dần Mão Thìn Tỵ Ngọ Mùi Thân Dậu Tuất Hợi".split(" ");
const UNORDERED_PAIRS = createRange(0, 11).flatMap((first) => createRange(first, 11).map((second) => [first, second]));

describe("findBranchRelations", () => {
  test.each([
    ["trine", "Tý-Thìn Tý-Thân Sửu-Tỵ Sửu-Dậu Dần-Ngọ Dần-Tuất Mão-Mùi Mão-Hợi Thìn-Thân Tỵ-Dậu Ngọ-Tuất Mùi-Hợi"],
    ["harmony", "Tý-Sửu Dần-Hợi Mão-Tuất Thìn-Dậu Tỵ-Thân Ngọ-Mùi"],
    ["clash", "Tý-Ngọ Sửu-Mùi Dần-Thân Mão-Dậu Thìn-Tuất Tỵ-Hợi"],
    ["harm", "Tý-Mùi Sửu-Ngọ Dần-Tỵ Mão-Thìn Thân-Hợi Dậu-Tuất"],
    ["punishment", "Tý-Mão Sửu-Mùi Sửu-Tuất Dần-Tỵ Dần-Thân Thìn-Thìn Tỵ-Thân Ngọ-Ngọ Mùi-Tuất Dậu-Dậu Hợi-Hợi"],
    ["break", "Tý-Dậu Sửu-Thìn Dần-Hợi Mão-Ngọ Tỵ-Thân Mùi-Tuất"],
  ])("finds %s in exactly the traditional pairs", (relation, expected) => {
    const pairs = UNORDERED_PAIRS.filter(([first, second]) => findBranchRelations(first, second).includes(relation));
    expect(pairs.map(([first, second]) => `${BRANCH_NAMES[first]}-${BRANCH_NAMES[second]}`).join(" ")).toBe(expected);
  });

  test("is symmetric", () => {
    for (const [first, second] of UNORDERED_PAIRS) {
      expect(findBranchRelations(second, first)).toEqual(findBranchRelations(first, second));
    }
  });
});
