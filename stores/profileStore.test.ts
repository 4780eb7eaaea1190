import AsyncStorage from "@react-native-async-storage/async-storage";

import { ProfileLimitError } from "@/lib/premium/profileLimit";
import yearlyRecord from "@/tests/fixtures/storage/entitlement.v1.json";
import { buildProfile } from "@/tests/support/profiles";

import { useEntitlementStore } from "./entitlementStore";
import { deleteProfile, saveProfile, useProfileStore } from "./profileStore";

const CHART_CACHE_KEY = "chartCache:id-An:bazi";

function serializeProfile(overrides, version = 1) {
  return JSON.stringify({ version, data: buildProfile(overrides) });
}

// Each test starts before the first load, with two profiles and one cached chart in the storage.
beforeEach(async () => {
  await AsyncStorage.clear();
  for (const store of [useProfileStore, useEntitlementStore]) store.setState(store.getInitialState());
  for (const name of ["An", "Bình"]) await AsyncStorage.setItem(`profile:id-${name}`, serializeProfile({ name }));
  await AsyncStorage.setItem(CHART_CACHE_KEY, "{}");
});

test.each([
  ["corrupt JSON", '{"version":1,"data":{"id"'],
  ["a wrong shape", JSON.stringify({ version: 1, data: ["Lan"] })],
  ["a newer version", serializeProfile({}, 2)],
  ["an unsupported birthDate", serializeProfile({ birthDate: "1899-12-31" })],
  ["an unknown zoneId", serializeProfile({ zoneId: "Asia/Unknown" })],
])("load counts a record with %s as unreadable and loads the others", async (_, json) => {
  await AsyncStorage.setItem("profile:unreadable", json);
  await useProfileStore.getState().load();
  expect(useProfileStore.getState()).toMatchObject({ unreadableCount: 1, items: [{ name: "An" }, { name: "Bình" }] });
});

describe("saveProfile", () => {
  test("leaves an unreadable record unchanged", async () => {
    await AsyncStorage.setItem("profile:unreadable", "{");
    await saveProfile(buildProfile({ name: "An" }));
    expect(await AsyncStorage.getItem("profile:unreadable")).toBe("{");
  });

  test("removes cached charts when birthTime changes", async () => {
    await saveProfile(buildProfile({ name: "An", birthTime: "18:30" }));
    expect(await AsyncStorage.getAllKeys()).not.toContain(CHART_CACHE_KEY);
  });

  test("keeps cached charts when only the name changes", async () => {
    await saveProfile(buildProfile({ id: "id-An", name: "Anh" }));
    expect(await AsyncStorage.getAllKeys()).toContain(CHART_CACHE_KEY);
  });

  test("rejects a third profile on the free tier and stores nothing", async () => {
    await expect(saveProfile(buildProfile({ name: "Chi" }))).rejects.toThrow(ProfileLimitError);
    expect(await AsyncStorage.getItem("profile:id-Chi")).toBeNull();
  });

  test("saves a third profile with Premium", async () => {
    await AsyncStorage.setItem("entitlement", JSON.stringify(yearlyRecord));
    await saveProfile(buildProfile({ name: "Chi", updatedAt: "2027-06-01T00:00:00.000Z" }));
    expect(useProfileStore.getState().items).toHaveLength(3);
  });

  test("rejects a third profile after the grace period", async () => {
    await AsyncStorage.setItem("entitlement", JSON.stringify(yearlyRecord));
    const profile = buildProfile({ name: "Chi", updatedAt: "2028-01-11T00:00:00.000Z" });
    await expect(saveProfile(profile)).rejects.toThrow(ProfileLimitError);
  });
});

test("deleteProfile removes only that profile and its cached charts", async () => {
  await deleteProfile("id-An");
  expect(await AsyncStorage.getAllKeys()).toEqual(["profile:id-Bình"]);
});
