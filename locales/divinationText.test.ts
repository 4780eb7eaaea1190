import { HEXAGRAMS } from "@/lib/iching/hexagram";
import { HEXAGRAM_IDS } from "@/lib/iching/hexagramIds";
import { LINE_POSITION_IDS } from "@/lib/iching/lines";
import { TAROT_CARD_IDS } from "@/lib/tarot/deck";

function countDistinctTexts(texts) {
  return new Set(texts.filter(Boolean)).size;
}

describe.each(["vi", "en", "zh"])("%s", (language) => {
  const { hexagrams } = require(`./${language}/iching.json`);
  const { cards } = require(`./${language}/tarot.json`);

  test.each(["name", "theme", "judgment", "advice"])("has a distinct %s for each of the 64 hexagrams", (field) => {
    expect(countDistinctTexts(HEXAGRAM_IDS.map((id) => hexagrams[id][field]))).toBe(64);
  });

  test("has a distinct text for each of the 384 lines", () => {
    const texts = HEXAGRAM_IDS.flatMap((id) => LINE_POSITION_IDS.map((positionId) => hexagrams[id].lines[positionId]));

    expect(countDistinctTexts(texts)).toBe(384);
  });

  test("has a distinct name for each of the 78 cards", () => {
    expect(countDistinctTexts(TAROT_CARD_IDS.map((id) => cards[id].name))).toBe(78);
  });

  test.each(["keywords", "meaning"])("has distinct %s for both orientations of each card", (field) => {
    const texts = TAROT_CARD_IDS.flatMap((id) => [cards[id].upright[field], cards[id].reversed[field]]);

    expect(countDistinctTexts(texts)).toBe(156);
  });
});

// A traditional name starts with the images of the upper and lower trigrams, unless the two are the same.
test.each([
  ["vi", ["Thủy ", "Sơn ", "Lôi ", "Phong ", "Hỏa ", "Địa ", "Trạch ", "Thiên "]],
  ["zh", ["水", "山", "雷", "风", "火", "地", "泽", "天"]],
])("the %s hexagram names agree with the trigrams of the King Wen table", (language, images) => {
  const { hexagrams } = require(`./${language}/iching.json`);

  const mismatches = HEXAGRAMS.filter(
    ({ id, upperTrigramIndex, lowerTrigramIndex }) =>
      upperTrigramIndex !== lowerTrigramIndex &&
      !hexagrams[id].name.startsWith(images[upperTrigramIndex] + images[lowerTrigramIndex]),
  );

  expect(mismatches).toEqual([]);
});
