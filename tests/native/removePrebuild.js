const { rmSync } = require("node:fs");

module.exports = function removePrebuild() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
};
