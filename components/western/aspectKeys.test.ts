import { MAX_DATE, MILLIS_PER_DAY, MIN_DATE } from "@/lib/calendar/solarDate";
import { findChartAspects, findCrossAspects } from "@/lib/western/aspects";
import { computePlacements } from "@/lib/western/placements";
import { isClassicalAspect } from "@/lib/western/synastry";
import readings from "@/locales/vi/westernReadings.json";

import { getReadingKey } from "./aspectKeys";

const SAMPLE_INTERVAL_MILLIS = 50 * MILLIS_PER_DAY;

function samplePlacements() {
  const samples = [];
  for (let utcMillis = Date.parse(MIN_DATE); utcMillis <= Date.parse(MAX_DATE); utcMillis += SAMPLE_INTERVAL_MILLIS) {
    samples.push(computePlacements(utcMillis, { houses: null, timeUnknown: false }));
  }
  return samples;
}

/** Returns the `<subject>.<aspectClass>` keys of a table. The locale tests compare the other languages with vi. */
function collectTableKeys(table) {
  return new Set(
    Object.keys(table).flatMap((subject) =>
      Object.keys(table[subject]).map((aspectClass) => `${subject}.${aspectClass}`),
    ),
  );
}

describe("over 1900–2100", () => {
  const samples = samplePlacements();

  test("the natal readings cover exactly the aspects that occur", () => {
    const aspects = samples.flatMap(findChartAspects);

    expect(new Set(aspects.map(getReadingKey))).toEqual(collectTableKeys(readings.aspects));
  });

  test("the synastry readings cover exactly the classical cross-aspects that occur", () => {
    const aspects = samples.flatMap((placements) => findCrossAspects(placements, samples[0], "synastry"));

    expect(new Set(aspects.filter(isClassicalAspect).map(getReadingKey))).toEqual(collectTableKeys(readings.synastry));
  });

  test("every transit has a reading and a natal theme", () => {
    const transits = samples.flatMap((placements) => findCrossAspects(placements, samples[0], "transit"));
    const transitsWithoutText = transits.filter(
      ({ firstPlanet, secondPlanet, aspectClass }) =>
        !readings.transits[firstPlanet][aspectClass] || !readings.transitThemes[secondPlanet],
    );

    expect(transitsWithoutText).toEqual([]);
  });
});
