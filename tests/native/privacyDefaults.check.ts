import { AndroidConfig } from "expo/config-plugins";

import {
  readAndroidManifest,
  readAndroidXmlResource,
  readIosAppFile,
  readIosEntitlements,
  readPrebuildFile,
} from "./prebuildFiles";

async function readApplicationAttribute(name) {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest()).$[name];
}

describe("the Android project", () => {
  test("disables Auto Backup", async () => {
    expect(await readApplicationAttribute("android:allowBackup")).toBe("false");
  });

  test.each(["cloud-backup", "device-transfer"])("excludes the app's storage from %s", async (section) => {
    const rules = await readAndroidXmlResource(await readApplicationAttribute("android:dataExtractionRules"));
    const excludedDomains = rules["data-extraction-rules"][section][0].exclude.map((element) => element.$.domain);

    expect(excludedDomains).toEqual(expect.arrayContaining(["root", "file", "database", "sharedpref", "external"]));
  });

  test("requests only the INTERNET, RECEIVE_BOOT_COMPLETED and VIBRATE permissions", async () => {
    const { manifest } = await readAndroidManifest();
    const requestedPermissions = manifest["uses-permission"]
      .filter((element) => element.$["tools:node"] !== "remove")
      .map((element) => element.$["android:name"]);

    expect(requestedPermissions).toEqual([
      "android.permission.INTERNET",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.VIBRATE",
    ]);
  });

  test.each(["READ_EXTERNAL_STORAGE", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"])(
    "removes %s from the merged manifest",
    async (permission) => {
      const { manifest } = await readAndroidManifest();

      expect(manifest["uses-permission"]).toContainEqual({
        $: expect.objectContaining({ "android:name": `android.permission.${permission}`, "tools:node": "remove" }),
      });
    },
  );

  test("raises the async-storage limit to 64 MB", () => {
    expect(readPrebuildFile("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=64$/m);
  });

  test("disables over-the-air updates", async () => {
    const manifest = await readAndroidManifest();

    expect(AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, "expo.modules.updates.ENABLED")).toBe(
      "false",
    );
  });
});

describe("the iOS project", () => {
  test("has no push entitlement", () => {
    expect(readIosEntitlements()).not.toContain("aps-environment");
  });

  test("keeps async-storage's default exclusion from backups", () => {
    expect(readIosAppFile("Info.plist")).not.toContain("RCTAsyncStorageExcludeFromBackup");
  });

  test("disables over-the-air updates", () => {
    expect(readIosAppFile("Supporting/Expo.plist")).toMatch(/<key>EXUpdatesEnabled<\/key>\s*<false\/>/);
  });
});
