/** Checks the native projects that `expo prebuild` generates. Run with `npx jest -c tests/native/jest.config.js`. */
module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/tests/native"],
  testEnvironment: "node",
  testMatch: ["**/*.check.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  globalSetup: "<rootDir>/tests/native/createPrebuild.js",
  globalTeardown: "<rootDir>/tests/native/removePrebuild.js",
};
