/** Adds the widget through react-native-android-widget, and gives it our receiver and a localized description. */
const { rm, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withFinalizedMod,
  withPlugins,
  withStringsXml,
} = require("expo/config-plugins");

const { GALLERY_TEXTS, readNativeSource, WIDGET_NAME } = require("./widget/widgetDefinition");

const WIDGET_OPTIONS = {
  name: WIDGET_NAME,
  label: "@string/app_name",
  description: GALLERY_TEXTS.en.description,
  previewImage: "./assets/images/widget-preview.png",
  minWidth: "110dp",
  minHeight: "110dp",
  targetCellWidth: 2,
  targetCellHeight: 2,
  resizeMode: "horizontal|vertical",
  // Android's shortest period. It corrects the widget when the midnight alarm is lost.
  updatePeriodMillis: 1_800_000,
};

/** The names that the library generates. */
const RECEIVER_NAME = `.widget.${WIDGET_NAME}`;
const DESCRIPTION_RESOURCE_NAME = `widget_${WIDGET_NAME.toLowerCase()}_description`;

/** The system broadcasts that LunarDateWidget.kt handles. */
const SYSTEM_ACTIONS = [
  "android.intent.action.TIME_SET",
  "android.intent.action.TIMEZONE_CHANGED",
  "android.intent.action.BOOT_COMPLETED",
  "android.intent.action.MY_PACKAGE_REPLACED",
];

function withSystemActions(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const receiver = application.receiver?.find((element) => element.$["android:name"] === RECEIVER_NAME);
    if (!receiver) throw new Error(`AndroidManifest.xml must contain the receiver ${RECEIVER_NAME}`);

    const [intentFilter] = receiver["intent-filter"];
    const actions = new Set([...intentFilter.action.map((element) => element.$["android:name"]), ...SYSTEM_ACTIONS]);
    intentFilter.action = [...actions].map((action) => ({ $: { "android:name": action } }));
    return modConfig;
  });
}

/** Replaces the library's empty Java class with our Kotlin class of the same name. */
function withReceiverSource(config) {
  return withFinalizedMod(config, [
    "android",
    async (modConfig) => {
      const packageName = `${modConfig.android.package}.widget`;
      const sourceRoot = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/java");
      const classPath = path.join(sourceRoot, ...packageName.split("."), WIDGET_NAME);
      await rm(`${classPath}.java`);
      await writeFile(`${classPath}.kt`, `package ${packageName}\n\n${readNativeSource(`${WIDGET_NAME}.kt`)}`);
      return modConfig;
    },
  ]);
}

function withLocalizedDescription(config) {
  for (const [locale, { description }] of Object.entries(GALLERY_TEXTS)) {
    config.locales[locale].android[DESCRIPTION_RESOURCE_NAME] = description;
  }
  return withStringsXml(config, (modConfig) => {
    const resource = modConfig.modResults.resources.string.find(({ $ }) => $.name === DESCRIPTION_RESOURCE_NAME);
    delete resource.$.translatable;
    return modConfig;
  });
}

module.exports = function withAndroidWidget(config) {
  // Mods run in reverse order, so ours see the library's edits.
  return withPlugins(config, [
    withSystemActions,
    withReceiverSource,
    withLocalizedDescription,
    [AndroidConfig.Permissions.withPermissions, ["android.permission.RECEIVE_BOOT_COMPLETED"]],
    ["react-native-android-widget", { widgets: [WIDGET_OPTIONS] }],
  ]);
};
