import { createI18n } from "./i18n";

test.each(["{{branch}}", "{{count}}", "$t(appName)", "<b>A & B</b>", "$& $1", "🌙"])(
  "interpolates the value %s literally",
  (value) => {
    expect(createI18n("vi").t("formats.stemBranch", { stem: value, branch: "Tý" })).toBe(`${value} Tý`);
  },
);
