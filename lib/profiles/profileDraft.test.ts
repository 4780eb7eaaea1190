import { buildProfile, SAIGON, SAN_JOSE } from "@/tests/support/profiles";

import { switchEntryCalendar } from "./birthDateEntry";
import { createDraft, EMPTY_DRAFT, evaluateDraft, hasDraftChanged, updateDraft } from "./profileDraft";

const profile = buildProfile({
  ...SAN_JOSE,
  birthDate: "2021-11-07",
  birthTime: "01:30",
  utcOffsetOverrideMinutes: -480,
});
const draft = createDraft(profile);
const lunarEntry = switchEntryCalendar(draft.dateEntry, "lunar", profile.zoneId);

describe("evaluateDraft", () => {
  test("returns the fields of an unchanged profile", () => {
    const { id, createdAt, updatedAt } = profile;

    expect({ ...evaluateDraft(draft).fields, id, createdAt, updatedAt }).toEqual(profile);
  });

  test("trims the name and converts it to NFC", () => {
    expect(evaluateDraft({ ...draft, name: "  Lê   Hồng ".normalize("NFD") }).fields.name).toBe("Lê Hồng");
  });

  test("drops the entered time when timeUnknown is set", () => {
    expect(evaluateDraft({ ...draft, timeUnknown: true }).fields).toMatchObject({ birthTime: null, timeUnknown: true });
  });

  test.each([
    ["name", { name: " " }],
    ["gender", { gender: null }],
    ["birthplace", { birthplace: null }],
    ["birthTime", { birthTime: null }],
    ["utcOffset", { utcOffsetOverrideMinutes: null }],
  ])("returns no fields while %s is missing", (field, changes) => {
    expect(evaluateDraft({ ...draft, ...changes })).toMatchObject({ fields: null, errors: { [field]: "required" } });
  });
});

describe("updateDraft", () => {
  test.each([
    ["date", { dateEntry: { ...draft.dateEntry, day: "8" } }],
    ["time", { birthTime: "01:31" }],
    ["unknown-time switch", { timeUnknown: true }],
    ["birthplace", { birthplace: SAIGON }],
  ])("clears the chosen offset when the %s changes", (_, changes) => {
    expect(updateDraft(draft, changes).utcOffsetOverrideMinutes).toBeNull();
  });

  test.each([
    ["name", { name: "Lan" }],
    ["gender", { gender: "female" }],
    ["calendar of the same date", { dateEntry: lunarEntry }],
  ])("keeps the chosen offset when the %s changes", (_, changes) => {
    expect(updateDraft(draft, changes).utcOffsetOverrideMinutes).toBe(-480);
  });
});

describe("hasDraftChanged", () => {
  test("returns true for an incomplete draft with some input", () => {
    expect(hasDraftChanged(EMPTY_DRAFT, { ...EMPTY_DRAFT, name: "L" })).toBe(true);
  });

  test("returns false when the same date is shown in the other calendar", () => {
    expect(hasDraftChanged(draft, { ...draft, dateEntry: lunarEntry })).toBe(false);
  });
});
