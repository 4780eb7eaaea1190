import { createRange } from "@/lib/math/range";

import { getNaYinElement, getNaYinIndex, getYearNaYinIndex, NA_YIN_IDS } from "./naYin";
import { getYearStemBranch } from "./stemBranch";

describe("getNaYinIndex", () => {
  test.each([
    [1964, "phuDangHoa"],
    [1983, "daiHaiThuy"],
    [1984, "haiTrungKim"],
    [1991, "loBangTho"],
    [2003, "duongLieuMoc"],
  ])("gives year %i the Na Yin %s", (year, expected) => {
    expect(NA_YIN_IDS[getNaYinIndex(getYearStemBranch(year))]).toBe(expected);
  });

  test("assigns two consecutive years of a cycle to each of the 30 indexes", () => {
    const naYinIndexes = createRange(1984, 2043).map((year) => getNaYinIndex(getYearStemBranch(year)));
    expect(naYinIndexes).toEqual(createRange(0, 29).flatMap((index) => [index, index]));
  });
});

test("getYearNaYinIndex agrees with getNaYinIndex for every supported lunar year", () => {
  for (const year of createRange(1899, 2100)) {
    expect(getYearNaYinIndex(year)).toBe(getNaYinIndex(getYearStemBranch(year)));
  }
});

describe.each([
  ["wood", "Moc"],
  ["fire", "Hoa"],
  ["earth", "Tho"],
  ["metal", "Kim"],
  ["water", "Thuy"],
])("getNaYinElement returns %s", (element, suffix) => {
  const matchingIds = NA_YIN_IDS.filter((_, index) => getNaYinElement(index) === element);

  test(`for the names that end in ${suffix}`, () => {
    expect(matchingIds).toEqual(NA_YIN_IDS.filter((id) => id.endsWith(suffix)));
  });

  test("for six names", () => {
    expect(matchingIds).toHaveLength(6);
  });
});
