import type { BirthData } from "@/lib/birth/birthData";
import { convertSolarToLunar } from "@/lib/calendar/lunarCalendar";
import { parseSolarDate } from "@/lib/calendar/solarDate";
import { getSolarTerm } from "@/lib/calendar/solarTerms";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";

const FIRST_AND_LAST_TIMES_OF_DAY = ["00:00", "23:59"];

function computeLapXuanYear(birthData: BirthData): number {
  const { year } = parseSolarDate(birthData.birthDate);
  const isBeforeLapXuan = resolveBirthInstant(birthData).utcMillis < getSolarTerm(year, "lapXuan").startUtcMillis;
  return isBeforeLapXuan ? year - 1 : year;
}

/**
 * Returns the birth year counted from Lập Xuân, or null when it equals the lunar birth year, which starts at Tết.
 * An unknown `birthTime` gives the differing year if any time of that day does.
 */
export function findDifferingLapXuanYear(birthData: BirthData): number | null {
  const birthLunarYear = convertSolarToLunar(birthData.birthDate).year;
  const birthTimes = birthData.birthTime === null ? FIRST_AND_LAST_TIMES_OF_DAY : [birthData.birthTime];
  const lapXuanYears = birthTimes.map((birthTime) => computeLapXuanYear({ ...birthData, birthTime }));
  return lapXuanYears.find((year) => year !== birthLunarYear) ?? null;
}
