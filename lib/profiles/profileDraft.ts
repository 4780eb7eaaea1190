/** The rules of the profile editor. The screen holds a `ProfileDraft` and renders its `DraftEvaluation`. */
import type { Gender } from "@/lib/birth/birthData";
import { normalizeText } from "@/lib/text/folding";

import {
  type BirthDateEntry,
  type BirthDateError,
  type BirthDateResolution,
  createBirthDateEntry,
  EMPTY_BIRTH_DATE_ENTRY,
  resolveBirthDateEntry,
} from "./birthDateEntry";
import { listOffsetOptions, type OffsetOptions } from "./offsetOptions";
import type { Birthplace, ProfileFields } from "./profileFields";
import { findNameError, type NameError } from "./profileName";

export interface ProfileDraft {
  name: string;
  gender: Gender | null;
  birthplace: Birthplace | null;
  dateEntry: BirthDateEntry;
  /** Kept while `timeUnknown` is set, so that turning the switch off restores it. */
  birthTime: string | null;
  timeUnknown: boolean;
  utcOffsetOverrideMinutes: number | null;
}

export interface DraftErrors {
  name: NameError | null;
  gender: "required" | null;
  birthplace: "required" | null;
  birthDate: BirthDateError | null;
  birthTime: "required" | null;
  utcOffset: "required" | null;
}

export interface DraftEvaluation {
  errors: DraftErrors;
  dateResolution: BirthDateResolution;
  /** Null until the birthplace and the date are valid. It assumes noon until a time is chosen. */
  offsetOptions: OffsetOptions | null;
  /** Null while any error remains. */
  fields: ProfileFields | null;
}

export const EMPTY_DRAFT: ProfileDraft = {
  name: "",
  gender: null,
  birthplace: null,
  dateEntry: EMPTY_BIRTH_DATE_ENTRY,
  birthTime: null,
  timeUnknown: false,
  utcOffsetOverrideMinutes: null,
};

export function createDraft(fields: ProfileFields): ProfileDraft {
  const { name, gender, placeId, lat, lon, zoneId, birthTime, timeUnknown, utcOffsetOverrideMinutes } = fields;
  return {
    name,
    gender,
    birthplace: { placeId, lat, lon, zoneId },
    dateEntry: createBirthDateEntry(fields.birthDate, "solar", zoneId),
    birthTime,
    timeUnknown,
    utcOffsetOverrideMinutes,
  };
}

export function getDraftZoneId(draft: ProfileDraft): string | null {
  return draft.birthplace?.zoneId ?? null;
}

function resolveDraftDate(draft: ProfileDraft): BirthDateResolution {
  return resolveBirthDateEntry(draft.dateEntry, getDraftZoneId(draft));
}

function getKnownBirthTime(draft: ProfileDraft): string | null {
  return draft.timeUnknown ? null : draft.birthTime;
}

/** Applies `changes`. The chosen offset belongs to one date, time and birthplace, so changing any of them clears it. */
export function updateDraft(draft: ProfileDraft, changes: Partial<ProfileDraft>): ProfileDraft {
  const nextDraft = { ...draft, ...changes };
  const isSameBirth =
    nextDraft.birthplace?.placeId === draft.birthplace?.placeId &&
    resolveDraftDate(nextDraft).date === resolveDraftDate(draft).date &&
    getKnownBirthTime(nextDraft) === getKnownBirthTime(draft);
  return isSameBirth ? nextDraft : { ...nextDraft, utcOffsetOverrideMinutes: null };
}

export function evaluateDraft(draft: ProfileDraft): DraftEvaluation {
  const { gender, birthplace, timeUnknown, utcOffsetOverrideMinutes } = draft;
  const name = normalizeText(draft.name);
  const dateResolution = resolveDraftDate(draft);
  const birthDate = dateResolution.date;
  const birthTime = getKnownBirthTime(draft);
  const offsetOptions = birthplace && birthDate ? listOffsetOptions(birthplace.zoneId, birthDate, birthTime) : null;

  const errors: DraftErrors = {
    name: findNameError(name),
    gender: gender === null ? "required" : null,
    birthplace: birthplace === null ? "required" : null,
    birthDate: dateResolution.error,
    birthTime: birthTime === null && !timeUnknown ? "required" : null,
    utcOffset: offsetOptions?.defaultOffsetMinutes === null && utcOffsetOverrideMinutes === null ? "required" : null,
  };
  const isValid = Object.values(errors).every((error) => error === null);
  const fields =
    isValid && gender && birthplace && birthDate
      ? { name, gender, birthDate, birthTime, timeUnknown, ...birthplace, utcOffsetOverrideMinutes }
      : null;
  return { errors, dateResolution, offsetOptions, fields };
}

/** Returns the errors to show before the first attempt to save: those of wrong input, not of missing input. */
export function selectInputErrors({ name, birthDate }: DraftErrors): Partial<DraftErrors> {
  return { name: name === "required" ? null : name, birthDate: birthDate === "incomplete" ? null : birthDate };
}

/** Compares valid drafts by what they would save, so viewing the date in the other calendar is not a change. */
export function hasDraftChanged(initialDraft: ProfileDraft, draft: ProfileDraft): boolean {
  const serializeDraft = (value: ProfileDraft): string => JSON.stringify(evaluateDraft(value).fields ?? value);
  return serializeDraft(draft) !== serializeDraft(initialDraft);
}
