import { type City, loadCityTable } from "./cities";
import { filterCities, rankCities } from "./cityRanking";
import { KEY_DELIMITER, splitSearchWords } from "./searchKey";

/** Titles around a folded name, as in "tinh nghe an", "hue city" and "河内市". "Quần đảo" (islands) is not one. */
const ADMINISTRATIVE_TITLES =
  /^(?:thanh pho|thi xa|thi tran|tinh|huyen|quan(?! dao)|phuong|tp|tx) | (?:city|province)\b|(?!^)[市省]$/g;

const ADDRESS_SEPARATOR = /[,，]/;

/** Town, province and country. The limit bounds the cost of a pasted text. */
const MAX_ADDRESS_PART_COUNT = 3;

function removeTitles(words: string[]): string[] {
  return words.join(" ").replace(ADMINISTRATIVE_TITLES, "").split(" ");
}

/** After a city's name the first area word suffices. After an area's name it would read "Mỹ Hòa" as "Mỹ, Hoa Kỳ". */
function filterByNameAndArea(cities: City[], nameKey: string, areaWords: string[]): City[] {
  const namePattern = KEY_DELIMITER + nameKey + KEY_DELIMITER;
  const areaPrefixPattern = KEY_DELIMITER + areaWords[0];
  const areaPattern = KEY_DELIMITER + areaWords.join("") + KEY_DELIMITER;
  return cities.filter(({ keyLists: { names, aliases, areas } }) =>
    names.includes(namePattern) || aliases.includes(namePattern)
      ? areas.includes(areaPrefixPattern)
      : areas.includes(namePattern) && areas.includes(areaPattern),
  );
}

/** Reads `words` as the full name of a city or province followed by its region or country. Prefers a longer name. */
function searchQualifiedName(cities: City[], words: string[]): City[] {
  let candidates = cities;
  let bestMatches: City[] = [];
  for (let nameWordCount = 1; nameWordCount < words.length && candidates.length > 0; nameWordCount++) {
    const nameKey = words.slice(0, nameWordCount).join("");
    candidates = filterCities(candidates, KEY_DELIMITER + nameKey);
    const matches = filterByNameAndArea(candidates, nameKey, removeTitles(words.slice(nameWordCount)));
    if (matches.length > 0) bestMatches = rankCities(matches, nameKey);
  }
  return bestMatches;
}

function searchWords(cities: City[], words: string[]): City[] {
  const candidates = filterCities(cities, words[0]);
  const matches = rankCities(candidates, words.join(""));
  return matches.length > 0 ? matches : searchQualifiedName(candidates, words);
}

function searchName(cities: City[], query: string): City[] {
  const words = splitSearchWords(query);
  if (words.length === 0) return [];

  // The whole query goes first, because a name can start with a title: Tịnh Biên folds to "tinh bien".
  const matches = searchWords(cities, words);
  return matches.length > 0 ? matches : searchWords(cities, removeTitles(words));
}

function isWholeCountry(cities: City[], matches: City[]): boolean {
  return matches.length >= cities.filter(({ countryId }) => countryId === matches[0].countryId).length;
}

/** Removes leading parts until the rest matches. If that leaves nothing or only a country, tries the first part. */
function searchAddress(cities: City[], parts: string[]): City[] {
  const lastIndex = parts.length - 1;
  for (let startIndex = 0; startIndex < lastIndex; startIndex++) {
    const matches = searchName(cities, parts.slice(startIndex).join(" "));
    if (matches.length > 0) return matches;
  }

  const lastPartMatches = searchName(cities, parts[lastIndex]);
  if (lastPartMatches.length > 0 && !isWholeCountry(cities, lastPartMatches)) return lastPartMatches;
  const firstPartMatches = searchName(cities, parts[0]);
  return firstPartMatches.length > 0 ? firstPartMatches : lastPartMatches;
}

/**
 * Searches names, aliases, regions and countries in all three languages, best match first. Case, diacritics, spaces
 * and punctuation are ignored. `query` can be an address, such as "Đống Đa, Hà Nội". A blank one returns every city.
 */
export function searchCities(query: string): City[] {
  const { cities } = loadCityTable();
  if (query.trim() === "") return cities;

  const addressParts = query.split(ADDRESS_SEPARATOR).slice(-MAX_ADDRESS_PART_COUNT);
  return addressParts.length > 1 ? searchAddress(cities, addressParts) : searchName(cities, query);
}
