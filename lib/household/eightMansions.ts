import type { Rating } from "@/lib/almanac/rating";
import type { Gender } from "@/lib/birth/birthData";
import { type Direction, DIRECTIONS } from "@/lib/calendar/directions";
import { wrapIndex } from "@/lib/math/wrapIndex";

const GOOD_MANSION_IDS = ["sinhKhi", "thienY", "dienNien", "phucVi"] as const;
const BAD_MANSION_IDS = ["tuyetMenh", "nguQuy", "lucSat", "hoaHai"] as const;
export const MANSION_IDS = [...GOOD_MANSION_IDS, ...BAD_MANSION_IDS] as const;
export type MansionId = (typeof MANSION_IDS)[number];

/** Rows follow `TRIGRAM_IDS` and columns follow `MANSION_IDS`. */
const DIRECTIONS_BY_TRIGRAM: readonly (readonly Direction[])[] = [
  ["SE", "E", "S", "N", "SW", "NE", "NW", "W"],
  ["SW", "NW", "W", "NE", "SE", "N", "E", "S"],
  ["S", "N", "SE", "E", "W", "NW", "NE", "SW"],
  ["N", "S", "E", "SE", "NE", "SW", "W", "NW"],
  ["E", "SE", "N", "S", "NW", "W", "SW", "NE"],
  ["NE", "W", "NW", "SW", "N", "SE", "S", "E"],
  ["NW", "SW", "NE", "W", "E", "S", "SE", "N"],
  ["W", "NE", "SW", "NW", "S", "E", "N", "SE"],
];

/** The Lo Shu number of each trigram. */
const KUA_NUMBER_BY_TRIGRAM = [1, 8, 3, 4, 9, 2, 7, 6];
const EAST_GROUP_KUA_NUMBERS = [1, 3, 4, 9];

/** The centre of the Lo Shu square has no trigram: men take Khôn and women take Cấn. */
const CENTER_KUA_NUMBER = 5;
const CENTER_REPLACEMENTS: Record<Gender, number> = { male: 2, female: 8 };

/** The mansions that each part of the home should face, preferred first. */
export const HOME_PLACEMENTS = [
  { id: "door", mansions: ["sinhKhi", "dienNien"] },
  { id: "bed", mansions: ["dienNien", "thienY"] },
  { id: "stove", mansions: ["thienY", "sinhKhi"] },
  { id: "desk", mansions: ["phucVi", "sinhKhi"] },
] as const;

interface EightMansions {
  /** The index into `TRIGRAM_IDS` of the personal trigram (cung phi). */
  trigramIndex: number;
  /** 1..9, never 5. */
  kuaNumber: number;
  /** Đông tứ mệnh or Tây tứ mệnh. */
  group: "east" | "west";
}

function computeKuaNumber(birthLunarYear: number, gender: Gender): number {
  const remainder = wrapIndex(gender === "male" ? 2 - birthLunarYear : birthLunarYear + 4, 9);
  if (remainder === CENTER_KUA_NUMBER) return CENTER_REPLACEMENTS[gender];
  return remainder === 0 ? 9 : remainder;
}

export function computeEightMansions(birthLunarYear: number, gender: Gender): EightMansions {
  const kuaNumber = computeKuaNumber(birthLunarYear, gender);
  return {
    trigramIndex: KUA_NUMBER_BY_TRIGRAM.indexOf(kuaNumber),
    kuaNumber,
    group: EAST_GROUP_KUA_NUMBERS.includes(kuaNumber) ? "east" : "west",
  };
}

export function getMansionDirection(trigramIndex: number, mansion: MansionId): Direction {
  return DIRECTIONS_BY_TRIGRAM[trigramIndex][MANSION_IDS.indexOf(mansion)];
}

/** `directionIndex` is an index into `DIRECTIONS`, or equally the index of the trigram that lies in that direction. */
export function getMansionAt(trigramIndex: number, directionIndex: number): MansionId {
  return MANSION_IDS[DIRECTIONS_BY_TRIGRAM[trigramIndex].indexOf(DIRECTIONS[directionIndex])];
}

export function getMansionRating(mansion: MansionId): Rating {
  return MANSION_IDS.indexOf(mansion) < GOOD_MANSION_IDS.length ? "good" : "bad";
}
