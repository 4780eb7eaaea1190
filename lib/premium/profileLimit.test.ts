import { canWriteProfile } from "./profileLimit";

const PROFILES = [{ id: "first" }, { id: "second" }, { id: "third" }];

test.each([
  [0, true],
  [1, true],
  [2, false],
  [3, false],
])("with %d profiles, adding one on the free tier is allowed: %s", (profileCount, expected) => {
  expect(canWriteProfile(PROFILES.slice(0, profileCount), false)).toBe(expected);
});

test.each([
  ["first", true],
  ["second", true],
  ["third", false],
])("editing the %s of three profiles on the free tier is allowed: %s", (profileId, expected) => {
  expect(canWriteProfile(PROFILES, false, profileId)).toBe(expected);
});

test.each(["third", "new"])("Premium allows writing the %s profile", (profileId) => {
  expect(canWriteProfile(PROFILES, true, profileId)).toBe(true);
});
