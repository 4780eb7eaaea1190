import { NA_YIN_IDS } from "@/lib/calendar/naYin";
import { createRange } from "@/lib/math/range";

import { createNaYinEntries, searchNaYin } from "./naYinSearch";

const entries = createNaYinEntries((naYinIndex) => (naYinIndex === 0 ? ["Gold in the Sea", "海中金"] : []));
const searchIds = (query) => searchNaYin(entries, query).map(({ naYinIndex }) => NA_YIN_IDS[naYinIndex]);

describe("createNaYinEntries", () => {
  test("lists the years of Hải Trung Kim", () => {
    expect(entries[0].years).toEqual([1924, 1925, 1984, 1985, 2044, 2045]);
  });

  test("lists each year of 1900–2100 once", () => {
    expect(entries.flatMap(({ years }) => years).sort()).toEqual(createRange(1900, 2100));
  });
});

describe("searchNaYin", () => {
  test.each(["", "  "])("returns all 30 entries for the blank query %j", (query) => {
    expect(searchIds(query)).toEqual(NA_YIN_IDS);
  });

  test.each(["Hải Trung Kim", " HAI  trung ", "Hải Trung".normalize("NFD"), "hai tr", "sea", "海中"])(
    "finds a name from %j",
    (query) => {
      expect(searchIds(query)).toEqual(["haiTrungKim"]);
    },
  );

  test.each(["1990", "１９９０", "sinh năm 1990", "1990年"])("finds a year from %j", (query) => {
    expect(searchIds(query)).toEqual(["loBangTho"]);
  });

  test("finds a decade from its first three digits", () => {
    expect(searchIds("199")).toEqual(["loBangTho", "kiemPhongKim", "sonDauHoa", "gianHaThuy", "thanhDauTho"]);
  });

  test("finds a spelling variant", () => {
    expect(searchIds("Phúc Đăng Hỏa")).toEqual(["phuDangHoa"]);
  });

  test("omits partial matches when a whole word matches", () => {
    expect(searchIds("hoa")).toEqual(NA_YIN_IDS.filter((id) => id.endsWith("Hoa")));
  });

  test.each(["1850", "20/1/1990", ".*", "xyz"])("returns no entry for %j", (query) => {
    expect(searchIds(query)).toEqual([]);
  });
});
