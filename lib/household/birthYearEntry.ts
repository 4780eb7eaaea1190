import { MAX_YEAR, MIN_YEAR } from "@/lib/calendar/solarDate";
import { foldText } from "@/lib/text/folding";

const YEAR_DIGIT_COUNT = 4;

type BirthYearError = "incomplete" | "malformed" | "outOfRange";
type ParsedBirthYear = { year: number; error: null } | { year: null; error: BirthYearError };

/** Parses a typed year in 1900–2100. Accepts surrounding spaces and full-width digits. */
export function parseBirthYear(text: string): ParsedBirthYear {
  const digits = foldText(text);
  if (/\D/.test(digits)) return { year: null, error: "malformed" };
  if (digits.length < YEAR_DIGIT_COUNT) return { year: null, error: "incomplete" };
  const year = Number(digits);
  return year >= MIN_YEAR && year <= MAX_YEAR ? { year, error: null } : { year: null, error: "outOfRange" };
}
