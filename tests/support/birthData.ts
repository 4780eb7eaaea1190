import type { BirthData } from "@/lib/birth/birthData";

/** Defaults to a male born in Hanoi. */
export function buildBirthData(overrides: Partial<BirthData> = {}): BirthData {
  return {
    gender: "male",
    birthDate: "1990-05-15",
    birthTime: "10:00",
    lat: 21.0245,
    lon: 105.8412,
    zoneId: "Asia/Hanoi",
    utcOffsetOverrideMinutes: null,
    ...overrides,
  };
}
