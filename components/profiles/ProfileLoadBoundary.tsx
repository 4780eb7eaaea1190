import type { PropsWithChildren, ReactNode } from "react";

import { Spinner } from "@/components/ui/Spinner";
import { StorageNotice } from "@/components/ui/StorageNotice";
import { useLoadedStore } from "@/hooks/useLoadedStore";
import { useProfileStore } from "@/stores/profileStore";

/** Wraps a message about a missing profile, so that a slow or failed read is never presented as lost data. */
export function ProfileLoadBoundary({ children }: PropsWithChildren): ReactNode {
  const state = useLoadedStore(useProfileStore);
  if (state.status === "loading") return <Spinner />;
  return (
    <>
      <StorageNotice state={state} />
      {state.status === "ready" && children}
    </>
  );
}
