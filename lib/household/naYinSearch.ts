import { getYearNaYinIndex, NA_YIN_IDS } from "@/lib/calendar/naYin";
import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { foldText } from "@/lib/text/folding";

type NaYinId = (typeof NA_YIN_IDS)[number];

/** Other Vietnamese spellings in print. They are matched but never displayed. */
const SPELLING_VARIANTS: Partial<Record<NaYinId, string[]>> = {
  luTrungHoa: ["Lô Trung Hỏa"],
  tungBachMoc: ["Tòng Bá Mộc"],
  phuDangHoa: ["Phúc Đăng Hỏa"],
  daiTrachTho: ["Đại Dịch Thổ"],
  thoaXuyenKim: ["Xoa Xuyến Kim"],
};

/** Captures the digits of a query that contains exactly one number, such as "1990" or "sinh nam 1990". */
const SINGLE_NUMBER_PATTERN = /^\D*(\d+)\D*$/;

export interface NaYinEntry {
  naYinIndex: number;
  /** The lunar years in 1900–2100 that have this Na Yin, ascending. */
  years: number[];
  foldedNames: string[];
}

/** Returns the 30 entries in cycle order. `listNames` supplies the names by which an entry can be found. */
export function createNaYinEntries(listNames: (naYinIndex: number) => string[]): NaYinEntry[] {
  const entries = NA_YIN_IDS.map((id, naYinIndex): NaYinEntry => {
    // The id is the Vietnamese name in camel case, which makes that name searchable in every language.
    const vietnameseName = id.replace(/[A-Z]/g, " $&");
    const names = [...listNames(naYinIndex), vietnameseName, ...(SPELLING_VARIANTS[id] ?? [])];
    return { naYinIndex, years: [], foldedNames: names.map(foldText) };
  });
  for (let year = MIN_YEAR; year <= MAX_YEAR; year++) entries[getYearNaYinIndex(year)].years.push(year);
  return entries;
}

/**
 * Matches a number against the leading digits of the years, and other text against the names, ignoring case and
 * diacritics. Whole-word matches exclude partial ones, so "hoa" finds the six Hỏa names but not Thoa Xuyến Kim.
 */
export function searchNaYin(entries: NaYinEntry[], query: string): NaYinEntry[] {
  const foldedQuery = foldText(query);
  const digits = SINGLE_NUMBER_PATTERN.exec(foldedQuery)?.[1];
  if (digits !== undefined) return entries.filter(({ years }) => years.some((year) => String(year).startsWith(digits)));

  const partialMatches = entries.filter(({ foldedNames }) => foldedNames.some((name) => name.includes(foldedQuery)));
  const wholeWordMatches = partialMatches.filter(({ foldedNames }) =>
    foldedNames.some((name) => ` ${name} `.includes(` ${foldedQuery} `)),
  );
  return wholeWordMatches.length > 0 ? wholeWordMatches : partialMatches;
}
