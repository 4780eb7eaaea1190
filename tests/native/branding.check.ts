import { AndroidConfig } from "expo/config-plugins";

import { COLORS } from "@/constants/colors";

import { readAndroidManifest, readIosAppFile, readPrebuildFile } from "./prebuildFiles";

// Prebuild drops non-ASCII letters from project names, so app.json's `name` is ASCII and `locales` has the display names.
describe("the project name", () => {
  test("is TinhLich in Xcode", () => {
    expect(readPrebuildFile("ios/TinhLich.xcodeproj/project.pbxproj")).toContain('PRODUCT_NAME = "TinhLich"');
  });

  test("is Tinh Lich in Gradle", () => {
    expect(readPrebuildFile("android/settings.gradle")).toContain("rootProject.name = 'Tinh Lich'");
  });
});

describe.each([
  ["vi", "b+vi", "Tinh Lịch"],
  ["en", "b+en", "Tinh Lich"],
  ["zh-Hans", "b+zh+Hans", "星历"],
])("the display name in %s", (iosLocale, androidQualifier, expectedName) => {
  test(`is ${expectedName} on iOS`, () => {
    expect(readIosAppFile(`Supporting/${iosLocale}.lproj/InfoPlist.strings`)).toContain(
      `CFBundleDisplayName = "${expectedName}";`,
    );
  });

  test(`is ${expectedName} on Android`, () => {
    expect(readPrebuildFile(`android/app/src/main/res/values-${androidQualifier}/strings.xml`)).toContain(
      `<string name="app_name">"${expectedName}"</string>`,
    );
  });
});

describe("an Android notification", () => {
  test("has its own small icon", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());

    expect(application["meta-data"]).toContainEqual({
      $: {
        "android:name": "expo.modules.notifications.default_notification_icon",
        "android:resource": "@drawable/notification_icon",
      },
    });
  });

  test("is tinted with the gold token", () => {
    expect(readPrebuildFile("android/app/src/main/res/values/colors.xml")).toContain(
      `<color name="notification_icon_color">${COLORS.gold}</color>`,
    );
  });
});
