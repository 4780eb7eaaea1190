import AsyncStorage from "@react-native-async-storage/async-storage";

import { ProfileLimitError } from "@/lib/premium/profileLimit";
import yearlyRecord from "@/tests/fixtures/storage/entitlement.v1.json";
import { buildProfile } from "@/tests/support/profiles";

import { useEntitlementStore } from "./entitlementStore";
import { saveProfile, useProfileStore } from "./profileStore";

describe("saveProfile with two stored profiles that have not been loaded", () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    for (const store of [useProfileStore, useEntitlementStore]) store.setState(store.getInitialState());
    for (const name of ["An", "Bình"]) {
      await AsyncStorage.setItem(`profile:id-${name}`, JSON.stringify({ version: 1, data: buildProfile({ name }) }));
    }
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
