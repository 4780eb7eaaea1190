import { NA_YIN_IDS } from "@/lib/calendar/naYin";
import { createRange } from "@/lib/math/range";
import englishText from "@/locales/en/naYin.json";

import { createNaYinSearch } from "./naYinSearch";

const searchEntries = createNaYinSearch((naYinIndex) => [englishText[NA_YIN_IDS[naYinIndex]].name]);
const searchIds = (query) => searchEntries(query).map(({ naYinIndex }) => NA_YIN_IDS[naYinIndex]);

test("lists the years of Hải Trung Kim", () => {
  expect(searchEntries("")[0].years).toEqual([1924, 1925, 1984, 1985, 2044, 2045]);
});

test("lists each year of 1900–2100 once", () => {
  const years = searchEntries("").flatMap((entry) => entry.years);
  expect(years.sort()).toEqual(createRange(1900, 2100));
});

test.each([
  ["a translated name", "gold in the sea", "haiTrungKim"],
  ["a Vietnamese name in another language", "Hải Trung Kim", "haiTrungKim"],
  ["a spelling variant", "Phúc Đăng Hỏa", "phuDangHoa"],
  ["a name after a stop word", "mạng Hải Trung Kim", "haiTrungKim"],
  ["a year", "1990", "loBangTho"],
])("finds one entry from %s", (_, query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test("finds a decade from its first three digits", () => {
  expect(searchIds("199")).toEqual(["loBangTho", "kiemPhongKim", "sonDauHoa", "gianHaThuy", "thanhDauTho"]);
});

test.each(["hoa", "Hỏa", "Hoả"])("finds the six Hỏa names, and not Thoa Xuyến Kim, for %j", (query) => {
  expect(searchIds(query)).toEqual(NA_YIN_IDS.filter((id) => id.endsWith("Hoa")));
});

test("returns no entry for a year before 1900", () => {
  expect(searchIds("1850")).toEqual([]);
});
