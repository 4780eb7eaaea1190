import { DIRECTIONS } from "@/lib/calendar/directions";
import { TRIGRAM_IDS, TRIGRAM_PATTERNS } from "@/lib/iching/trigrams";
import { createRange } from "@/lib/math/range";

import {
  computeEightMansions,
  getMansionAt,
  getMansionDirection,
  getMansionRating,
  HOME_PLACEMENTS,
  MANSION_IDS,
} from "./eightMansions";

const GOOD_MANSIONS = MANSION_IDS.filter((mansion) => getMansionRating(mansion) === "good");

const listDirections = (trigramIndex, mansions = MANSION_IDS) =>
  mansions.map((mansion) => getMansionDirection(trigramIndex, mansion));
const parseLines = (trigramIndex) => parseInt(TRIGRAM_PATTERNS[trigramIndex], 2);

describe("computeEightMansions", () => {
  test.each([
    [1901, "male", "fire"],
    [1901, "female", "heaven"],
    [1934, "female", "thunder"],
    [1972, "male", "water"],
    [1987, "male", "wind"],
    [2028, "male", "mountain"],
    [2028, "female", "lake"],
  ])("agrees with the published trigram of %i, %s", (birthYear, gender, expected) => {
    expect(TRIGRAM_IDS[computeEightMansions(birthYear, gender).trigramIndex]).toBe(expected);
  });

  test.each([
    ["male", 2, 1950],
    ["female", 8, 1972],
  ])("replaces a %s Kua number of 5 with %i", (gender, expected, birthYear) => {
    expect(computeEightMansions(birthYear, gender).kuaNumber).toBe(expected);
  });

  test.each(["male", "female"])("gives every %s birth year the good directions of its group", (gender) => {
    const groupDirections = { east: ["E", "N", "S", "SE"], west: ["NE", "NW", "SW", "W"] };
    for (const birthYear of createRange(1899, 2100)) {
      const { trigramIndex, group } = computeEightMansions(birthYear, gender);
      expect(listDirections(trigramIndex, GOOD_MANSIONS).sort()).toEqual(groupDirections[group]);
    }
  });
});

describe.each(TRIGRAM_IDS.map((id, index) => [id, index]))("the direction row of %s", (_, trigramIndex) => {
  test("is a permutation of the eight directions", () => {
    expect(listDirections(trigramIndex).sort()).toEqual([...DIRECTIONS].sort());
  });

  test("gives each mansion's fixed mask when its lines are XORed with those of the direction's trigram", () => {
    const masks = listDirections(trigramIndex).map(
      (direction) => parseLines(trigramIndex) ^ parseLines(DIRECTIONS.indexOf(direction)),
    );
    expect(masks).toEqual([0b001, 0b110, 0b111, 0b000, 0b010, 0b011, 0b101, 0b100]);
  });

  test("is inverted by getMansionAt", () => {
    const directionIndexes = listDirections(trigramIndex).map((direction) => DIRECTIONS.indexOf(direction));
    expect(directionIndexes.map((directionIndex) => getMansionAt(trigramIndex, directionIndex))).toEqual(MANSION_IDS);
  });
});

test.each(HOME_PLACEMENTS)("the $id faces only good mansions", ({ mansions }) => {
  expect(GOOD_MANSIONS).toEqual(expect.arrayContaining(mansions));
});
