import { createRange } from "@/lib/math/range";
import type { Language } from "@/lib/text/languages";

export interface Option<Value> {
  value: Value;
  label: string;
  /** The language of `label`, when it is not the app's. */
  language?: Language;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Returns an option for each integer from `first` to `last`. */
export function createNumberOptions(
  first: number,
  last: number,
  formatLabel: (value: number) => string = String,
): Option<number>[] {
  return createRange(first, last).map((value) => ({ value, label: formatLabel(value) }));
}
