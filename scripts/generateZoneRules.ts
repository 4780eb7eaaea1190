/**
 * Packs data/sources/zone-rules.csv (IANA tz 2026f with `backzone`, 1900–2100) into data/generated/zoneRules.json.
 * The ids also go into a file of their own, so that stored profiles are validated at startup without the rules.
 */
import { writeFileSync } from "node:fs";

import type { PackedZone } from "@/lib/timezone/zoneRules";

import { readCsvRecords } from "./support/csv";

const SOURCE_PATH = "data/sources/zone-rules.csv";
const RULES_PATH = "data/generated/zoneRules.json";
const IDS_PATH = "data/generated/zoneIds.json";

function packZone(rows: Record<string, string>[]): PackedZone {
  const offsetKeys = rows.map((row) => `${row.offset_seconds},${row.standard_offset_seconds}`);
  const distinctOffsetKeys = [...new Set(offsetKeys)];
  const untilSeconds = rows.slice(0, -1).map((row) => Date.parse(row.until_utc) / 1000);
  return {
    offsetPairs: distinctOffsetKeys.map((key) => key.split(",").map(Number)),
    pairIndexes: offsetKeys.map((key) => distinctOffsetKeys.indexOf(key)),
    untilDeltaSeconds: untilSeconds.map((seconds, index) => seconds - (untilSeconds[index - 1] ?? 0)),
  };
}

const rows = readCsvRecords(SOURCE_PATH);
const zoneIds = [...new Set(rows.map((row) => row.zone_id))];
const packedZones = zoneIds.map((zoneId) => [zoneId, packZone(rows.filter((row) => row.zone_id === zoneId))]);
writeFileSync(RULES_PATH, `${JSON.stringify(Object.fromEntries(packedZones))}\n`);
writeFileSync(IDS_PATH, `${JSON.stringify(zoneIds)}\n`);
