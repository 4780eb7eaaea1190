import type { ReactNode, Ref } from "react";
import type { ScrollView } from "react-native";

import { CreateProfilePrompt } from "@/components/profiles/CreateProfilePrompt";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { ScreenFrame, ScreenScrollView } from "@/components/ui/Screen";
import { Spinner } from "@/components/ui/Spinner";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { useProfileStore } from "@/stores/profileStore";

interface CheckScreenProps {
  title: string;
  /** The number of people that the check reads. */
  personCount?: number;
  /** The input fields. */
  children: ReactNode;
  /** Null while the inputs are incomplete. */
  result: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** The layout of a household check: the inputs in one card, then the result or an offer to create a profile. */
export function CheckScreen({ title, personCount = 1, children, result, scrollRef }: CheckScreenProps): ReactNode {
  const { status, items: profiles } = useLoadedStore(useProfileStore);
  return (
    <ScreenFrame title={title}>
      {status === "loading" ? (
        <Spinner />
      ) : (
        <ScreenScrollView ref={scrollRef}>
          <Card className="gap-3">{children}</Card>
          {result}
          {result !== null && <Disclaimer />}
          {result === null && profiles.length < personCount && <CreateProfilePrompt />}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
