import { useTranslation } from "react-i18next";

import type westernText from "@/locales/vi/western.json";
import { useExplanation } from "@/providers/ExplanationContext";

export type TermId = keyof typeof westernText.terms;

/** Returns a function that opens the explanation of a technical term. */
export function useTermExplanation(): (term: TermId) => void {
  const { t } = useTranslation(["western", "westernReadings"]);
  const showExplanation = useExplanation();
  return (term) => showExplanation({ title: t(`terms.${term}`), body: t(`westernReadings:concepts.${term}`) });
}
