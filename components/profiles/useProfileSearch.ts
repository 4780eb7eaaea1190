import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { createNameSearch } from "@/lib/profiles/profileName";
import type { Profile } from "@/stores/profileStore";

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_PROFILE_COUNT = 8;

interface ProfileSearch {
  isSearchable: boolean;
  matches: Profile[];
  /** The props of the list's `SearchField`. */
  fieldProps: { label: string; value: string; onChangeText: (query: string) => void };
}

export function useProfileSearch(profiles: Profile[]): ProfileSearch {
  const { t } = useTranslation("profiles");
  const [query, setQuery] = useState("");
  const searchProfiles = useMemo(() => createNameSearch(profiles), [profiles]);
  const matches = useMemo(() => searchProfiles(query), [searchProfiles, query]);
  return {
    // A deletion can shorten the list during a search, and the query must remain clearable.
    isSearchable: profiles.length >= MIN_SEARCHABLE_PROFILE_COUNT || query !== "",
    matches,
    fieldProps: { label: t("search.label"), value: query, onChangeText: setQuery },
  };
}
