import { getScoreRating } from "./rating";

test.each([
  [40, "bad"],
  [41, "neutral"],
  [59, "neutral"],
  [60, "good"],
])("getScoreRating rates %i as %s", (score, expected) => {
  expect(getScoreRating(score)).toBe(expected);
});
