import { FONT_FAMILIES } from "@/constants/fonts";
import type { Language } from "@/lib/text/languages";
import { useLanguage } from "@/providers/LanguageProvider";

/** Chinese text has one font for every style. `language` defaults to the app's language. */
export function useFontFamily(font: keyof typeof FONT_FAMILIES, language?: Language): string {
  const appLanguage = useLanguage();
  return FONT_FAMILIES[(language ?? appLanguage) === "zh" ? "chinese" : font];
}
