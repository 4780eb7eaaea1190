import { countReadingCharacters, normalizeReadingText } from "./readingText";

describe("normalizeReadingText", () => {
  test.each(["", "  \n\t"])("returns null for the blank text %j", (text) => {
    expect(normalizeReadingText(text)).toBeNull();
  });

  test("trims only the ends of the text", () => {
    expect(normalizeReadingText("  first\n\nsecond \n")).toBe("first\n\nsecond");
  });

  test("composes decomposed diacritics", () => {
    expect(normalizeReadingText("quẻ biến".normalize("NFD"))).toBe("quẻ biến");
  });
});

describe("countReadingCharacters", () => {
  test.each([
    ["   ", 0],
    ["biến".normalize("NFD"), 4],
    ["\u{20000}", 1],
  ])("counts %j as %i", (text, expectedCount) => {
    expect(countReadingCharacters(text)).toBe(expectedCount);
  });
});
