import type { ChebyshevOrbit } from "./chebyshevOrbit";
import type { PoissonSeries } from "./poissonSeries";
import type { OrbitSeries } from "./stateVector";

/** The output of `scripts/generateEphemeris.ts`. Slow orbits take fewer operations as polynomials than as series. */
export interface EphemerisTables {
  moon: PoissonSeries;
  earth: OrbitSeries;
  mercury: OrbitSeries;
  venus: OrbitSeries;
  mars: OrbitSeries;
  jupiter: ChebyshevOrbit;
  saturn: ChebyshevOrbit;
  uranus: ChebyshevOrbit;
  neptune: ChebyshevOrbit;
  pluto: ChebyshevOrbit;
}

let loadedTables: EphemerisTables | undefined;

function loadTables(): EphemerisTables {
  return require("@/data/generated/ephemeris.json");
}

/** Loads the tables on the first call, so that importing the ephemeris costs nothing at startup. */
export function getEphemerisTables(): EphemerisTables {
  loadedTables ??= loadTables();
  return loadedTables;
}
