import type { ReactNode, Ref } from "react";
import type { ScrollView } from "react-native";

import { CreateProfilePrompt } from "@/components/profiles/CreateProfilePrompt";
import { Card } from "@/components/ui/Card";
import { Disclaimer } from "@/components/ui/Disclaimer";
import { Notice } from "@/components/ui/Notice";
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
  /** Replaces `result` when the inputs conflict. */
  error?: string;
  scrollRef?: Ref<ScrollView>;
}

/** The layout of a household check: the inputs in one card, then the result or an offer to create a profile. */
export function CheckScreen(props: CheckScreenProps): ReactNode {
  const { title, personCount = 1, children, result, error, scrollRef } = props;
  const { status, items: profiles } = useLoadedStore(useProfileStore);
  return (
    <ScreenFrame title={title}>
      {status === "loading" ? (
        <Spinner />
      ) : (
        <ScreenScrollView ref={scrollRef}>
          <Card className="gap-3">{children}</Card>
          {error === undefined ? result : <Notice kind="error" message={error} />}
          {error === undefined && result !== null && <Disclaimer />}
          {result === null && profiles.length < personCount && <CreateProfilePrompt />}
        </ScreenScrollView>
      )}
    </ScreenFrame>
  );
}
