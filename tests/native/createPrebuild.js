const { execFileSync } = require("node:child_process");
const { cpSync, mkdtempSync, readdirSync, symlinkSync } = require("node:fs");
const { tmpdir } = require("node:os");
const path = require("node:path");

const UNCOPIED_ENTRIES = [".expo", ".git", "android", "dist", "ios", "node_modules"];

/** Runs `expo prebuild` in a temporary copy of the repository, because it rewrites package.json. */
module.exports = function createPrebuild(_globalConfig, { rootDir }) {
  const prebuildDirectory = mkdtempSync(path.join(tmpdir(), "tinh-lich-prebuild-"));
  for (const entry of readdirSync(rootDir).filter((name) => !UNCOPIED_ENTRIES.includes(name))) {
    cpSync(path.join(rootDir, entry), path.join(prebuildDirectory, entry), { recursive: true });
  }
  symlinkSync(path.join(rootDir, "node_modules"), path.join(prebuildDirectory, "node_modules"), "junction");

  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: prebuildDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  process.env.PREBUILD_DIRECTORY = prebuildDirectory;
};
