import type { PlanetId } from "@/lib/astronomy/planets";
import type { Aspect } from "@/lib/western/aspects";

import type { RingId, WheelMarker } from "./wheelLayout";

/** Identifies a marker across layouts, so the selection persists when the date changes. */
export type MarkerKey = `${RingId}:${PlanetId}`;

export function getMarkerKey({ ring, planet }: WheelMarker): MarkerKey {
  return `${ring}:${planet}`;
}

/** Returns the two markers that `aspect` joins. Its second planet is always on the inner ring. */
export function getAspectMarkerKeys(aspect: Aspect, firstPlanetRing: RingId): MarkerKey[] {
  return [`${firstPlanetRing}:${aspect.firstPlanet}`, `inner:${aspect.secondPlanet}`];
}
