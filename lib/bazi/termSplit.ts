import type { BirthData } from "@/lib/birth/birthData";
import { convertUtcToBirthplaceTime } from "@/lib/birth/birthplaceTime";
import { findSectionalTerms, type SolarTermId } from "@/lib/calendar/solarTerms";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";

export const TERM_SIDES = ["before", "after"] as const;
export type TermSide = (typeof TERM_SIDES)[number];

/** A sectional term that starts on the date of a birth whose time is unknown, which leaves two possible charts. */
export interface TermSplit {
  termId: SolarTermId;
  /** The start of the term on the birthplace's wall clock, `HH:mm`. */
  localTime: string;
  noonSide: TermSide;
  /** The instant of each side that is nearest to local noon. */
  utcMillisBySide: Record<TermSide, number>;
}

/** Returns null when the birth time is known or no sectional term starts on the local birth date. */
export function findTermSplit(birthData: BirthData): TermSplit | null {
  if (birthData.birthTime !== null) return null;

  const noonUtcMillis = resolveBirthInstant(birthData).utcMillis;
  const { previous, next } = findSectionalTerms(noonUtcMillis);
  for (const { id, startUtcMillis } of [previous, next]) {
    const { date, time } = convertUtcToBirthplaceTime(startUtcMillis, birthData);
    if (date === birthData.birthDate) {
      return {
        termId: id,
        localTime: time,
        noonSide: noonUtcMillis < startUtcMillis ? "before" : "after",
        utcMillisBySide: {
          before: Math.min(noonUtcMillis, startUtcMillis - 1),
          after: Math.max(noonUtcMillis, startUtcMillis),
        },
      };
    }
  }
  return null;
}
