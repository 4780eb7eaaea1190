import { AndroidConfig } from "expo/config-plugins";

import { createWidgetProps, WIDGET_NAME } from "@/widgets/widgetProps";

import {
  readAndroidManifest,
  readAndroidXmlResource,
  readIosAppFile,
  readIosEntitlements,
  readPrebuildFile,
} from "./prebuildFiles";

const URL_SCHEME = createWidgetProps({}).url.split(":")[0];

describe("the iOS widget", () => {
  const APP_GROUP_ELEMENT = "<string>group.com.tinhlich.app</string>";

  function readExtensionFile(fileName) {
    return readPrebuildFile(`ios/ExpoWidgetsTarget/${fileName}`);
  }

  test.each([
    ["has an extension target", 'productType = "com.apple.product-type.app-extension"'],
    ["is embedded in the app", "ExpoWidgetsTarget.appex in Embed Foundation Extensions"],
    ["compiles the file that has the name used by the app", `${WIDGET_NAME}.swift in Sources`],
    ["has a bundle identifier under the app's", 'PRODUCT_BUNDLE_IDENTIFIER = "com.tinhlich.app.widget"'],
  ])("%s", (_, expectedText) => {
    expect(readPrebuildFile("ios/TinhLich.xcodeproj/project.pbxproj")).toContain(expectedText);
  });

  test("shares an app group with the app", () => {
    expect(readIosEntitlements()).toContain(APP_GROUP_ELEMENT);
    expect(readExtensionFile("ExpoWidgetsTarget.entitlements")).toContain(APP_GROUP_ELEMENT);
  });

  test("has no push entitlement", () => {
    expect(readExtensionFile("ExpoWidgetsTarget.entitlements")).not.toContain("aps-environment");
  });

  test("uses and defines our timeline provider", () => {
    expect(readExtensionFile(`${WIDGET_NAME}.swift`)).toMatch(
      /provider: LunarDateProvider\(name: name\).*WidgetsEntryView\(entry: entry\.source\).*struct LunarDateProvider/s,
    );
  });

  test("has a gallery name in each language", () => {
    expect(readExtensionFile(`${WIDGET_NAME}.swift`)).toContain(
      '.configurationDisplayName(selectGalleryText(["vi": "Tinh Lịch", "en": "Tinh Lich", "zh-Hans": "星历"]))',
    );
  });

  test("links with a scheme that the app registers", () => {
    expect(readIosAppFile("Info.plist")).toContain(`<string>${URL_SCHEME}</string>`);
  });

  test("declares no Live Activities", () => {
    expect(readIosAppFile("Info.plist")).toMatch(/<key>NSSupportsLiveActivities<\/key>\s*<false\/>/);
  });
});

describe("the Android widget", () => {
  const CLASS_PATH = `android/app/src/main/java/com/tinhlich/app/widget/${WIDGET_NAME}`;

  async function readReceiver() {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
    return application.receiver.find((element) => element.$["android:name"] === `.widget.${WIDGET_NAME}`);
  }

  test.each([
    "android.appwidget.action.APPWIDGET_UPDATE",
    "android.intent.action.TIME_SET",
    "android.intent.action.TIMEZONE_CHANGED",
    "android.intent.action.BOOT_COMPLETED",
    "android.intent.action.MY_PACKAGE_REPLACED",
  ])("receives %s", async (action) => {
    const [intentFilter] = (await readReceiver())["intent-filter"];

    expect(intentFilter.action).toContainEqual({ $: { "android:name": action } });
  });

  test.each([
    ["also updates every 30 minutes", "android:updatePeriodMillis", "1800000"],
    ["has a preview image for the picker", "android:previewImage", "@drawable/lunardatewidget_preview"],
  ])("%s", async (_, attributeName, expectedValue) => {
    const [metaData] = (await readReceiver())["meta-data"];
    const resource = await readAndroidXmlResource(metaData.$["android:resource"]);

    expect(resource["appwidget-provider"].$[attributeName]).toBe(expectedValue);
  });

  test("has our Kotlin receiver in the package that the manifest names", () => {
    expect(readPrebuildFile(`${CLASS_PATH}.kt`)).toMatch(
      new RegExp(`^package com\\.tinhlich\\.app\\.widget\\n.*class ${WIDGET_NAME} : RNWidgetProvider`, "s"),
    );
  });

  test("has no Java class of the same name", () => {
    expect(() => readPrebuildFile(`${CLASS_PATH}.java`)).toThrow("ENOENT");
  });

  test("has a translated gallery description", () => {
    expect(readPrebuildFile("android/app/src/main/res/values-b+vi/strings.xml")).toMatch(
      /name="widget_lunardatewidget_description">"Ngày âm/,
    );
  });

  test("links with a scheme that the app registers", async () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(await readAndroidManifest())).toContain(URL_SCHEME);
  });
});
