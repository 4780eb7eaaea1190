import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildProfile } from "./profiles";

/** Writes a version 1 record, as an earlier launch would have. */
export async function seedRecord(key, data) {
  await AsyncStorage.setItem(key, JSON.stringify({ version: 1, data }));
}

/** Stores `buildProfile(overrides)`. */
export async function seedProfile(overrides) {
  const profile = buildProfile(overrides);
  await seedRecord(`profile:${profile.id}`, profile);
}

/** Stores one profile for each name. They sort by name, and their ids are `id-<name>`. */
export async function seedNamedProfiles(...names) {
  for (const name of names) await seedProfile({ name });
}

/** Returns the `data` of each record whose key starts with `keyPrefix`. */
export async function readStoredRecords(keyPrefix) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await AsyncStorage.multiGet(keys)).map(([, json]) => JSON.parse(json).data);
}
