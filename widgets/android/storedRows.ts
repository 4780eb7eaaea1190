import { z } from "zod/v3";

import { RATINGS } from "@/lib/almanac/rating";
import type { WidgetRow } from "@/lib/widget/widgetTimeline";
import { readRecords, type RecordFormat, writeRecord } from "@/stores/storage/records";

const ROWS_FORMAT: RecordFormat<WidgetRow[]> = {
  name: "widgetRows",
  version: 1,
  schema: z.array(
    z.object({
      date: z.string(),
      solarText: z.string(),
      lunarLabel: z.string(),
      lunarText: z.string(),
      stemBranchText: z.string(),
      scoreText: z.string(),
      rating: z.enum(RATINGS),
    }),
  ),
};

export function writeStoredRows(rows: WidgetRow[]): Promise<void> {
  return writeRecord(ROWS_FORMAT, ROWS_FORMAT.name, rows);
}

/** Returns no rows when the record is absent or invalid, or the read fails: rows can always be computed again. */
export function readStoredRows(): Promise<WidgetRow[]> {
  return readRecords(ROWS_FORMAT, [ROWS_FORMAT.name]).then(
    ({ records }) => records[0] ?? [],
    () => [],
  );
}
