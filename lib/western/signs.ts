/** The tropical signs: the sign at index n starts at n × 30°. */
export const SIGN_IDS = [
  "aries",
  "taurus",
  "gemini",
  "cancer",
  "leo",
  "virgo",
  "libra",
  "scorpio",
  "sagittarius",
  "capricorn",
  "aquarius",
  "pisces",
] as const;
export type SignId = (typeof SIGN_IDS)[number];

/** The four elements repeat in this order from Aries. */
const SIGN_ELEMENTS = ["fire", "earth", "air", "water"] as const;
export type SignElement = (typeof SIGN_ELEMENTS)[number];

export interface SignPosition {
  sign: SignId;
  /** 0..29. */
  degrees: number;
  /** 0..59. */
  arcminutes: number;
}

export const DEGREES_PER_SIGN = 30;

/** `longitude` is in [0, 360). */
export function getSign(longitude: number): SignId {
  return SIGN_IDS[Math.floor(longitude / DEGREES_PER_SIGN)];
}

export function getSignStartLongitude(sign: SignId): number {
  return SIGN_IDS.indexOf(sign) * DEGREES_PER_SIGN;
}

export function getSignElement(sign: SignId): SignElement {
  return SIGN_ELEMENTS[SIGN_IDS.indexOf(sign) % SIGN_ELEMENTS.length];
}

/** Splits a longitude in [0, 360) for display. It truncates, because rounding could move a planet into the next sign. */
export function getSignPosition(longitude: number): SignPosition {
  return {
    sign: getSign(longitude),
    degrees: Math.floor(longitude % DEGREES_PER_SIGN),
    arcminutes: Math.floor((longitude % 1) * 60),
  };
}
