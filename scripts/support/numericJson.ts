import { writeFileSync } from "node:fs";

/** Drops the decimal digits of `value` that are worth less than `tolerance`. */
export function roundToTolerance(value: number, tolerance: number): number {
  return Number(value.toFixed(Math.max(0, Math.ceil(-Math.log10(tolerance)))));
}

/** Writes minified JSON. Throws on NaN and Infinity, which `JSON.stringify` would silently write as null. */
export function writeNumericJson(filePath: string, content: object): void {
  const json = JSON.stringify(content, (key, value: unknown) => {
    if (typeof value === "number" && !Number.isFinite(value)) {
      throw new RangeError(`every number in ${filePath} must be finite; received ${value} at key "${key}"`);
    }
    return value;
  });
  writeFileSync(filePath, `${json}\n`);
}
