import { type City, loadCityTable } from "./cities";
import { KEY_DELIMITER, splitSearchWords } from "./searchKey";

/** Administrative titles around a folded name, as in "tinh nghe an", "hue city" and "河内市". */
const ADMINISTRATIVE_TITLES = /\b(?:thanh pho|thi xa|tinh|tp|tx) | (?:city|province)\b|(?!^)[市省]$/g;

/** Bounds the cost of a pasted text. No city name has more words. */
const MAX_NAME_WORD_COUNT = 6;

/** Returns the cities that match `key`, best match first. Equal matches keep the order of `cities`. */
function rankCities(cities: City[], key: string): City[] {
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

  const candidates = cities.filter(
    ({ keyLists: { names, aliases, areas } }) => names.includes(key) || aliases.includes(key) || areas.includes(key),
  );
  const matches = new Set<City>();
  for (const { keyList, pattern } of rankedRules) {
    for (const city of candidates) {
      if (city.keyLists[keyList].includes(pattern)) matches.add(city);
    }
  }
  return Array.from(matches);
}

/** Reads `words` as a full city name followed by its region or country, and tries the longest name first. */
function searchQualifiedName(cities: City[], words: string[]): City[] {
  const candidates = cities.filter(
    ({ keyLists: { names, aliases } }) => names.includes(words[0]) || aliases.includes(words[0]),
  );
  for (let nameWordCount = Math.min(words.length - 1, MAX_NAME_WORD_COUNT); nameWordCount > 0; nameWordCount--) {
    const namePattern = KEY_DELIMITER + words.slice(0, nameWordCount).join("") + KEY_DELIMITER;
    const areaPattern = KEY_DELIMITER + words[nameWordCount];
    const matches = candidates.filter(
      ({ keyLists: { names, aliases, areas } }) =>
        areas.includes(areaPattern) && (names.includes(namePattern) || aliases.includes(namePattern)),
    );
    if (matches.length > 0) return matches;
  }
  return [];
}

function searchName(cities: City[], query: string): City[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];

  // The whole query goes first, because a name can start with a title: Tịnh Biên folds to "tinh bien".
  const matches = rankCities(cities, words.join(""));
  if (matches.length > 0) return matches;

  const untitledWords = words.join(" ").replace(ADMINISTRATIVE_TITLES, "").split(" ");
  const untitledMatches = rankCities(cities, untitledWords.join(""));
  return untitledMatches.length > 0 ? untitledMatches : searchQualifiedName(cities, untitledWords);
}

/**
 * Searches names, aliases, regions and countries in all three languages, best match first. Case, diacritics, spaces
 * and punctuation are ignored. A blank query returns every city. An address without a match, such as "Đống Đa, Hà Nội",
 * is searched by its last part.
 */
export function searchCities(query: string): City[] {
  const { cities } = loadCityTable();
  if (query.trim() === "") return cities;

  const matches = searchName(cities, query);
  const lastCommaIndex = query.lastIndexOf(",");
  return matches.length > 0 || lastCommaIndex === -1 ? matches : searchName(cities, query.slice(lastCommaIndex + 1));
}
