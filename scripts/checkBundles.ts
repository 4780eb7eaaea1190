// Checks the exported phone bundles in dist/: no development module, and sizes within their budgets.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const MAX_BYTECODE_MEGABYTES = 8;
const MAX_ASSET_MEGABYTES = 6;
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|tests|scripts|benchmarks|node_modules\/react-native-web)\//;

function readExportedJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(`dist/${filePath}`, "utf8"));
}

function checkSize(label: string, filePaths: string[], maxMegabytes: number): void {
  const megabytes = [...new Set(filePaths)].reduce((sum, filePath) => sum + statSync(`dist/${filePath}`).size, 0) / 1e6;
  console.log(`${label}: ${megabytes.toFixed(2)} MB`);
  assert(megabytes <= maxMegabytes, `${label} must be at most ${maxMegabytes} MB; received ${megabytes} MB`);
}

function checkModules(platform: string, bundlePath: string): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert(sources.includes("/index.tsx"), `${platform} source paths must be relative to the repository root`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  assert.deepEqual(developmentModules, [], `${platform} bundle contains ${developmentModules.join(", ")}`);
  console.log(`${platform} modules: ${sources.length}, none from dev/`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>("metadata.json");
for (const platform of ["ios", "android"]) {
  const { bundle, assets } = fileMetadata[platform];
  const assetPaths = assets.map((asset) => asset.path);
  checkModules(platform, bundle);
  checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MEGABYTES);
  checkSize(`${platform} assets`, assetPaths, MAX_ASSET_MEGABYTES);
}
