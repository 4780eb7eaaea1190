import { openProfileEditor } from "@/components/profiles/openProfileEditor";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";

import { openPremium } from "./openPremium";

/** Returns the action of an add button: it opens the editor, or Premium at the free tier's limit. */
export function useAddProfile(): () => void {
  return useCanWriteProfile() ? openProfileEditor : openPremium;
}
