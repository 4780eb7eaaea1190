import vietnameseText from "@/locales/vi/iching.json";

import { searchHexagrams } from "./hexagramSearch";

function searchNumbers(query) {
  const hexagrams = searchHexagrams(query, (hexagram) => vietnameseText.hexagrams[hexagram.id].name);
  return hexagrams.map((hexagram) => hexagram.kingWenNumber);
}

test("returns all 64 hexagrams for a blank query", () => {
  expect(searchNumbers("  ")).toHaveLength(64);
});

test.each(["Khiêm", "khiem", "  KHIÊM ", "Khiêm".normalize("NFD"), "khiem dia"])(
  "finds hexagram 15 for %j",
  (query) => {
    expect(searchNumbers(query)).toEqual([15]);
  },
);

test.each(["6", "06", "quẻ 6", "第６卦"])("finds only hexagram 6 for %j", (query) => {
  expect(searchNumbers(query)).toEqual([6]);
});

test.each(["0", "65", "zzz", ".*"])("returns no hexagram for %j", (query) => {
  expect(searchNumbers(query)).toEqual([]);
});
