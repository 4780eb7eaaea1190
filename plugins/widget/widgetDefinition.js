const { readFileSync } = require("node:fs");
const path = require("node:path");

/** Must equal `WIDGET_NAME` in widgets/widgetProps.ts. */
const WIDGET_NAME = "LunarDateWidget";

function readGalleryText(language) {
  return {
    name: require(`../../locales/${language}/common.json`).appName,
    description: require(`../../locales/${language}/widget.json`).description,
  };
}

/** The text of the system's widget gallery, which follows the phone's language. The keys are app.json's `locales`. */
const GALLERY_TEXTS = { vi: readGalleryText("vi"), en: readGalleryText("en"), "zh-Hans": readGalleryText("zh") };

function readNativeSource(fileName) {
  return readFileSync(path.join(__dirname, fileName), "utf8");
}

module.exports = { GALLERY_TEXTS, readNativeSource, WIDGET_NAME };
