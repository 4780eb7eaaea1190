import { computeCompatibility } from "@/lib/household/compatibility";
import { createI18n } from "@/locales/i18n";

import { describeBranches, describeElements } from "./coupleFindings";

const t = createI18n("vi").getFixedT(null, ["household", "common", "naYin"]);

function compareYears(maleYear, femaleYear) {
  return computeCompatibility(
    { birthLunarYear: maleYear, gender: "male" },
    { birthLunarYear: femaleYear, gender: "female" },
  );
}

test("describeBranches returns one neutral finding for Tý and Dần, which have no relation", () => {
  expect(describeBranches(t, compareYears(1984, 1986))).toMatchObject([{ title: "Chi bình hòa", rating: "neutral" }]);
});

test.each([
  [1989, 1992, "Kim khắc Mộc"],
  [1992, 1989, "Kim khắc Mộc"],
  [1990, 1992, "Thổ sinh Kim"],
  [1992, 1990, "Thổ sinh Kim"],
])("describeElements names the acting element first for %i and %i", (maleYear, femaleYear, expectedTitle) => {
  expect(describeElements(t, compareYears(maleYear, femaleYear)).title).toBe(expectedTitle);
});
