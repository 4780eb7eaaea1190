import { createContext, use } from "react";

export interface Explanation {
  title: string;
  subtitle?: string;
  body: string;
}

type ShowExplanation = (explanation: Explanation) => void;

export const ExplanationContext = createContext<ShowExplanation | null>(null);

/** Returns a function that opens the explanation sheet. iOS cannot present it while another sheet is open. */
export function useExplanation(): ShowExplanation {
  const showExplanation = use(ExplanationContext);
  if (showExplanation === null) throw new Error("useExplanation requires an ExplanationContext provider");
  return showExplanation;
}
