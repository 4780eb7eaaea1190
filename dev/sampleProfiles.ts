import type { ProfileFields } from "@/lib/profiles/profileFields";
import type { Profile } from "@/stores/profileStore";

type SamplePerson = Omit<ProfileFields, "timeUnknown" | "utcOffsetOverrideMinutes">;

const HANOI = { placeId: "vn-hanoi", lat: 21.0245, lon: 105.8412, zoneId: "Asia/Hanoi" };
const HUE = { placeId: "vn-hue", lat: 16.4619, lon: 107.5955, zoneId: "Asia/Ho_Chi_Minh" };
const SAIGON = { placeId: "vn-ho-chi-minh-city", lat: 10.823, lon: 106.6296, zoneId: "Asia/Ho_Chi_Minh" };
const SAN_JOSE = { placeId: "gn-5392171", lat: 37.3394, lon: -121.895, zoneId: "America/Los_Angeles" };

const SAMPLE_PEOPLE: SamplePerson[] = [
  { name: "Minh Anh", gender: "female", birthDate: "1990-05-15", birthTime: "10:00", ...HANOI },
  { name: "Trần Quốc Bảo", gender: "male", birthDate: "1970-06-15", birthTime: "23:40", ...SAIGON },
  { name: "Kevin Phạm", gender: "male", birthDate: "1995-07-04", birthTime: "13:30", ...SAN_JOSE },
  { name: "Công Tằng Tôn Nữ Thị Diệu Hương", gender: "female", birthDate: "1948-02-03", birthTime: null, ...HUE },
];

/** Fictional people: an ordinary birth, one on the South's UTC+8 clock, one in DST abroad, and an unknown time. */
export const SAMPLE_PROFILES: Profile[] = SAMPLE_PEOPLE.map((person, index) => {
  const createdAt = new Date(Date.UTC(2026, 0, index + 1)).toISOString();
  return {
    ...person,
    id: `sample-${index + 1}`,
    timeUnknown: person.birthTime === null,
    utcOffsetOverrideMinutes: null,
    createdAt,
    updatedAt: createdAt,
  };
});

/** `SAMPLE_PROFILES` by storage key, for the browser tests and the screenshots. */
export const SAMPLE_PROFILE_RECORDS = Object.fromEntries(
  SAMPLE_PROFILES.map((profile) => [`profile:${profile.id}`, profile]),
);
