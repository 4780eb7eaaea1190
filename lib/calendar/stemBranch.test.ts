import { createRange } from "@/lib/math/range";

import {
  BRANCH_IDS,
  getBranchStartHour,
  getCycleIndex,
  getCycleStemBranch,
  getDayStemBranch,
  getHourBranch,
  getHourStemBranch,
  getMonthStemBranch,
  getOppositeBranch,
  getYearStemBranch,
  STEM_IDS,
} from "./stemBranch";

const formatPair = ({ stem, branch }) => `${STEM_IDS[stem]} ${BRANCH_IDS[branch]}`;

test("getCycleIndex inverts getCycleStemBranch for all 60 pairs", () => {
  const cycleIndexes = createRange(0, 59);
  expect(cycleIndexes.map(getCycleStemBranch).map(getCycleIndex)).toEqual(cycleIndexes);
});

test("getCycleStemBranch wraps a negative index", () => {
  expect(formatPair(getCycleStemBranch(-1))).toBe("quy pig");
});

test.each([
  [1945, "at rooster"],
  [1968, "mau monkey"],
  [1984, "giap rat"],
  [2026, "binh horse"],
])("getYearStemBranch names %i %s", (year, expected) => {
  expect(formatPair(getYearStemBranch(year))).toBe(expected);
});

test.each([
  ["giap", "tiger", "binh tiger"],
  ["at", "tiger", "mau tiger"],
  ["tan", "tiger", "canh tiger"],
  ["nham", "tiger", "nham tiger"],
  ["quy", "tiger", "giap tiger"],
  ["giap", "buffalo", "dinh buffalo"],
])("getMonthStemBranch names a %s year's %s month %s", (yearStemId, branchId, expected) => {
  expect(formatPair(getMonthStemBranch(STEM_IDS.indexOf(yearStemId), BRANCH_IDS.indexOf(branchId)))).toBe(expected);
});

test("getDayStemBranch names day number 2433191 (1949-10-01) Giáp Tý", () => {
  expect(formatPair(getDayStemBranch(2433191))).toBe("giap rat");
});

test.each([
  [23, "rat"],
  [0, "rat"],
  [1, "buffalo"],
  [12, "horse"],
  [22, "pig"],
])("getHourBranch puts hour %i in the %s period", (hour, expected) => {
  expect(BRANCH_IDS[getHourBranch(hour)]).toBe(expected);
});

test("getBranchStartHour returns the odd hours from 23", () => {
  expect(createRange(0, 11).map(getBranchStartHour)).toEqual([23, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21]);
});

test.each([
  ["giap", "rat", "giap rat"],
  ["canh", "rat", "binh rat"],
  ["quy", "pig", "quy pig"],
])("getHourStemBranch names a %s day's %s hour %s", (dayStemId, branchId, expected) => {
  expect(formatPair(getHourStemBranch(STEM_IDS.indexOf(dayStemId), BRANCH_IDS.indexOf(branchId)))).toBe(expected);
});

test.each([
  ["rat", "horse"],
  ["pig", "snake"],
])("getOppositeBranch pairs %s with %s", (branchId, expected) => {
  expect(BRANCH_IDS[getOppositeBranch(BRANCH_IDS.indexOf(branchId))]).toBe(expected);
});
