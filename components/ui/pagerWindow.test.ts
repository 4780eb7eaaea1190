import fc from "fast-check";

import { findRecentringSlot, getCentredSlot } from "./pagerWindow";

const PAGE_COUNT = 1000;

describe("getCentredSlot", () => {
  test.each([
    [0, 0],
    [5, 5],
    [500, 30],
    [998, 59],
    [999, 60],
  ])("assigns page %i to slot %i", (pageIndex, expected) => {
    expect(getCentredSlot(pageIndex, PAGE_COUNT)).toBe(expected);
  });

  test("returns a slot that needs no further re-centring", () => {
    const property = fc.property(fc.nat(200), fc.integer({ min: 1, max: 200 }), (pageIndex, remainingPageCount) => {
      const pageCount = pageIndex + remainingPageCount;
      expect(findRecentringSlot(pageIndex, pageCount, getCentredSlot(pageIndex, pageCount))).toBeNull();
    });
    fc.assert(property, { seed: 61 });
  });
});

describe("findRecentringSlot", () => {
  test.each([
    ["null within 10 slots of the centre", 500, 40, null],
    ["the centre after 11 forward swipes", 500, 41, 30],
    ["the centre after 11 backward swipes", 500, 19, 30],
    ["a later slot when only the first pages are outside the window", 24, 19, 24],
    ["an earlier slot when only the last pages are outside the window", 975, 41, 36],
    ["an earlier slot when the window starts before the first page", 29, 30, 29],
    ["a later slot when the window ends after the last page", 970, 30, 31],
  ])("returns %s", (_, pageIndex, visibleSlot, expected) => {
    expect(findRecentringSlot(pageIndex, PAGE_COUNT, visibleSlot)).toBe(expected);
  });
});
