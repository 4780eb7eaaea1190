import { createI18n } from "@/locales/i18n";

import { cacheTemplates } from "./templateCache";

test("reads a template once", () => {
  const i18n = createI18n("vi");
  const getResource = jest.spyOn(i18n, "getResource");
  const translate = cacheTemplates(i18n);

  translate("formats.stemBranch", { stem: "Giáp", branch: "Tý" });
  translate("formats.stemBranch", { stem: "Ất", branch: "Sửu" });

  expect(getResource).toHaveBeenCalledTimes(1);
});

test("concatenates adjacent numeric values instead of adding them", () => {
  const translate = cacheTemplates(createI18n("zh"));

  expect(translate("formats.lunarDayMonth", { month: 1, day: 2 })).toBe("12");
});
