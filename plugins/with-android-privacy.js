const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const SOURCE_SETS_DIRECTORY = path.join(__dirname, 'android-source-sets');

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withSourceSets = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const destination = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      await fs.cp(SOURCE_SETS_DIRECTORY, destination, { recursive: true });
      return modConfig;
    },
  ]);

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withDataExtractionRules = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/**
 * Removes INTERNET from release builds, and excludes the app's data from backup and transfer.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withDataExtractionRules(withSourceSets(config));
