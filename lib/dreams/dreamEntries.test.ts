import en from "@/locales/en/dreams.json";
import vi from "@/locales/vi/dreams.json";
import zh from "@/locales/zh/dreams.json";

import { DREAM_CATEGORIES, getDreamEntries } from "./dreamEntries";

const entries = getDreamEntries();

describe("getDreamEntries", () => {
  test("has at least 320 entries", () => {
    expect(entries.length).toBeGreaterThanOrEqual(320);
  });

  test("has at least 100 entries whose wording differs by region", () => {
    expect(entries.filter(({ north, south }) => north !== south).length).toBeGreaterThanOrEqual(100);
  });

  test("groups the entries in the order of DREAM_CATEGORIES", () => {
    const categories = entries.map(({ category }) => category);
    expect(categories.filter((category, index) => category !== categories[index - 1])).toEqual(DREAM_CATEGORIES);
  });
});

describe.each(Object.entries({ vi, en, zh }))("the %s meanings", (_, { meanings }) => {
  test("have exactly the keys of the entries", () => {
    expect(Object.keys(meanings)).toEqual(entries.map(({ key }) => key));
  });

  test("contain no digit that could be read as a lottery number", () => {
    expect(Object.values(meanings).filter((meaning) => /\d/.test(meaning))).toEqual([]);
  });
});
