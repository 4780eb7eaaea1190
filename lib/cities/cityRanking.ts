import type { City } from "./cities";
import { KEY_DELIMITER } from "./searchKey";

/** Returns the cities that have `pattern` in any key list. */
export function filterCities(cities: City[], pattern: string): City[] {
  return cities.filter(
    ({ keyLists: { names, aliases, areas } }) =>
      names.includes(pattern) || aliases.includes(pattern) || areas.includes(pattern),
  );
}

/** Returns the cities that match `key`, best match first. Equal matches keep the order of `cities`. */
export function rankCities(cities: City[], key: string): City[] {
  const prefixPattern = KEY_DELIMITER + key;
  const exactPattern = prefixPattern + KEY_DELIMITER;
  const rankedRules = [
    { keyList: "names", pattern: exactPattern },
    { keyList: "aliases", pattern: exactPattern },
    { keyList: "names", pattern: prefixPattern },
    { keyList: "aliases", pattern: prefixPattern },
    { keyList: "areas", pattern: prefixPattern },
    { keyList: "names", pattern: key },
  ] as const;

  const candidates = filterCities(cities, key);
  const matches = new Set<City>();
  for (const { keyList, pattern } of rankedRules) {
    for (const city of candidates) {
      if (city.keyLists[keyList].includes(pattern)) matches.add(city);
    }
  }
  return Array.from(matches);
}
