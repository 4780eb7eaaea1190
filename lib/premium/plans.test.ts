import { computeYearlySavingPercent, selectOfferedProducts } from "./plans";

function buildProducts(pricesByPlan) {
  return Object.entries(pricesByPlan).map(([plan, price]) => ({ plan, displayPrice: "", priceMicros: price * 1e6 }));
}

describe("selectOfferedProducts", () => {
  const products = buildProducts({ monthly: 1, yearly: 10, lifetime: 30 });

  test("offers every plan to a user without a subscription", () => {
    expect(selectOfferedProducts(products, false)).toEqual(products);
  });

  test("offers only lifetime to a subscriber", () => {
    expect(selectOfferedProducts(products, true)).toMatchObject([{ plan: "lifetime" }]);
  });
});

describe("computeYearlySavingPercent", () => {
  test.each([
    { monthly: 10, yearly: 60, expected: 50 },
    { monthly: 29_000, yearly: 199_000, expected: 42 },
  ])("rounds down to $expected for monthly $monthly and yearly $yearly", ({ expected, ...prices }) => {
    expect(computeYearlySavingPercent(buildProducts(prices))).toBe(expected);
  });

  test.each([120, 130])("returns null when yearly %d saves nothing over monthly 10", (yearly) => {
    expect(computeYearlySavingPercent(buildProducts({ monthly: 10, yearly }))).toBeNull();
  });

  test("returns null when monthly is not on sale", () => {
    expect(computeYearlySavingPercent(buildProducts({ yearly: 60 }))).toBeNull();
  });
});
