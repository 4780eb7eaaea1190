import { rankAspects } from "./aspectRanking";

const BASE_ASPECT = {
  firstPlanet: "mars",
  secondPlanet: "venus",
  type: "square",
  aspectClass: "tense",
  orbDegrees: 1,
  uncertain: false,
};

test.each([
  ["natal", { orbDegrees: 0.5 }, { orbDegrees: 2 }],
  ["natal", { type: "conjunction" }, { type: "sextile" }],
  ["natal", { firstPlanet: "moon" }, { firstPlanet: "saturn" }],
  ["transit", { firstPlanet: "saturn" }, { firstPlanet: "moon" }],
  ["transit", { secondPlanet: "sun" }, { secondPlanet: "neptune" }],
  ["synastry", { orbDegrees: 5.9 }, { orbDegrees: 0, uncertain: true }],
])("in the %s context, %j ranks above %j", (context, higherFields, lowerFields) => {
  const higher = { ...BASE_ASPECT, ...higherFields };
  const lower = { ...BASE_ASPECT, ...lowerFields };

  expect(rankAspects([lower, higher], context)).toEqual([higher, lower]);
});
