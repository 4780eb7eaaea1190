/**
 * Keeps profiles on the device: no Android backup or device transfer, no unused permission and no push entitlement.
 * async-storage already excludes its files from iOS backups.
 *
 * List this plugin before the libraries' plugins in app.json. Mods run in reverse order, so it then sees their edits.
 */
const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} = require("expo/config-plugins");

const EXTRACTION_RULES_NAME = "data_extraction_rules";

const STORAGE_DOMAINS = [
  "root",
  "file",
  "database",
  "sharedpref",
  "external",
  "device_root",
  "device_file",
  "device_database",
  "device_sharedpref",
];

/** Requested by Expo's template. INTERNET stays: without it, Android reports the network as blocked. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

/** async-storage defaults to 6 MB on Android, and saved readings are never evicted. */
const STORAGE_LIMIT_MB = 64;

function buildExtractionRulesXml() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");
  return `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${EXTRACTION_RULES_NAME}.xml`), buildExtractionRulesXml());
      return modConfig;
    },
  ]);
}

function withBackupDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
    attributes["android:allowBackup"] = "false";
    // From Android 12, allowBackup no longer covers device-to-device transfer.
    attributes["android:dataExtractionRules"] = `@xml/${EXTRACTION_RULES_NAME}`;
    return modConfig;
  });
}

function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(STORAGE_LIMIT_MB),
    );
    return modConfig;
  });
}

/** expo-notifications and expo-widgets add this entitlement, but reminders are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = function withPrivacyDefaults(config) {
  return withPlugins(config, [
    withExtractionRulesFile,
    withBackupDisabled,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    withStorageLimit,
    withoutPushEntitlement,
  ]);
};
