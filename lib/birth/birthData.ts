export const GENDERS = ["male", "female"] as const;
export type Gender = (typeof GENDERS)[number];

/** The fields of a profile that the chart engines read. */
export interface BirthData {
  gender: Gender;
  /** The local solar date, `YYYY-MM-DD`. */
  birthDate: string;
  /** The local wall-clock time, `HH:mm`, or null when unknown. */
  birthTime: string | null;
  /** Degrees north. */
  lat: number;
  /** Degrees east. */
  lon: number;
  zoneId: string;
  /** The offset that the user chose for an ambiguous, nonexistent or disputed local time; otherwise null. */
  utcOffsetOverrideMinutes: number | null;
}
