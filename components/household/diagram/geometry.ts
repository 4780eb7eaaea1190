export interface Point {
  x: number;
  y: number;
}

/** Returns the SVG point at `radius` from the origin. `turns` runs clockwise from the top, and 1 is a full circle. */
export function getPolarPoint(radius: number, turns: number): Point {
  const radians = 2 * Math.PI * turns;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Formats a point for a path or a transform. */
export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
