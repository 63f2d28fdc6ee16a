const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod, withSettingsGradle } = require('expo/config-plugins');

const INCLUDE_STATEMENT = "include ':wear'";

const withWearSources = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await cp(join(projectRoot, 'targets/wear'), join(platformProjectRoot, 'wear'), { recursive: true });
      return mod;
    },
  ]);

/** Adds targets/wear to the Android project as the Gradle module `wear`. */
module.exports = (config) =>
  withSettingsGradle(withWearSources(config), (mod) => {
    if (!mod.modResults.contents.includes(INCLUDE_STATEMENT)) {
      mod.modResults.contents += `\n${INCLUDE_STATEMENT}\n`;
    }
    return mod;
  });
