import { computeSeparation, computeSignedArc, normalizeDegrees } from "./angles";

test.each([
  [0.1, 0.1],
  [360, 0],
  [-360, 0],
  [725, 5],
  [-90, 270],
  [-1e-15, 0],
])("normalizeDegrees(%d) returns %d", (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});

test.each([
  [350, 10, 20],
  [10, 350, -20],
  [0, 180, -180],
])("computeSignedArc(%d, %d) returns %d", (fromDegrees, toDegrees, expected) => {
  expect(computeSignedArc(fromDegrees, toDegrees)).toBe(expected);
});

test.each([
  [350, 10, 20],
  [10, 350, 20],
  [90, 270, 180],
])("computeSeparation(%d, %d) returns %d", (firstDegrees, secondDegrees, expected) => {
  expect(computeSeparation(firstDegrees, secondDegrees)).toBe(expected);
});
