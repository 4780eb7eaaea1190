import { PLANET_IDS } from "@/lib/astronomy/planets";
import type { Aspect } from "@/lib/western/aspects";

/** Unique within one list of aspects, because two planets form at most one aspect. */
export function getAspectKey({ firstPlanet, secondPlanet }: Aspect): string {
  return `${firstPlanet}-${secondPlanet}`;
}

/**
 * Returns the key of an aspect under `aspects` or `synastry` in `westernReadings`, where each pair is in the order of
 * `PLANET_IDS`. The tables omit impossible aspects, which types cannot express, so one key stands for all of them and
 * the unit test checks the rest.
 */
export function getReadingKey({ firstPlanet, secondPlanet, aspectClass }: Aspect): "sun-moon.tense" {
  const planets = [firstPlanet, secondPlanet].sort(
    (first, second) => PLANET_IDS.indexOf(first) - PLANET_IDS.indexOf(second),
  );
  return `${planets.join("-")}.${aspectClass}` as "sun-moon.tense";
}
