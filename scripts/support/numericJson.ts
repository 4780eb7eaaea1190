import { writeFileSync } from "node:fs";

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
