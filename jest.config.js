// A zone with DST, far from Vietnam, exposes any result that depends on the zone of the process.
process.env.TZ = "America/Los_Angeles";

const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/$1",
  "^@react-native-async-storage/async-storage$": "@react-native-async-storage/async-storage/jest/async-storage-mock",
};

/** Screen tests (`*.test.tsx`) render the real routes under one platform's preset. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    moduleNameMapper,
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupScreenTests.ts"],
  };
}

module.exports = {
  // The first render in a worker transforms every route.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: "100%",
  // A worker with a heap above 1 GB takes longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: "500MB",
  projects: [
    { displayName: "unit", testEnvironment: "node", testMatch: ["**/*.test.ts"], moduleNameMapper },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
