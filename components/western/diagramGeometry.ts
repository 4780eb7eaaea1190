/** A position in a diagram's own units, from its top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** The side of a diagram in its own units. One unit is one point for the wheel on a screen 320 wide. */
export const DIAGRAM_SIZE = 304;

/** Gives each target a touch area 48 across. */
const TAP_RADIUS = 24;

/** In screen points. A touch that moves further is a drag. */
const TOUCH_SLOP = 12;

function computeDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Both points are in screen points, not diagram units. */
export function isTap(touchStart: Point, touchEnd: Point): boolean {
  return computeDistance(touchStart, touchEnd) <= TOUCH_SLOP;
}

/** Returns the target nearest to `tap`, or null when none is within `TAP_RADIUS`. */
export function findTappedTarget<Target extends Point>(targets: Target[], tap: Point): Target | null {
  const targetsInRange = targets.filter((target) => computeDistance(target, tap) <= TAP_RADIUS);
  return targetsInRange.sort((first, second) => computeDistance(first, tap) - computeDistance(second, tap))[0] ?? null;
}
