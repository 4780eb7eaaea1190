import { parsePillars } from "@/tests/support/pillars";

import { findProminentElements, rankTenGods } from "./prominence";

describe("findProminentElements", () => {
  test("returns every element that ties for the most points as dominant", () => {
    const { dominant } = findProminentElements({ wood: 20, fire: 5, earth: 20, metal: 10, water: 5 });

    expect(dominant).toEqual(["wood", "earth"]);
  });

  test("returns the elements below 5 points as lacking", () => {
    const { lacking } = findProminentElements({ wood: 0, fire: 4, earth: 5, metal: 30, water: 21 });

    expect(lacking).toEqual(["wood", "fire"]);
  });
});

describe("rankTenGods", () => {
  const ranking = rankTenGods(parsePillars("Đinh Tỵ, Kỷ Dậu, Quý Mùi, Nhâm Tuất"));

  test("orders the ten gods by the points of their visible and hidden stems", () => {
    expect(ranking.slice(0, 3)).toEqual([
      { tenGod: "indirectResource", points: 18 },
      { tenGod: "sevenKillings", points: 10 },
      { tenGod: "indirectWealth", points: 8 },
    ]);
  });

  test("does not count the day master as a friend", () => {
    expect(ranking.map(({ tenGod }) => tenGod)).not.toContain("friend");
  });
});
