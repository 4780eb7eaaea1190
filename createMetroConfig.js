const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The production entry and the two dev entries are separate Expo projects that share this repository's sources. */
module.exports = function createMetroConfig(projectRoot) {
  const config = { ...getDefaultConfig(projectRoot), watchFolders: [__dirname] };
  // NativeWind's default rem is 14 on a phone; the design's spacing scale assumes 16.
  return withNativeWind(config, { input: "./global.css", inlineRem: 16 });
};
