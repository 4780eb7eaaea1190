import { useNavigation } from "expo-router";

import { openProfileEditor } from "@/components/profiles/openProfileEditor";
import { useCanWriteProfile } from "@/hooks/useCanWriteProfile";
import { useProfileStore } from "@/stores/profileStore";

import { openPremium } from "./openPremium";

function listProfileIds(): string[] {
  return useProfileStore.getState().items.map(({ id }) => id);
}

/**
 * Returns the action of an add button: it opens the editor, or Premium at the free tier's limit. `onAdded` runs when
 * the editor returns to this screen after a save.
 */
export function useAddProfile(onAdded: (profileId: string) => void): () => void {
  const navigation = useNavigation();

  function addProfile(): void {
    const existingIds = new Set(listProfileIds());
    const removeListener = navigation.addListener("focus", () => {
      removeListener();
      const addedId = listProfileIds().find((id) => !existingIds.has(id));
      if (addedId !== undefined) onAdded(addedId);
    });
    openProfileEditor();
  }

  return useCanWriteProfile() ? addProfile : openPremium;
}
