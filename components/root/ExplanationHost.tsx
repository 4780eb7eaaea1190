import { useNavigationContainerRef } from "expo-router";
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Text } from "@/components/ui/Text";
import { type Explanation, ExplanationContext } from "@/providers/ExplanationContext";

/** Renders the one sheet that `useExplanation` opens. */
export function ExplanationHost({ children }: PropsWithChildren): ReactNode {
  const [explanation, setExplanation] = useState<Explanation | null>(null);
  const rootNavigation = useNavigationContainerRef();

  // This sheet belongs to no screen, so it receives no `blur` event when a link or a reminder opens another one.
  useEffect(() => rootNavigation.addListener("state", () => setExplanation(null)), [rootNavigation]);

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
