import { useState } from "react";

import type { Gender } from "@/lib/birth/birthData";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { parseBirthYear } from "@/lib/household/birthYearEntry";
import type { Profile } from "@/stores/profileStore";

export const PERSON_SOURCES = ["profile", "birthYear"] as const;

/** The subject of an age check. */
export interface Person {
  birthLunarYear: number;
  gender: Gender;
  /** Null when the birth year was typed. */
  profile: Profile | null;
}

interface PersonEntry {
  source: (typeof PERSON_SOURCES)[number];
  birthYearText: string;
  gender: Gender;
}

interface PersonInputOptions {
  /** The saved profile that the input offers. With null, it offers only the birth year and gender. */
  profile: Profile | null;
  onSelectProfile: (profileId: string) => void;
  defaultGender?: Gender;
}

export interface PersonInputState extends Omit<PersonInputOptions, "defaultGender"> {
  entry: PersonEntry;
  updateEntry: (changes: Partial<PersonEntry>) => void;
  /** Null while the typed birth year is incomplete or invalid. */
  person: Person | null;
}

function resolvePerson(entry: PersonEntry, profile: Profile | null): Person | null {
  if (entry.source === "profile" && profile) {
    return { birthLunarYear: convertSolarToLunar(profile.birthDate).year, gender: profile.gender, profile };
  }
  const { year } = parseBirthYear(entry.birthYearText);
  return year === null ? null : { birthLunarYear: year, gender: entry.gender, profile: null };
}

/** Holds the state of a `PersonInput`. The entry follows the options until the user first edits it. */
export function usePersonInput(options: PersonInputOptions): PersonInputState {
  const { profile, onSelectProfile, defaultGender = "male" } = options;
  const [editedEntry, setEditedEntry] = useState<PersonEntry | null>(null);
  const { source = "profile", birthYearText = "", gender = defaultGender } = editedEntry ?? {};
  const entry: PersonEntry = { source: profile ? source : "birthYear", birthYearText, gender };
  return {
    profile,
    onSelectProfile,
    entry,
    updateEntry: (changes) => setEditedEntry({ ...entry, ...changes }),
    person: resolvePerson(entry, profile),
  };
}
