/** Adds the widget extension through expo-widgets, and gives it our timeline provider and localized gallery text. */
const { readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { withFinalizedMod, withInfoPlist, withPlugins } = require("expo/config-plugins");

const { GALLERY_TEXTS, readNativeSource, WIDGET_NAME } = require("./widget/widgetDefinition");

function formatGalleryTextCall(field) {
  const pairs = Object.entries(GALLERY_TEXTS).map(([locale, text]) => `"${locale}": ${JSON.stringify(text[field])}`);
  return `selectGalleryText([${pairs.join(", ")}])`;
}

/** Code that expo-widgets generates, and its replacement. */
const SOURCE_EDITS = [
  ["WidgetsTimelineProvider(name: name)", "LunarDateProvider(name: name)"],
  ["WidgetsEntryView(entry: entry)", "WidgetsEntryView(entry: entry.source)"],
  [JSON.stringify(GALLERY_TEXTS.en.name), formatGalleryTextCall("name")],
  [JSON.stringify(GALLERY_TEXTS.en.description), formatGalleryTextCall("description")],
];

function applySourceEdit(source, [generatedCode, replacement]) {
  if (!source.includes(generatedCode)) {
    throw new Error(`${WIDGET_NAME}.swift from expo-widgets must contain ${generatedCode}; received:\n${source}`);
  }
  return source.replace(generatedCode, () => replacement);
}

function withWidgetSource(config) {
  return withFinalizedMod(config, [
    "ios",
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, "ExpoWidgetsTarget", `${WIDGET_NAME}.swift`);
      const editedSource = SOURCE_EDITS.reduce(applySourceEdit, await readFile(filePath, "utf8"));
      // Appending to a file that is already in the target needs no edit of the Xcode project.
      const addedSources = ["LunarDateProvider.swift", "GalleryText.swift"].map(readNativeSource);
      await writeFile(filePath, [editedSource, ...addedSources].join("\n\n"));
      return modConfig;
    },
  ]);
}

/** expo-widgets declares support for Live Activities, which the app does not use. */
function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.NSSupportsLiveActivities = false;
    return modConfig;
  });
}

module.exports = function withIosWidget(config) {
  const libraryOptions = {
    bundleIdentifier: `${config.ios.bundleIdentifier}.widget`,
    groupIdentifier: `group.${config.ios.bundleIdentifier}`,
    widgets: [
      {
        name: WIDGET_NAME,
        displayName: GALLERY_TEXTS.en.name,
        description: GALLERY_TEXTS.en.description,
        ios: { supportedFamilies: ["systemSmall"] },
      },
    ],
  };
  // Mods run in reverse order, so ours see the library's edits.
  return withPlugins(config, [withWidgetSource, withoutLiveActivities, ["expo-widgets", libraryOptions]]);
};
