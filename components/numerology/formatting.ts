import type { RulingNumber } from "@/lib/numerology/dateNumbers";
import { type Reduction, splitDigits } from "@/lib/numerology/reduction";

/** Returns an equation for each step ("8 + 2 + 11 = 21", "2 + 1 = 3"), or only the value when nothing is added. */
export function formatEquations({ terms, sums, value }: Reduction): string[] {
  const equations = sums
    .map((sum, index) => ({ sum, addends: index === 0 ? terms : splitDigits(sums[index - 1]) }))
    .filter(({ addends }) => addends.length > 1)
    .map(({ sum, addends }) => `${addends.join(" + ")} = ${sum}`);
  return equations.length > 0 ? equations : [String(value)];
}

export function formatRulingNumber(rulingNumber: RulingNumber): string {
  return rulingNumber === 22 ? "22/4" : String(rulingNumber);
}
