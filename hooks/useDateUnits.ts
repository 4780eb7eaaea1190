import type { Language } from "@/lib/text/languages";
import { useLanguage } from "@/providers/LanguageProvider";

export type DateUnit = "day" | "month" | "year";

const DATE_UNITS_BY_LANGUAGE: Record<Language, readonly DateUnit[]> = {
  vi: ["day", "month", "year"],
  en: ["day", "month", "year"],
  zh: ["year", "month", "day"],
};

/** Returns the units of a date in the order in which the app's language writes them. */
export function useDateUnits(): readonly DateUnit[] {
  return DATE_UNITS_BY_LANGUAGE[useLanguage()];
}
