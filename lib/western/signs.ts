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

/** Returns the distance of `longitude` from the start of its sign, in [0, 30). */
export function getDegreesInSign(longitude: number): number {
  return longitude % DEGREES_PER_SIGN;
}
