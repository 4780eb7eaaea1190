import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

const LOCAL_MODULES = [
  { packageName: "device-zone", moduleName: "DeviceZone", functionNames: ["getUtcOffsetMinutes"] },
  {
    packageName: "store-billing",
    moduleName: "StoreBilling",
    functionNames: ["getProducts", "purchase", "getPurchases", "syncPurchases"],
  },
];

/** Each returns the source file of the class that autolinking registers for a package. */
const CLASS_PATH_RESOLVERS = {
  apple: ({ pods, modules }) => `${pods[0].podspecDir}/${modules[0].class}.swift`,
  android: ({ projects: [{ sourceDir, modules }] }) =>
    `${sourceDir}/src/main/java/${modules[0].classifier.replaceAll(".", "/")}.kt`,
};

describe.each(["apple", "android"])("%s autolinking", (platform) => {
  let linkedPackages;

  beforeAll(() => {
    const cliArguments = [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"];
    linkedPackages = JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: "utf8" })).modules;
  });

  function readLinkedClass(packageName) {
    const linkedPackage = linkedPackages.find((candidate) => candidate.packageName === packageName);
    return readFileSync(CLASS_PATH_RESOLVERS[platform](linkedPackage), "utf8");
  }

  // On Android, its WorkManager dependency duplicates classes of react-native-android-widget's.
  test("links expo-widgets only on Apple platforms", () => {
    const isLinked = linkedPackages.some(({ packageName }) => packageName === "expo-widgets");

    expect(isLinked).toBe(platform === "apple");
  });

  test.each(LOCAL_MODULES)("registers $packageName as $moduleName", ({ packageName, moduleName }) => {
    expect(readLinkedClass(packageName)).toContain(`Name("${moduleName}")`);
  });

  test.each(LOCAL_MODULES)(
    "$packageName defines the functions that the app calls",
    ({ packageName, functionNames }) => {
      expect(readLinkedClass(packageName).match(/(?<=Function(?:<Unit>)?\(")\w+/g)).toEqual(functionNames);
    },
  );
});
