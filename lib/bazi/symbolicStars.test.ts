import { parsePillars } from "@/tests/support/pillars";

import { findSymbolicStars } from "./symbolicStars";

function findStarPillarIds(names, starId) {
  return findSymbolicStars(parsePillars(names)).find((star) => star.id === starId)?.pillarIds;
}

describe("findSymbolicStars", () => {
  test.each([
    ["thienAt", "the day stem", "Bính Dần, Tân Sửu, Giáp Tý, Tân Mùi", ["month", "hour"]],
    ["thienAt", "the year stem", "Bính Dần, Kỷ Hợi, Giáp Tý", ["month"]],
    ["vanXuong", "the day and year stems", "Bính Dần, Bính Thân, Giáp Tý, Kỷ Tỵ", ["month", "hour"]],
    ["locThan", "the day stem", "Bính Dần, Tân Mão, Giáp Tý", ["year"]],
    ["duongNhan", "the day stem", "Bính Dần, Tân Mão, Giáp Tý", ["month"]],
    ["daoHoa", "the year and day branches", "Bính Dần, Tân Mão, Giáp Tý, Quý Dậu", ["month", "hour"]],
    ["dichMa", "the year and day branches", "Bính Dần, Bính Thân, Giáp Tý", ["year", "month"]],
    ["hoaCai", "the year and day branches", "Bính Dần, Mậu Tuất, Giáp Tý, Mậu Thìn", ["month", "hour"]],
    ["kiepSat", "the year branch", "Bính Dần, Kỷ Hợi, Giáp Tý", ["month"]],
    ["vongThan", "the day branch", "Bính Dần, Kỷ Hợi, Giáp Tý", ["month"]],
    ["tuongTinh", "the day branch only", "Bính Dần, Giáp Ngọ, Giáp Thìn, Giáp Tý", ["hour"]],
    ["coThan", "the year branch", "Bính Dần, Tân Sửu, Giáp Tý, Kỷ Tỵ", ["hour"]],
    ["quaTu", "the year branch", "Bính Dần, Tân Sửu, Giáp Tý, Kỷ Tỵ", ["month"]],
    ["nguyetDuc", "the month branch", "Bính Dần, Tân Mão, Giáp Tý", ["day"]],
    ["thienDuc", "a month whose target is a stem", "Bính Dần, Mậu Tuất, Giáp Tý", ["year"]],
    ["thienDuc", "a month whose target is a branch", "Bính Dần, Tân Mão, Giáp Tý, Nhâm Thân", ["hour"]],
    ["khongVong", "the day pillar", "Bính Dần, Mậu Tuất, Giáp Tý, Ất Hợi", ["month", "hour"]],
  ])("finds %s from %s", (starId, _source, names, expectedPillarIds) => {
    expect(findStarPillarIds(names, starId)).toEqual(expectedPillarIds);
  });

  test("omits duongNhan for a yin day master", () => {
    expect(findStarPillarIds("Bính Dần, Nhâm Thìn, Ất Sửu", "duongNhan")).toBeUndefined();
  });

  test("does not match a branch against itself", () => {
    expect(findStarPillarIds("Bính Dần, Tân Mão, Giáp Thìn", "hoaCai")).toBeUndefined();
  });
});
