/** Merges the city, region and country tables of data/sources/ into data/generated/cities.json, with search keys. */
import { writeFileSync } from "node:fs";

import type { City, CityTable, LocalizedNames } from "@/lib/cities/cities";
import { KEY_DELIMITER, splitSearchWords } from "@/lib/cities/searchKey";

import { readCsvRecords } from "./support/csv";

type Row = Record<string, string>;
type CityAreas = Pick<City, "countryId" | "regionId" | "formerRegionId">;

const OUTPUT_PATH = "data/generated/cities.json";

const areaRows = [...readCsvRecords("data/sources/countries.csv"), ...readCsvRecords("data/sources/regions.csv")];

function readNames(row: Row): LocalizedNames {
  return { vi: row.name_vi, en: row.name_en, zh: row.name_zh };
}

function readAliases(row: Row): string[] {
  return row.aliases === "" ? [] : row.aliases.split("|");
}

function buildKeyList(texts: string[]): string {
  const keys = new Set(texts.map((text) => splitSearchWords(text).join("")));
  return ["", ...keys, ""].join(KEY_DELIMITER);
}

function buildCity(row: Row, areas: CityAreas): City {
  const areaIds = Object.values(areas);
  const areaTexts = areaRows
    .filter((areaRow) => areaIds.includes(areaRow.id))
    .flatMap((areaRow) => [...Object.values(readNames(areaRow)), ...readAliases(areaRow)]);
  return {
    id: row.id,
    names: readNames(row),
    lat: Number(row.lat),
    lon: Number(row.lon),
    zoneId: row.zone_id,
    ...areas,
    keyLists: {
      names: buildKeyList(Object.values(readNames(row))),
      aliases: buildKeyList(readAliases(row)),
      areas: buildKeyList(areaTexts),
    },
  };
}

const vietnamCities = readCsvRecords("data/sources/vietnam-cities.csv")
  .sort((first, second) => Number(second.is_seat_before_2025) - Number(first.is_seat_before_2025))
  .map((row) =>
    buildCity(row, {
      countryId: "VN",
      regionId: row.province,
      formerRegionId: row.province_before_2025 === row.province ? null : row.province_before_2025,
    }),
  );

const worldCities = readCsvRecords("data/sources/world-cities.csv")
  .sort((first, second) => Number(second.population) - Number(first.population))
  .map((row) => buildCity(row, { countryId: row.country_code, regionId: row.region || null, formerRegionId: null }));

const cityTable: CityTable = {
  cities: [...vietnamCities, ...worldCities],
  areaNames: Object.fromEntries(areaRows.map((row) => [row.id, readNames(row)])),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(cityTable)}\n`);
