const { cp, rm } = require('node:fs/promises');
const { join } = require('node:path');
const { withAppBuildGradle, withDangerousMod } = require('expo/config-plugins');

const TEMPLATE_KEY = /\n {4}signingConfigs \{\n {8}debug \{[^}]*\}\n {4}\}/;
const RELEASE_WITH_DEBUG_KEY = /\n *\/\/ Caution![^]*?signingConfig signingConfigs\.debug/;

/** The template signs every build with one well-known key. Debug builds get the machine's own. */
function signWithOwnKeys(gradle) {
  if (!TEMPLATE_KEY.test(gradle) || !RELEASE_WITH_DEBUG_KEY.test(gradle)) {
    throw new Error("Expo's build.gradle template has changed; update withAndroidRelease.cjs.");
  }
  const unsigned = gradle.replace(TEMPLATE_KEY, '').replace(RELEASE_WITH_DEBUG_KEY, '');
  return `${unsigned}\napply from: "../../native/release.gradle"\n`;
}

module.exports = function withAndroidRelease(config) {
  const signed = withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = signWithOwnKeys(mod.modResults.contents);
    return mod;
  });
  return withDangerousMod(signed, [
    'android',
    async (mod) => {
      const app = join(mod.modRequest.platformProjectRoot, 'app');
      await rm(join(app, 'debug.keystore'), { force: true });
      const icon = 'notification_icon.xml';
      await cp(join(__dirname, icon), join(app, 'src/main/res/drawable', icon));
      return mod;
    },
  ]);
};
