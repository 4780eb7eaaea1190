import { createEntitlement, isPremiumActive } from "./entitlement";

const verifiedAt = "2027-01-07T03:00:00.000Z";
const nowMillis = Date.parse(verifiedAt);

const FREE = { tier: "free", plan: null, verifiedAt, expiresAt: null };
const MONTHLY = { tier: "premium", plan: "monthly", verifiedAt, expiresAt: "2027-02-07T03:00:00.000Z" };
const YEARLY = { tier: "premium", plan: "yearly", verifiedAt, expiresAt: "2028-01-07T03:00:00.000Z" };
const LIFETIME = { tier: "premium", plan: "lifetime", verifiedAt, expiresAt: null };

describe("isPremiumActive", () => {
  test("is false for the free tier", () => {
    expect(isPremiumActive(FREE, nowMillis)).toBe(false);
  });

  test("is true before expiresAt", () => {
    expect(isPremiumActive(MONTHLY, nowMillis)).toBe(true);
  });

  test("is true in the last millisecond of the 3-day grace period", () => {
    expect(isPremiumActive(MONTHLY, Date.parse("2027-02-10T02:59:59.999Z"))).toBe(true);
  });

  test("is false 3 days after expiresAt", () => {
    expect(isPremiumActive(MONTHLY, Date.parse("2027-02-10T03:00:00.000Z"))).toBe(false);
  });

  test("stays true for lifetime", () => {
    expect(isPremiumActive(LIFETIME, Date.parse("2100-12-31"))).toBe(true);
  });
});

describe("createEntitlement", () => {
  test("returns the free tier for no receipts", () => {
    expect(createEntitlement([], nowMillis)).toEqual(FREE);
  });

  test.each([
    [["monthly"], MONTHLY],
    [["monthly", "yearly"], YEARLY],
    [["yearly", "monthly"], YEARLY],
    [["monthly", "lifetime", "yearly"], LIFETIME],
  ])("selects the receipt of %j that expires last", (plans, expected) => {
    const receipts = plans.map((plan) => ({ plan, purchasedAtMillis: nowMillis }));
    expect(createEntitlement(receipts, nowMillis)).toEqual(expected);
  });
});
