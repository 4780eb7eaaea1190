import AsyncStorage from "@react-native-async-storage/async-storage";

import { computeBaZiChart } from "@/lib/bazi/baZiChart";
import { computeNatalChart } from "@/lib/western/natalChart";
import { computeZiWeiChart } from "@/lib/ziwei/ziWeiChart";
import chartCacheFixtures from "@/tests/fixtures/storage/chartCache.v1.json";
import profileFixture from "@/tests/fixtures/storage/profile.v1.json";
import { buildProfile } from "@/tests/support/profiles";
import { resetStores } from "@/tests/support/zustandMock";

import { cacheChart, computeInputHash, readCachedChart, removeCachedCharts } from "./chartCacheStore";

jest.mock("zustand", () => jest.requireActual("@/tests/support/zustandMock").zustandMock);

const KEY = { profileId: "minh", type: "ziwei", inputHash: "1a" };
const STORAGE_KEY = "chartCache:minh:ziwei";
const CHART = { lifePalace: 4 };
const RECOMPUTED_CHART = { lifePalace: 5 };

/** The last bits of `Math.sin` depend on the JavaScript engine. */
function roundNumbers(chart) {
  return JSON.parse(JSON.stringify(chart), (_key, value) => (typeof value === "number" ? value.toFixed(4) : value));
}

beforeEach(async () => {
  resetStores();
  await AsyncStorage.clear();
});

describe("computeInputHash", () => {
  test.each([
    { gender: "female" },
    { birthDate: "1990-05-16" },
    { birthTime: null },
    { lat: 10 },
    { lon: 106 },
    { zoneId: "Asia/Ho_Chi_Minh" },
    { utcOffsetOverrideMinutes: 480 },
  ])("changes with %j", (changes) => {
    expect(computeInputHash(buildProfile(changes))).not.toBe(computeInputHash(buildProfile()));
  });

  test("changes with engineOption", () => {
    expect(computeInputHash(buildProfile(), "before")).not.toBe(computeInputHash(buildProfile(), "after"));
  });

  test("ignores the profile name", () => {
    expect(computeInputHash(buildProfile({ name: "Lan" }))).toBe(computeInputHash(buildProfile()));
  });
});

describe("readCachedChart", () => {
  test("returns the chart cached under the same key", async () => {
    await cacheChart(KEY, CHART);

    expect(readCachedChart(KEY)).toEqual(CHART);
  });

  test.each([{ profileId: "lan" }, { type: "natal" }, { inputHash: "2b" }])("returns null for %j", async (changes) => {
    await cacheChart(KEY, CHART);

    expect(readCachedChart({ ...KEY, ...changes })).toBeNull();
  });
});

describe("cacheChart", () => {
  test("keeps a valid entry from an earlier launch", async () => {
    await cacheChart(KEY, CHART);
    resetStores();

    await cacheChart(KEY, RECOMPUTED_CHART);

    expect(readCachedChart(KEY)).toEqual(CHART);
  });

  test.each([
    ["invalid JSON", (value) => value.slice(0, 20)],
    ["a newer version", (value) => value.replace('"version":1', '"version":2')],
    ["a corrupt chart", (value) => value.replace("lifePalace", "lifePalacf")],
  ])("replaces an entry that has %s", async (_defect, corruptValue) => {
    await cacheChart(KEY, CHART);
    await AsyncStorage.setItem(STORAGE_KEY, corruptValue(await AsyncStorage.getItem(STORAGE_KEY)));
    resetStores();

    await cacheChart(KEY, RECOMPUTED_CHART);

    expect(readCachedChart(KEY)).toEqual(RECOMPUTED_CHART);
  });

  test("keeps one storage key per profile and type", async () => {
    await cacheChart(KEY, CHART);
    await cacheChart({ ...KEY, inputHash: "2b" }, RECOMPUTED_CHART);

    expect(await AsyncStorage.getAllKeys()).toEqual([STORAGE_KEY]);
  });

  test("resolves when the write fails", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

    await expect(cacheChart(KEY, CHART)).resolves.toBeUndefined();
  });
});

// When an engine's result changes, increment CHART_ENGINE_VERSION and store the new entries in the fixture.
describe.each([
  ["ziwei", computeZiWeiChart],
  ["bazi", computeBaZiChart],
  ["natal", computeNatalChart],
])("the %s entry of the version 1 fixture", (type, computeChart) => {
  test("equals the engine's current result", async () => {
    const profile = profileFixture.data;
    const record = chartCacheFixtures.find(({ data }) => data.type === type);
    await AsyncStorage.setItem(`chartCache:${record.data.id}`, JSON.stringify(record));
    await cacheChart(KEY, CHART);

    const cachedChart = readCachedChart({ profileId: profile.id, type, inputHash: computeInputHash(profile) });

    expect(roundNumbers(cachedChart)).toEqual(roundNumbers(computeChart(profile)));
  });
});

describe("removeCachedCharts", () => {
  test("removes the storage keys of one profile without loading the cache", async () => {
    await cacheChart(KEY, CHART);
    await cacheChart({ ...KEY, profileId: "minh-anh" }, CHART);
    await AsyncStorage.setItem("chartCache:minh:natal", "unreadable");
    resetStores();

    await removeCachedCharts("minh");

    expect(await AsyncStorage.getAllKeys()).toEqual(["chartCache:minh-anh:ziwei"]);
  });

  test("removes the loaded entries", async () => {
    await cacheChart(KEY, CHART);

    await removeCachedCharts("minh");

    expect(readCachedChart(KEY)).toBeNull();
  });
});
