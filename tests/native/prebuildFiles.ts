import { readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig, IOSConfig, XML } from "expo/config-plugins";

/** The temporary project root that holds the generated android/ and ios/ directories. */
const PREBUILD_DIRECTORY = process.env.PREBUILD_DIRECTORY;

/** `filePath` is absolute or relative to the temporary project root. */
export function readPrebuildFile(filePath: string) {
  return readFileSync(path.resolve(PREBUILD_DIRECTORY, filePath), "utf8");
}

export function readAndroidManifest() {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(PREBUILD_DIRECTORY, "android/app/src/main/AndroidManifest.xml"),
  );
}

/** Parses the resource that a manifest attribute refers to, such as `@xml/data_extraction_rules`. */
export function readAndroidXmlResource(reference: string) {
  return XML.parseXMLAsync(readPrebuildFile(`android/app/src/main/res/${reference.slice(1)}.xml`));
}

export function readIosEntitlements() {
  return readPrebuildFile(IOSConfig.Entitlements.getEntitlementsPath(PREBUILD_DIRECTORY));
}

/** `filePath` is relative to the app target's source directory. */
export function readIosAppFile(filePath: string) {
  return readPrebuildFile(path.join(IOSConfig.Paths.getSourceRoot(PREBUILD_DIRECTORY), filePath));
}
