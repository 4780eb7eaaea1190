import type { StemBranch } from "@/lib/calendar/stemBranch";

const PILLAR_IDS = ["year", "month", "day", "hour"] as const;
export type PillarId = (typeof PILLAR_IDS)[number];

/** The stem of `day` is the day master. */
export interface Pillars {
  year: StemBranch;
  month: StemBranch;
  day: StemBranch;
  /** Null when the birth time is unknown. */
  hour: StemBranch | null;
}

export interface Pillar extends StemBranch {
  id: PillarId;
}

/** Returns four pillars from year to hour, or three when the birth time is unknown. */
export function listKnownPillars(pillars: Pillars): Pillar[] {
  return PILLAR_IDS.flatMap((id) => {
    const stemBranch = pillars[id];
    return stemBranch ? [{ id, ...stemBranch }] : [];
  });
}
