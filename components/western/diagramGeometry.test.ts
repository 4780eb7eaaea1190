import { findTappedTarget } from "./diagramGeometry";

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
