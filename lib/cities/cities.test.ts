import { getZoneRules } from "@/lib/timezone/zoneRules";

import { findCity, formatBirthplace, getAreaNames, loadCityTable } from "./cities";

const { cities } = loadCityTable();

describe("the city table", () => {
  test("has 1,720 distinct ids", () => {
    expect(new Set(cities.map((city) => city.id)).size).toBe(1720);
  });

  test("has zone rules for every city", () => {
    expect(() => cities.forEach((city) => getZoneRules(city.zoneId))).not.toThrow();
  });

  test("names every country and region that a city refers to", () => {
    const areaIds = cities.flatMap((city) => [city.countryId, city.regionId, city.formerRegionId]);

    expect(areaIds.filter((areaId) => areaId !== null && getAreaNames(areaId) === undefined)).toEqual([]);
  });

  test.each([
    ["vn-dong-hoi", "Asia/Hanoi"],
    ["vn-dong-ha", "Asia/Ho_Chi_Minh"],
    ["vn-hue", "Asia/Ho_Chi_Minh"],
  ])("assigns %s, near the 17th parallel, to %s", (cityId, zoneId) => {
    expect(findCity(cityId)?.zoneId).toBe(zoneId);
  });
});

describe("findCity", () => {
  test("returns null for an unknown id", () => {
    expect(findCity("vn-unknown")).toBeNull();
  });
});

describe("formatBirthplace", () => {
  const birthplace = { placeId: "vn-hanoi", lat: 21.0245, lon: 105.8412 };

  test("returns the city's name in the given language", () => {
    expect(formatBirthplace(birthplace, "zh")).toBe("河内");
  });

  test("returns the coordinates when placeId is not in the city table", () => {
    expect(formatBirthplace({ ...birthplace, placeId: "removed-city" }, "vi")).toBe("21.0245, 105.8412");
  });
});
