// Adds the search terms to each dream. Normalizing them on the phone would take longer than one frame.
import { writeFileSync } from "node:fs";

import { createPhrase, splitWords } from "@/lib/text/searchPhrase";

import { readCsvRecords } from "./support/csv";

const SOURCE_PATH = "data/sources/dreams.csv";
const OUTPUT_PATH = "data/generated/dreams.json";

// `synonyms` holds further search terms in any language, separated by semicolons. They are never displayed.
const entries = readCsvRecords(SOURCE_PATH).map(({ synonyms, ...entry }) => {
  const terms = new Set([entry.north, entry.south, entry.en, entry.zh, ...synonyms.split(";").filter(Boolean)]);
  const delimitedWords = [...terms].flatMap((term) => [...splitWords(term), "|"]);
  return { ...entry, terms: createPhrase(["|", ...delimitedWords]) };
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries)}\n`);
