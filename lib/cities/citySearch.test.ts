import fc from "fast-check";

import { readCsvRecords } from "@/scripts/support/csv";

import { loadCityTable } from "./cities";
import { searchCities } from "./citySearch";

function searchEnglishNames(query) {
  return searchCities(query).map((city) => city.names.en);
}

describe("searchCities", () => {
  test.each(["saigon", "Sài Gòn", "Sài Gòn".normalize("NFD"), "  SAI  GON ", "tp hcm", "TP.HCM", "胡志明", "chi minh"])(
    "ranks Ho Chi Minh City first for %p",
    (query) => {
      expect(searchEnglishNames(query)[0]).toBe("Ho Chi Minh City");
    },
  );

  test.each([
    ["da nang", "Da Nang"],
    ["danang", "Da Nang"],
    ["koln", "Cologne"],
    ["ｈａｎｏｉ", "Hanoi"],
  ])("folds %p to find %s", (query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ["Thành phố Huế", "Hue"],
    ["TP. Đà Nẵng", "Da Nang"],
    ["tỉnh Nghệ An", "Vinh"],
    ["huyện Củ Chi", "Cu Chi"],
    ["TP Hà Tĩnh, Việt Nam", "Ha Tinh"],
    ["TX Mỹ Hào", "My Hao"],
    ["Can Tho City", "Can Tho"],
    ["北京市", "Beijing"],
  ])("ignores the administrative title in %p", (query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ["tinh bien", "Tinh Bien"],
    ["Honiara Quần đảo Solomon", "Honiara"],
  ])("keeps the word of %p that folds to a title", (query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ["Portland, Maine", "Maine"],
    ["portland or", "Oregon"],
    ["Houston, TX, USA", "Texas"],
    ["Hội An, tỉnh Quảng Nam", "Đà Nẵng"],
  ])("restricts %p to the region after the name", (query, regionId) => {
    expect(searchCities(query).map((city) => city.regionId)).toEqual([regionId]);
  });

  test.each([
    ["Đống Đa, Hà Nội", "Hanoi"],
    ["Quận 1, Sài Gòn", "Ho Chi Minh City"],
    ["xã Ân Hòa, huyện Kim Sơn, tỉnh Ninh Bình", "Ninh Binh"],
    ["Hải Hậu, Nam Định, Việt Nam", "Nam Dinh"],
    ["Cái Bè, Tiền Giang, Việt Nam", "My Tho"],
    ["12 Lê Lợi, Bến Nghé, Quận 1, TP.HCM, Việt Nam", "Ho Chi Minh City"],
    ["Mỹ Hòa, Long Xuyên, An Giang", "Long Xuyen"],
    ["Phường Phú Thọ, TP. Hồ Chí Minh", "Ho Chi Minh City"],
    ["Khánh Hòa, Ninh Bình", "Ninh Binh"],
    ["海淀区，北京市", "Beijing"],
  ])("searches the address %p without its unknown leading parts", (query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  test.each([
    ["Hong Kong, China", "Hong Kong"],
    ["Erfurt, Thuringia, Germany", "Erfurt"],
    ["北京市，中国", "Beijing"],
    ["Hà Nội, VN", "Hanoi"],
  ])("searches the address %p by its first part when the rest names no region", (query, expectedName) => {
    expect(searchEnglishNames(query)[0]).toBe(expectedName);
  });

  test.each(["province_before_2025", "province"])("finds every Vietnamese city by its %s", (column) => {
    const missedRows = readCsvRecords("data/sources/vietnam-cities.csv").filter(
      (row) => !searchCities(row[column]).some((city) => city.id === row.id),
    );

    expect(missedRows).toEqual([]);
  });

  test.each([", Việt Nam", " Việt Nam"])("ranks every Vietnamese city first for its name followed by %p", (suffix) => {
    const names = loadCityTable()
      .cities.filter((city) => city.countryId === "VN")
      .map((city) => city.names.vi);

    expect(names.map((name) => searchCities(name + suffix)[0].names.vi)).toEqual(names);
  });

  test("ranks an exact name before a longer name", () => {
    expect(searchEnglishNames("vinh").slice(0, 2)).toEqual(["Vinh", "Vinh Long"]);
  });

  test("ranks a Vietnamese city before a foreign city of the same name", () => {
    expect(searchEnglishNames("Thái Nguyên").slice(0, 2)).toEqual(["Thai Nguyen", "Taiyuan"]);
  });

  test("ranks foreign cities of the same name by population", () => {
    expect(
      searchCities("london")
        .map((city) => city.countryId)
        .slice(0, 2),
    ).toEqual(["GB", "CA"]);
  });

  test("finds any city by its name in any language", () => {
    const cities = fc.constantFrom(...loadCityTable().cities);

    fc.assert(
      fc.property(cities, fc.constantFrom("vi", "en", "zh"), (city, language) => {
        expect(searchCities(city.names[language])).toContain(city);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test("returns every city for a blank query", () => {
    expect(searchCities(" ")).toHaveLength(1720);
  });

  test.each(["zzzz", "|", "省", ".*", "x ".repeat(50)])("returns no city for %p", (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});
