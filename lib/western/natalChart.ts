import { computeLuminaryLongitude, findLuminaryCrossing } from "@/lib/astronomy/ephemeris";
import { LUMINARY_IDS, type LuminaryId } from "@/lib/astronomy/planets";
import type { BirthData } from "@/lib/birth/birthData";
import { convertUtcToBirthplaceTime } from "@/lib/birth/birthplaceTime";
import { MILLIS_PER_MINUTE } from "@/lib/calendar/solarDate";
import { resolveBirthInstant } from "@/lib/timezone/birthInstant";

import { getSign, getSignStartLongitude, type SignId } from "./signs";
import { computeWesternChart, type WesternChart } from "./westernChart";

/** A birth before `localTime` has `planet` in `fromSign`; a later one has it in `toSign`. */
export interface SignChange {
  planet: LuminaryId;
  fromSign: SignId;
  toSign: SignId;
  /** `HH:mm` at the birthplace. */
  localTime: string;
}

export interface NatalChart extends WesternChart {
  /** The sign changes of the Sun and Moon on the birth date. Empty when the birth time is known. */
  signChanges: SignChange[];
}

function findSignChanges(birthData: BirthData): SignChange[] {
  const startUtcMillis = resolveBirthInstant({ ...birthData, birthTime: "00:00" }).utcMillis;
  const endUtcMillis = resolveBirthInstant({ ...birthData, birthTime: "23:59" }).utcMillis + MILLIS_PER_MINUTE;

  return LUMINARY_IDS.flatMap((planet) => {
    const fromSign = getSign(computeLuminaryLongitude(planet, startUtcMillis));
    const toSign = getSign(computeLuminaryLongitude(planet, endUtcMillis));
    if (fromSign === toSign) return [];

    const utcMillis = findLuminaryCrossing(planet, getSignStartLongitude(toSign), startUtcMillis);
    return [{ planet, fromSign, toSign, localTime: convertUtcToBirthplaceTime(utcMillis, birthData).time }];
  });
}

/**
 * With an unknown birth time, the planets are those of local noon and there are no houses.
 * @throws RangeError when the birth date is outside 1900–2100.
 */
export function computeNatalChart(birthData: BirthData): NatalChart {
  const chart = computeWesternChart(resolveBirthInstant(birthData).utcMillis, birthData);
  return { ...chart, signChanges: birthData.birthTime === null ? findSignChanges(birthData) : [] };
}
