import { SAIGON } from "./profiles";

/** In Hanoi. Aries rises, and holds the Sun and a retrograde Venus in house 12; the Moon is in Taurus. */
export const ARIES_BIRTH = { birthDate: "1993-03-27", birthTime: "06:50" };

/** The Sun to Saturn lie within 17° in Aquarius. */
export const STELLIUM_BIRTH = { ...SAIGON, birthDate: "1962-02-05", birthTime: "08:10" };

/** Tromsø is inside the Arctic Circle. The ascendant is at 10.73°. */
export const POLAR_BIRTH = {
  lat: 69.65,
  lon: 18.96,
  zoneId: "Europe/Oslo",
  birthDate: "1992-12-15",
  birthTime: "12:00",
};

/** The time is unknown, and the Moon enters Taurus at 11:23 UTC, which is 18:23 in Hanoi. */
export const MOON_INGRESS_BIRTH = { birthDate: "2024-04-09", birthTime: null };
