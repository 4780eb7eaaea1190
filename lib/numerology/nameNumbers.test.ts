import { computeNameNumbers } from "./nameNumbers";

describe("computeNameNumbers", () => {
  test.each(
    ["AJS", "BKT", "CLU", "DMV", "ENW", "FOX", "GPY", "HQZ", "IR"].map(
      (letters, index) => [letters, index + 1] as const,
    ),
  )("gives each of the letters %s the value %i", (letters, expected) => {
    expect(new Set(computeNameNumbers(letters).expression?.words[0].terms)).toEqual(new Set([expected]));
  });

  test.each([
    ["Mỹ", "Y"],
    ["Ý", "Y"],
    ["Nguyễn", "UE"],
    ["Thúy", "U"],
    ["Yến", "E"],
    ["Vy An", "Y"],
  ])("the vowels of the first word of %s are %s", (fullName, expected) => {
    expect(computeNameNumbers(fullName).soulUrge?.words[0].letters.join("")).toBe(expected);
  });

  test("reduces each word before adding the words", () => {
    expect(computeNameNumbers("Đặng Thúy Vy").expression).toMatchObject({
      words: [
        { word: "DANG", terms: [4, 1, 5, 7], sums: [17, 8] },
        { word: "THUY", terms: [2, 8, 3, 7], sums: [20, 2] },
        { word: "VY", terms: [4, 7], sums: [11] },
      ],
      terms: [8, 2, 11],
      sums: [21, 3],
    });
  });

  test.each([
    ["H’Hen Niê", ["HHEN", "NIE"]],
    ["Anne-Marie", ["ANNE", "MARIE"]],
    ["Lý 小龙", ["LY"]],
    ["Th\u200búy", ["THUY"]],
  ])("splits %s into the words %j", (fullName, expected) => {
    expect(computeNameNumbers(fullName).expression?.words.map(({ word }) => word)).toEqual(expected);
  });

  test("returns a null soulUrge when fullName has no vowel", () => {
    expect(computeNameNumbers("Ng").soulUrge).toBeNull();
  });

  test("returns a null personality when fullName has no consonant", () => {
    expect(computeNameNumbers("Âu Ái").personality).toBeNull();
  });
});
