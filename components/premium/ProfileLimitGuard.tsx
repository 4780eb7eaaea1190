import { Redirect } from "expo-router";
import { type PropsWithChildren, type ReactNode, useState } from "react";

import { Spinner } from "@/components/ui/Spinner";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";
import { useEntitlement } from "@/hooks/useEntitlement";
import { type Profile, useProfileStore } from "@/stores/profileStore";

import { ViewOnlyProfile } from "./ViewOnlyProfile";

/** Wraps the editor of `profile`, or of a new profile when it is null, so that the limit also holds for deep links. */
export function ProfileLimitGuard({ profile, children }: PropsWithChildren<{ profile: Profile | null }>): ReactNode {
  const { tier } = useEntitlement();
  const profileStatus = useProfileStore((state) => state.status);
  const isLoading = tier === "loading" || profileStatus === "loading";
  const canWrite = useCanWriteProfile(profile?.id);

  // An open editor stays open: its own save can reach the limit, and an expiry must not discard typed text.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  if (!isEditorOpen && !isLoading && canWrite) setIsEditorOpen(true);

  if (isEditorOpen) return children;
  if (isLoading) return <Spinner />;
  return profile === null ? <Redirect href="/premium" /> : <ViewOnlyProfile profile={profile} />;
}
