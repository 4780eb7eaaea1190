import { useEffect, useMemo } from "react";

import type { BirthData } from "@/lib/birth/birthData";
import { cacheChart, type ChartCacheKey, computeInputHash, readCachedChart } from "@/stores/chartCacheStore";
import type { Profile } from "@/stores/profileStore";

/**
 * Returns the cached chart of `profile`. On a cache miss it calls `computeChart` during the render, which takes far
 * less than a frame, so there is no loading state. `computeChart` must be the engine of `type` and return plain JSON.
 */
export function useChart<Chart, EngineOption extends string>(
  type: ChartCacheKey["type"],
  profile: Profile,
  computeChart: (birthData: BirthData, engineOption?: EngineOption) => Chart,
  engineOption?: EngineOption,
): Chart {
  const { key, chart } = useMemo(() => {
    const key = { profileId: profile.id, type, inputHash: computeInputHash(profile, engineOption) };
    return { key, chart: readCachedChart<Chart>(key) ?? computeChart(profile, engineOption) };
  }, [type, profile, computeChart, engineOption]);

  useEffect(() => {
    void cacheChart(key, chart);
  }, [key, chart]);

  return chart;
}
