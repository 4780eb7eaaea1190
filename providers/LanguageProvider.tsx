import { createContext, type PropsWithChildren, type ReactNode, use, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import type { Language } from "@/lib/text/languages";
import { createI18n } from "@/locales/i18n";
import { useSettingsStore } from "@/stores/settingsStore";

const LanguageContext = createContext<Language>("vi");

/** Derives the i18next instance from the stored language, so the two cannot disagree. */
export function LanguageProvider({ children }: PropsWithChildren): ReactNode {
  const language = useSettingsStore((state) => state.value.lang);
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return use(LanguageContext);
}
