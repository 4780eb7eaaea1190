import fc from "fast-check";
import { DateTime } from "luxon";

import { computeExpiryMillis } from "./receipt";

test("returns Infinity for lifetime", () => {
  expect(computeExpiryMillis({ plan: "lifetime", purchasedAtMillis: 0 }, 0)).toBe(Infinity);
});

describe("a receipt with expiresAtMillis", () => {
  const receipt = { plan: "monthly", purchasedAtMillis: 0, expiresAtMillis: 1000 };

  test("keeps that expiry after it has passed", () => {
    expect(computeExpiryMillis(receipt, 5000)).toBe(1000);
  });

  test.each([
    [2000, 2000],
    [500, 1000],
  ])("with billingGraceEndsAtMillis %d expires at the later instant, %d", (billingGraceEndsAtMillis, expected) => {
    expect(computeExpiryMillis({ ...receipt, billingGraceEndsAtMillis }, 0)).toBe(expected);
  });
});

describe("a receipt without expiresAtMillis", () => {
  test.each([
    ["monthly", "2027-01-07", "2027-01-07", "2027-02-07"],
    ["monthly", "2027-01-07", "2026-06-01", "2027-02-07"],
    ["monthly", "2027-01-07", "2027-02-07", "2027-03-07"],
    ["monthly", "2027-01-31", "2027-02-01", "2027-02-28"],
    ["monthly", "2027-01-31", "2027-03-01", "2027-03-31"],
    ["monthly", "2026-11-15", "2026-12-20", "2027-01-15"],
    ["yearly", "2024-02-29", "2027-01-07", "2027-02-28"],
    ["yearly", "2024-02-29", "2027-03-01", "2028-02-29"],
  ])("%s bought on %s and verified on %s expires on %s", (plan, purchaseDate, currentDate, expectedDate) => {
    const receipt = { plan, purchasedAtMillis: Date.parse(purchaseDate) };
    expect(computeExpiryMillis(receipt, Date.parse(currentDate))).toBe(Date.parse(expectedDate));
  });

  test("expires at the renewal that luxon computes", () => {
    const purchaseTimes = fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2040-01-01") });
    const property = fc.property(purchaseTimes, fc.integer({ min: 1, max: 60 }), (purchasedAtMillis, months) => {
      const expectedMillis = DateTime.fromMillis(purchasedAtMillis, { zone: "utc" }).plus({ months }).toMillis();
      expect(computeExpiryMillis({ plan: "monthly", purchasedAtMillis }, expectedMillis - 1)).toBe(expectedMillis);
    });
    fc.assert(property, { seed: 8, numRuns: 1000 });
  });
});
