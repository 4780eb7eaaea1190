import { findTappedTarget, isTap } from "./diagramGeometry";

describe("findTappedTarget", () => {
  const leftTarget = { x: 100, y: 100 };
  const rightTarget = { x: 120, y: 100 };

  test("returns the nearer of two targets in range", () => {
    expect(findTappedTarget([leftTarget, rightTarget], { x: 111, y: 100 })).toBe(rightTarget);
  });

  test("accepts a tap 22 units from a target", () => {
    expect(findTappedTarget([leftTarget, rightTarget], { x: 100, y: 122 })).toBe(leftTarget);
  });

  test("returns null for a tap away from every target", () => {
    expect(findTappedTarget([leftTarget, rightTarget], { x: 100, y: 150 })).toBeNull();
  });
});

describe("isTap", () => {
  test.each([
    [8, true],
    [20, false],
  ])("for a touch that moves %i points returns %s", (distance, expected) => {
    expect(isTap({ x: 0, y: 0 }, { x: distance, y: 0 })).toBe(expected);
  });
});
