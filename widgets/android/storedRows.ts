import { z } from "zod/v3";

import { RATINGS } from "@/lib/almanac/rating";
import type { WidgetRow } from "@/lib/widget/widgetRows";
import { readRecords, type RecordFormat, writeRecord } from "@/stores/storage/records";

const rowSchema = z.object({
  date: z.string(),
  solarText: z.string(),
  lunarLabel: z.string(),
  lunarText: z.string(),
  stemBranchText: z.string(),
  rating: z.enum(RATINGS),
  scoreText: z.string(),
});

/** Rows by date. Only the row that is read is validated, because validating all 366 takes most of a frame. */
const ROWS_FORMAT: RecordFormat<Record<string, unknown>> = {
  name: "widgetRows",
  version: 1,
  schema: z.record(z.unknown()),
};

export function writeStoredRows(rows: WidgetRow[]): Promise<void> {
  return writeRecord(ROWS_FORMAT, ROWS_FORMAT.name, Object.fromEntries(rows.map((row) => [row.date, row])));
}

/** Returns null when the row is absent or invalid, or the read fails: a row can always be computed again. */
export function readStoredRow(date: string): Promise<WidgetRow | null> {
  return readRecords(ROWS_FORMAT, [ROWS_FORMAT.name]).then(
    ({ records }) => rowSchema.safeParse(records[0]?.[date]).data ?? null,
    () => null,
  );
}
