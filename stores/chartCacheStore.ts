import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";

import type { BirthData } from "@/lib/birth/birthData";
import { hashText } from "@/lib/text/hash";

import { createCollectionStore } from "./storage/collectionStore";
import { listRecordKeys, type RecordFormat } from "./storage/records";

/** Increment when an engine, or a table that it reads, can return a different result for the same arguments. */
const CHART_ENGINE_VERSION = 1;

const chartCacheSchema = z.object({
  /** `<profileId>:<type>`, so a profile has one entry per chart type. */
  id: z.string(),
  profileId: z.string(),
  type: z.enum(["ziwei", "bazi", "natal"]),
  inputHash: z.string(),
  /** The engine's result. It holds ids and numbers only, so one entry serves every language. */
  json: z.string(),
  /** Detects a corrupt `json` without a schema for each chart type. */
  jsonHash: z.string(),
});

type ChartCache = z.infer<typeof chartCacheSchema>;
export type ChartCacheKey = Pick<ChartCache, "profileId" | "type" | "inputHash">;

const CHART_CACHE_FORMAT: RecordFormat<ChartCache> = { name: "chartCache", version: 1, schema: chartCacheSchema };

const chartCacheStore = createCollectionStore(CHART_CACHE_FORMAT, (first, second) => (first.id < second.id ? -1 : 1));

/** Hashes the engine version and every engine argument. Other profile fields, such as the name, have no effect. */
export function computeInputHash(birthData: BirthData, engineOption?: string): string {
  const { gender, birthDate, birthTime, lat, lon, zoneId, utcOffsetOverrideMinutes } = birthData;
  const birthFields: BirthData = { gender, birthDate, birthTime, lat, lon, zoneId, utcOffsetOverrideMinutes };
  return hashText(JSON.stringify([CHART_ENGINE_VERSION, birthFields, engineOption]));
}

/** Returns null when the entry is absent, stale or corrupt, and until the first `cacheChart` has loaded the cache. */
export function readCachedChart<Chart>({ profileId, type, inputHash }: ChartCacheKey): Chart | null {
  const entry = chartCacheStore.getState().items.find((item) => item.profileId === profileId && item.type === type);
  const isValid = entry?.inputHash === inputHash && entry.jsonHash === hashText(entry.json);
  return isValid ? JSON.parse(entry.json) : null;
}

/** Stores `chart` unless `key` already has a valid entry. Never rejects. */
export async function cacheChart(key: ChartCacheKey, chart: unknown): Promise<void> {
  const { load, save } = chartCacheStore.getState();
  await load();
  if (readCachedChart(key) !== null) return;

  const json = JSON.stringify(chart);
  try {
    await save({ ...key, id: `${key.profileId}:${key.type}`, json, jsonHash: hashText(json) });
  } catch {
    // No user data is lost: the next read is a cache miss, and the chart is computed again.
  }
}

/** Removes a profile's entries, unreadable ones included, without loading the cache. Rejects when the storage fails. */
export async function removeCachedCharts(profileId: string): Promise<void> {
  const keys = await listRecordKeys(CHART_CACHE_FORMAT, `${profileId}:`);
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
  chartCacheStore.setState(({ items }) => ({ items: items.filter((item) => item.profileId !== profileId) }));
}
