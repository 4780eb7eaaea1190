import fc from "fast-check";

import { foldText } from "@/lib/text/folding";

import { getDreamEntries } from "./dreamEntries";
import { hasOnlyStopWords, searchDreams } from "./dreamSearch";

const entries = getDreamEntries();

function searchKeys(query: string) {
  return searchDreams(entries, query).map(({ key }) => key);
}

describe("searchDreams", () => {
  test.each([
    ["rắn", "snake", "teeth"],
    ["ran", "snake", "teeth"],
    ["snake", "snake", "snakeBite"],
    ["snake", "snakeShedding", "snakehead"],
    ["chó", "dogBite", "market"],
    ["chợ", "market", "dog"],
    ["ma", "ghost", "mother"],
    ["má", "mother", "ghost"],
  ])("the query %s ranks %s above %s", (query, higherKey, lowerKey) => {
    const keys = searchKeys(query).filter((key) => key === higherKey || key === lowerKey);
    expect(keys).toEqual([higherKey, lowerKey]);
  });

  test.each([
    ["uppercase", "RỤNG RĂNG"],
    ["NFD", "rụng răng".normalize("NFD")],
    ["extra white space", "  rụng \t răng "],
    ["punctuation", "“rụng răng”?"],
  ])("returns the same results for a query with %s", (_, query) => {
    expect(searchKeys(query)).toEqual(searchKeys("rụng răng"));
  });

  test.each([
    ["no diacritics", "dam cuoi", "wedding"],
    ["the tone mark on the other vowel", "tàu hoả", "train"],
    ["an incomplete last word", "rụng ră", "teethFalling"],
    ["a different word order", "cắn rắn", "snakeBite"],
    ["a synonym", "quan tài", "coffin"],
    ["an English plural", "snakes", "snake"],
    ["full-width letters", "ｓｎａｋｅ", "snake"],
    ["extra Vietnamese words", "rắn cắn vào chân", "snakeBite"],
    ["extra Chinese words", "很久以前的亲人", "lateRelative"],
    ["part of a Chinese headword", "蛇咬", "snakeBite"],
  ])("finds an entry from a query with %s", (_, query, expected) => {
    expect(searchKeys(query)[0]).toBe(expected);
  });

  test.each([
    ["nằm mơ thấy con rắn", "snake"],
    ["mo thay ran can", "snakeBite"],
    ["mơ thấy mộ", "grave"],
    ["I dreamed of a wedding", "wedding"],
    ["梦见掉牙", "teethFalling"],
  ])("ignores the stop words in %s", (query, expected) => {
    expect(searchKeys(query)[0]).toBe(expected);
  });

  test("returns each subject that a sentence contains, longest term first", () => {
    expect(searchKeys("tối qua thấy con mèo ở đám cưới")).toEqual(["wedding", "cat"]);
  });

  test("does not match inside a word", () => {
    expect(searchKeys("rain")).not.toContain("train");
  });

  test.each(["", "   ", "|", ".*", "(", "zzzz"])("returns no entry for the query %j", (query) => {
    expect(searchKeys(query)).toEqual([]);
  });

  test.each(["north", "south", "en", "zh"] as const)("ranks every entry first for its own %s headword", (field) => {
    const outrankedEntries = entries.filter((entry) => searchKeys(entry[field])[0] !== entry.key);
    expect(outrankedEntries).toEqual([]);
  });

  test("returns the same entries for a headword without diacritics, with and without an introduction", () => {
    const headwords = entries.map((entry) => foldText(entry.north));
    expect(headwords.map((headword) => searchKeys(`nam mo thay ${headword}`))).toEqual(headwords.map(searchKeys));
  });

  test("never returns an entry twice", () => {
    const property = fc.property(fc.string(), (query) => {
      const keys = searchKeys(query);
      expect(new Set(keys).size).toBe(keys.length);
    });
    fc.assert(property, { seed: 12 });
  });
});

test.each([
  ["Mơ thấy", true],
  ["I dreamed of", true],
  ["梦见", true],
  ["mơ thấy mộ", false],
  ["?", false],
])("hasOnlyStopWords(%j) is %s", (query, expected) => {
  expect(hasOnlyStopWords(query)).toBe(expected);
});
