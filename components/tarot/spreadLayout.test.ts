import { SPREAD_POSITION_IDS } from "@/lib/tarot/celticCross";

import { BOARD_HEIGHT, getSlot } from "./spreadLayout";

/** Returns the edges of a slot on a screen 320 wide, in whole points. */
function getEdges(positionId) {
  const { left, top, width, height } = getSlot(positionId, 1);
  return {
    left: Math.round(left),
    top: Math.round(top),
    right: Math.round(left + width),
    bottom: Math.round(top + height),
  };
}

function hasOverlap(first, second) {
  return (
    first.left < second.right && second.left < first.right && first.top < second.bottom && second.top < first.bottom
  );
}

test.each(SPREAD_POSITION_IDS)("keeps %s within the margins of a screen 320 wide", (positionId) => {
  const { left, top, right, bottom } = getEdges(positionId);

  expect(Math.min(left, top, 288 - right, Math.round(BOARD_HEIGHT) - bottom)).toBeGreaterThanOrEqual(0);
});

test("overlaps only the two centre cards", () => {
  const pairs = SPREAD_POSITION_IDS.flatMap((first, index) =>
    SPREAD_POSITION_IDS.slice(index + 1).map((second) => [first, second]),
  );

  expect(pairs.filter(([first, second]) => hasOverlap(getEdges(first), getEdges(second)))).toEqual([
    ["present", "obstacle"],
  ]);
});

test("leaves 44 points of the first card's touch target above the crossing card", () => {
  expect(getEdges("obstacle").top - getEdges("present").top).toBeGreaterThanOrEqual(44);
});

test.each([
  ["top", ["aim", "present", "foundation"]],
  ["left", ["recentPast", "present", "nearFuture", "self"]],
  ["top", ["outcome", "hopesAndFears", "environment", "self"]],
])("follows Waite's layout from the %s: %j", (edge, positionIds) => {
  const coordinates = positionIds.map((positionId) => getEdges(positionId)[edge]);

  expect(coordinates).toEqual([...coordinates].sort((first, second) => first - second));
});
