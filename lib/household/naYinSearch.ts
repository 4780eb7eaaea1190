import { getYearNaYinIndex, NA_YIN_IDS } from "@/lib/calendar/naYin";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { foldText } from "@/lib/text/folding";
import { createWordSearch, type Search } from "@/lib/text/wordSearch";

type NaYinId = (typeof NA_YIN_IDS)[number];

/** Other Vietnamese spellings in print, without diacritics like the ids. They are matched but never displayed. */
const SPELLING_VARIANTS: Partial<Record<NaYinId, string>> = {
  luTrungHoa: "lo trung hoa",
  tungBachMoc: "tong ba moc",
  phuDangHoa: "phuc dang hoa",
  daiTrachTho: "dai dich tho",
  thoaXuyenKim: "xoa xuyen kim",
};

/** Kỷ, Quý, Tý and Tỵ are also written with "i". The keys are folded. */
const STEM_BRANCH_SPELLINGS = new Map([
  ["ki", "ky"],
  ["qui", "quy"],
  ["ti", "ty"],
]);

export interface NaYinEntry {
  naYinIndex: number;
  /** The lunar years in 1900–2100 that have this Na Yin, ascending. */
  years: number[];
}

function createEntries(): NaYinEntry[] {
  const entries = NA_YIN_IDS.map((_, naYinIndex): NaYinEntry => ({ naYinIndex, years: [] }));
  for (let year = MIN_YEAR; year <= MAX_YEAR; year++) entries[getYearNaYinIndex(year)].years.push(year);
  return entries;
}

function normalizeSpelling(query: string): string {
  return query.replace(/\S+/g, (word) => STEM_BRANCH_SPELLINGS.get(foldText(word)) ?? word);
}

/** Returns a search over the 30 entries, by the leading digits of a year or by the words of `listNames(naYinIndex)`. */
export function createNaYinSearch(listNames: (naYinIndex: number) => string[]): Search<NaYinEntry> {
  function getText({ naYinIndex }: NaYinEntry): string {
    const id = NA_YIN_IDS[naYinIndex];
    // The id is the Vietnamese name in camel case, which makes that name searchable in every language.
    const vietnameseName = id.replace(/[A-Z]/g, " $&");
    return [...listNames(naYinIndex), vietnameseName, SPELLING_VARIANTS[id] ?? ""].join(" ");
  }

  const searchEntries = createWordSearch(createEntries(), {
    getText,
    stopWords: ["tuoi", "sinh", "nam", "mang", "year", "年", "生"],
    matchesDigits: ({ years }, digits) => years.some((year) => String(year).startsWith(digits)),
  });
  return (query) => searchEntries(normalizeSpelling(query));
}
