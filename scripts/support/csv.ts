import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";

/** Reads a CSV file with a header row. `filePath` is relative to the repository root. */
export function readCsvRecords(filePath: string): Record<string, string>[] {
  return parse(readFileSync(filePath, "utf8"), { columns: true });
}
