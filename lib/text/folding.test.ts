import { foldText, normalizeText } from "./folding";

test.each(["Đà Nẵng", "ĐÀ NẴNG", "  da \t nang ", "Đà Nẵng".normalize("NFD"), "Ðà Nẵng", "ｄａ　ｎａｎｇ"])(
  "foldText maps %j to the plain lowercase spelling",
  (text) => {
    expect(foldText(text)).toBe("da nang");
  },
);

test("foldText keeps Chinese characters", () => {
  expect(foldText("胡志明")).toBe("胡志明");
});

test("normalizeText composes diacritics and collapses white space", () => {
  expect(normalizeText(" Nguyễn   Ánh\n".normalize("NFD"))).toBe("Nguyễn Ánh");
});
