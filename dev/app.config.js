const { name, slug, scheme, version, orientation, userInterfaceStyle } = require("../app.json").expo;

// Config plugins are omitted: they apply only to native builds, and their paths are relative to the repository root.
module.exports = { name, slug, scheme, version, orientation, userInterfaceStyle, platforms: ["ios", "android"] };
