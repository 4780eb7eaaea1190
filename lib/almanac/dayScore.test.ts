import { computeDayScore } from "./dayScore";
import { DAY_STARS, getDayStarsById } from "./dayStars";

const BASE_FACTORS = { isDeityAuspicious: true, officerRating: "neutral", stars: [], isTabooDay: false };

describe("computeDayScore", () => {
  test.each([
    ["an auspicious deity", {}, 62],
    ["an inauspicious deity", { isDeityAuspicious: false }, 38],
    ["a good officer", { officerRating: "good" }, 68],
    ["a bad officer", { officerRating: "bad" }, 56],
    ["a good star of weight 3", { stars: getDayStarsById(["thienDuc"]) }, 68],
    ["a bad star of weight 2", { stars: getDayStarsById(["daiHao"]) }, 58],
    ["a taboo day", { isTabooDay: true }, 52],
  ])("scores %s", (_, overrides, expected) => {
    expect(computeDayScore({ ...BASE_FACTORS, ...overrides }).score).toBe(expected);
  });

  test("limits a taboo day to 59", () => {
    const stars = getDayStarsById(["thienDuc", "nguyetDuc"]);
    expect(computeDayScore({ ...BASE_FACTORS, stars, isTabooDay: true }).score).toBe(59);
  });

  test.each(["satChu", "thoTu"])("limits a day with %s to 59", (starId) => {
    expect(computeDayScore({ ...BASE_FACTORS, stars: getDayStarsById(["thienDuc", starId]) }).score).toBe(59);
  });

  test("gives hoatDieu no points on a thoTu day", () => {
    expect(
      computeDayScore({ ...BASE_FACTORS, stars: getDayStarsById(["hoatDieu", "thoTu"]) }).breakdown.goodStars,
    ).toBe(0);
  });

  test.each([
    ["good", 100],
    ["bad", 0],
  ])("clamps the sum of every %s star to %i", (polarity, expected) => {
    const stars = DAY_STARS.filter((star) => star.polarity === polarity);
    expect(computeDayScore({ ...BASE_FACTORS, stars }).score).toBe(expected);
  });
});
