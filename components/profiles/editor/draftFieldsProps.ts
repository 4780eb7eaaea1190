import type { DraftErrors, ProfileDraft } from "@/lib/profiles/profileDraft";

/** The props of each group of fields in the profile editor. */
export interface DraftFieldsProps {
  draft: ProfileDraft;
  /** The errors to display. */
  errors: Partial<DraftErrors>;
  onChange: (changes: Partial<ProfileDraft>) => void;
}
