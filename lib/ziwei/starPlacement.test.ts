import { createRange } from "@/lib/math/range";
import { sampleBirths } from "@/tests/support/birthArbitraries";

import { STAR_IDS } from "./stars";
import { computeZiWeiChart } from "./ziWeiChart";

const ALL_BRANCHES = createRange(0, 11);

/** The stars that are fixed, or placed by year stem or by a short table, cannot reach every palace. */
const RESTRICTED_STARS = [
  { starIds: ["locTon", "luuNienVanTinh", "thienPhuc"], branches: [0, 2, 3, 5, 6, 8, 9, 11] },
  { starIds: ["bacSi", "tieuHao", "phiLiem", "daiHao"], branches: [0, 2, 3, 5, 6, 8, 9, 11] },
  { starIds: ["kinhDuong"], branches: [0, 1, 3, 4, 6, 7, 9, 10] },
  { starIds: ["daLa", "duongPhu", "quocAn"], branches: [1, 2, 4, 5, 7, 8, 10, 11] },
  { starIds: ["thienKhoi"], branches: [0, 1, 3, 6, 11] },
  { starIds: ["thienViet"], branches: [2, 5, 7, 8, 9] },
  { starIds: ["thienQuan"], branches: [2, 3, 4, 5, 6, 7, 9, 10, 11] },
  { starIds: ["luuHa"], branches: [2, 3, 4, 5, 6, 7, 8, 9, 10, 11] },
  { starIds: ["thienTru"], branches: [0, 2, 5, 6, 8, 9, 10] },
  { starIds: ["thienMa", "kiepSat", "coThan"], branches: [2, 5, 8, 11] },
  { starIds: ["hoaCai", "quaTu"], branches: [1, 4, 7, 10] },
  { starIds: ["daoHoa"], branches: [0, 3, 6, 9] },
  { starIds: ["phaToai"], branches: [1, 5, 9] },
  { starIds: ["trangSinh", "lamQuan", "benh", "tuyet"], branches: [2, 5, 8, 11] },
  {
    starIds: ["mocDuc", "quanDoi", "deVuong", "suy", "tu", "mo", "thai", "duong"],
    branches: [0, 1, 3, 4, 6, 7, 9, 10],
  },
  { starIds: ["thienLa"], branches: [4] },
  { starIds: ["diaVong"], branches: [10] },
];

const placements = sampleBirths().map((birthData) => computeZiWeiChart(birthData).starBranches);

test.each(STAR_IDS)("%s reaches every palace that its rule allows, and no other", (starId) => {
  const expectedBranches = RESTRICTED_STARS.find(({ starIds }) => starIds.includes(starId))?.branches ?? ALL_BRANCHES;

  expect(new Set(placements.map((starBranches) => starBranches[starId]))).toEqual(new Set(expectedBranches));
});
