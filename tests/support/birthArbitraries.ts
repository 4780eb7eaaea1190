import fc from "fast-check";

import packedZones from "@/data/generated/zoneRules.json";
import { type BirthData, GENDERS } from "@/lib/birth/birthData";
import { MAX_DATE, MIN_DATE } from "@/lib/calendar/solarDate";

import { buildBirthData } from "./birthData";

const ZONE_IDS = Object.keys(packedZones);
const SAMPLE_PARAMETERS = { seed: 60, numRuns: 250, unbiased: true };

const birthDataArbitrary = fc
  .record({
    gender: fc.constantFrom(...GENDERS),
    zoneId: fc.constantFrom(...ZONE_IDS),
    localTime: fc.date({ min: new Date(MIN_DATE), max: new Date(`${MAX_DATE}T23:59Z`), noInvalidDate: true }),
  })
  .map(({ gender, zoneId, localTime }) => {
    const [birthDate, birthTime] = localTime.toISOString().slice(0, 16).split("T");
    return buildBirthData({ gender, zoneId, birthDate, birthTime });
  });

const BOUNDARY_BIRTHS = ["Asia/Hanoi", "Pacific/Auckland", "Pacific/Honolulu"].flatMap((zoneId) =>
  GENDERS.flatMap((gender) => [
    buildBirthData({ zoneId, gender, birthDate: MIN_DATE, birthTime: "00:00" }),
    buildBirthData({ zoneId, gender, birthDate: MAX_DATE, birthTime: "23:59" }),
  ]),
);

/** Runs `assertion` on the first and last supported minute, and on seeded births across 1900–2100 in any zone. */
export function assertForAllBirths(assertion: (birthData: BirthData) => void): void {
  const examples = BOUNDARY_BIRTHS.map((birthData): [BirthData] => [birthData]);
  fc.assert(fc.property(birthDataArbitrary, assertion), { ...SAMPLE_PARAMETERS, examples });
}

/** Returns seeded births across 1900–2100 in any zone. */
export function sampleBirths(): BirthData[] {
  return fc.sample(birthDataArbitrary, SAMPLE_PARAMETERS);
}
