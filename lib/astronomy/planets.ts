/** The ten bodies of a Western chart, in their conventional order. Astrology counts the Sun and Moon as planets. */
export const PLANET_IDS = [
  "sun",
  "moon",
  "mercury",
  "venus",
  "mars",
  "jupiter",
  "saturn",
  "uranus",
  "neptune",
  "pluto",
] as const;
export type PlanetId = (typeof PLANET_IDS)[number];

export const LUMINARY_IDS = ["sun", "moon"] as const;
export type LuminaryId = (typeof LUMINARY_IDS)[number];

export interface PlanetPosition {
  /** Apparent geocentric longitude from the true equinox of date, in degrees in [0, 360). */
  longitude: number;
  /** True while the longitude decreases. */
  retrograde: boolean;
}

export type PlanetPositions = Record<PlanetId, PlanetPosition>;
