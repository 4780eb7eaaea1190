import { type PropsWithChildren, type ReactNode, useState } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Text } from "@/components/ui/Text";
import { type Explanation, ExplanationContext } from "@/providers/ExplanationContext";

/** Renders the one sheet that `useExplanation` opens. */
export function ExplanationHost({ children }: PropsWithChildren): ReactNode {
  const [explanation, setExplanation] = useState<Explanation | null>(null);
  return (
    <ExplanationContext value={setExplanation}>
      {children}
      {explanation && (
        <BottomSheet title={explanation.title} subtitle={explanation.subtitle} onClose={() => setExplanation(null)}>
          <Text color="secondary">{explanation.body}</Text>
        </BottomSheet>
      )}
    </ExplanationContext>
  );
}
