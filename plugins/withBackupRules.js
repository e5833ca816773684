const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// AsyncStorage is a database. Shared preferences, which hold secure-store's values, are left out.
const RULE = '<include domain="database" path="." />';
const RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${RULE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${RULE}</cloud-backup><device-transfer>${RULE}</device-transfer></data-extraction-rules>`,
  },
];

/** Includes AsyncStorage in Android's backup, which expo-secure-store's own rules do not. */
module.exports = function withBackupRules(config) {
  const configWithAttributes = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
    return mod;
  });
  return withDangerousMod(configWithAttributes, [
    'android',
    async (mod) => {
      const outputDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(outputDirectory, { recursive: true });
      for (const { name, xml } of RESOURCES) {
        const text = `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`;
        await writeFile(path.join(outputDirectory, `${name}.xml`), text);
      }
      return mod;
    },
  ]);
};
