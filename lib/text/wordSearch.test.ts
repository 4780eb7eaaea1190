import { createWordSearch } from "./wordSearch";

const NAMES = ["Thuần Càn", "Thuần Cấn", "Thuần Khôn", "Không vọng động", "Dark Clouds", "海中金"];

const searchNames = createWordSearch(NAMES, {
  getText: (name) => name,
  stopWords: ["que"],
  matchesDigits: (name, digits) => NAMES.indexOf(name) === Number(digits),
});

test.each(["", " \t", "quẻ"])("returns every item for the query %j, which has no name", (query) => {
  expect(searchNames(query)).toEqual(NAMES);
});

test.each([
  ["uppercase", "THUẦN KHÔN"],
  ["NFD", "Thuần Khôn".normalize("NFD")],
  ["no diacritics", "thuan khon"],
  ["wrong diacritics", "thuấn khốn"],
  ["extra white space", "  thuần \t khôn "],
  ["punctuation", "“Thuần-Khôn”?"],
  ["full-width letters", "ｋｈｏｎ"],
  ["an incomplete last word", "thuần kh"],
  ["a different word order", "khôn thuần"],
  ["a stop word", "Quẻ Thuần Khôn"],
])("finds an item from a query with %s", (_, query) => {
  expect(searchNames(query)).toEqual(["Thuần Khôn"]);
});

test("distinguishes words by their typed diacritics", () => {
  expect(searchNames("cấn")).toEqual(["Thuần Cấn"]);
});

test("matches every spelling of a word typed without diacritics", () => {
  expect(searchNames("can")).toEqual(["Thuần Càn", "Thuần Cấn"]);
});

test("omits prefix matches when a whole word matches", () => {
  expect(searchNames("khon")).toEqual(["Thuần Khôn"]);
});

test("ignores an English plural ending", () => {
  expect(searchNames("darks cloud")).toEqual(["Dark Clouds"]);
});

test("matches inside a Chinese name", () => {
  expect(searchNames("中金")).toEqual(["海中金"]);
});

test.each(["2", "quẻ số 2", "第２卦"])("passes the number in %j to matchesDigits", (query) => {
  expect(searchNames(query)).toEqual(["Thuần Khôn"]);
});

test.each(["huan", "1/2", ".*", "\u{1F600}"])("returns no item for %j", (query) => {
  expect(searchNames(query)).toEqual([]);
});
