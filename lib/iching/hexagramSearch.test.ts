import vietnameseText from "@/locales/vi/iching.json";

import { createHexagramSearch } from "./hexagramSearch";

const searchHexagrams = createHexagramSearch(({ id }) => vietnameseText.hexagrams[id].name);

test.each([
  ["khiem", [15]],
  ["Càn", [1]],
  ["quẻ Càn", [1]],
  ["Cấn", [52]],
  ["khon", [2, 47]],
  ["Hỏa Thủy", [64]],
  ["6", [6]],
  ["06", [6]],
  ["0", []],
  ["65", []],
])("the query %j finds the hexagrams %j", (query, expectedNumbers) => {
  expect(searchHexagrams(query).map(({ kingWenNumber }) => kingWenNumber)).toEqual(expectedNumbers);
});
