import { getDegreesInSign, getSign, getSignElement, SIGN_IDS } from "./signs";

test.each([
  [0, 0, "aries"],
  [29.75, 29.75, "aries"],
  [30, 0, "taurus"],
  [235.75, 25.75, "scorpio"],
  [359.75, 29.75, "pisces"],
])("longitude %d is %d° of %s", (longitude, expectedDegrees, expectedSign) => {
  expect([getDegreesInSign(longitude), getSign(longitude)]).toEqual([expectedDegrees, expectedSign]);
});

test.each([
  ["fire", ["aries", "leo", "sagittarius"]],
  ["earth", ["taurus", "virgo", "capricorn"]],
  ["air", ["gemini", "libra", "aquarius"]],
  ["water", ["cancer", "scorpio", "pisces"]],
])("the %s signs are %j", (element, expected) => {
  expect(SIGN_IDS.filter((sign) => getSignElement(sign) === element)).toEqual(expected);
});
