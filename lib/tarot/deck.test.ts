import { TAROT_CARD_IDS } from "./deck";

test("has 78 unique cards", () => {
  expect([TAROT_CARD_IDS.length, new Set(TAROT_CARD_IDS).size]).toEqual([78, 78]);
});

test.each(["Wands", "Cups", "Swords", "Pentacles"])("has 14 cards of %s", (suit) => {
  expect(TAROT_CARD_IDS.filter((cardId) => cardId.endsWith(`Of${suit}`))).toHaveLength(14);
});

test.each([
  [0, "fool"],
  [8, "strength"],
  [11, "justice"],
  [21, "world"],
  [22, "aceOfWands"],
  [45, "tenOfCups"],
  [60, "pageOfSwords"],
  [77, "kingOfPentacles"],
])("keeps the stored index %i for %s", (index, expectedCardId) => {
  expect(TAROT_CARD_IDS[index]).toBe(expectedCardId);
});
