import { getSignElement, getSignPosition, SIGN_IDS } from "./signs";

test.each([
  [0, { sign: "aries", degrees: 0, arcminutes: 0 }],
  [29.99999, { sign: "aries", degrees: 29, arcminutes: 59 }],
  [30, { sign: "taurus", degrees: 0, arcminutes: 0 }],
  [235.75, { sign: "scorpio", degrees: 25, arcminutes: 45 }],
  [359.99999, { sign: "pisces", degrees: 29, arcminutes: 59 }],
])("getSignPosition(%d) returns %j", (longitude, expected) => {
  expect(getSignPosition(longitude)).toEqual(expected);
});

test.each([
  ["fire", ["aries", "leo", "sagittarius"]],
  ["earth", ["taurus", "virgo", "capricorn"]],
  ["air", ["gemini", "libra", "aquarius"]],
  ["water", ["cancer", "scorpio", "pisces"]],
])("the %s signs are %j", (element, expected) => {
  expect(SIGN_IDS.filter((sign) => getSignElement(sign) === element)).toEqual(expected);
});
