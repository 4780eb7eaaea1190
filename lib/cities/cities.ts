import type { Birthplace } from "@/lib/profiles/profileFields";
import type { Language } from "@/lib/text/languages";

export type LocalizedNames = Record<Language, string>;

export interface City {
  id: string;
  names: LocalizedNames;
  /** Degrees north. */
  lat: number;
  /** Degrees east. */
  lon: number;
  zoneId: string;
  countryId: string;
  /** The province or state, in Vietnam, the United States, Canada, Australia and China; otherwise null. */
  regionId: string | null;
  /** The Vietnamese province before the 2025 merger, when it differs from `regionId`; otherwise null. */
  formerRegionId: string | null;
  /** Delimited lists of search keys, built by the generator. `areas` covers the regions and the country. */
  keyLists: { names: string; aliases: string; areas: string };
}

/** The content of data/generated/cities.json. */
export interface CityTable {
  /** Vietnam's provincial seats, its other towns, then the other cities by descending population. */
  cities: City[];
  /** The names of countries and regions, by id. */
  areaNames: Record<string, LocalizedNames>;
}

/** Evaluates the table on the first call. */
export function loadCityTable(): CityTable {
  return require("@/data/generated/cities.json");
}

export function findCity(cityId: string): City | null {
  return loadCityTable().cities.find((city) => city.id === cityId) ?? null;
}

/** Returns the city's name, or the stored coordinates when a later release has removed `placeId` from the table. */
export function formatBirthplace({ placeId, lat, lon }: Birthplace, language: Language): string {
  return findCity(placeId)?.names[language] ?? `${lat}, ${lon}`;
}

/** `areaId` is a city's `countryId`, `regionId` or `formerRegionId`. */
export function getAreaNames(areaId: string): LocalizedNames {
  return loadCityTable().areaNames[areaId];
}
