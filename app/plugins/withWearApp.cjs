const { cpSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  withDangerousMod,
  withGradleProperties,
  withPlugins,
  withProjectBuildGradle,
  withSettingsGradle,
} = require('expo/config-plugins');

/** Google Play wants the watch's version code to differ from every one that the phone has had. */
const WEAR_VERSION_BASE = 1_000_000;

const ANCHOR = "classpath('com.facebook.react:react-native-gradle-plugin')";
const INCLUDE = "include ':wear'";

/** The Compose compiler must be the same version as the Kotlin that React Native builds with. */
function composeCompiler() {
  const catalogue = join(require.resolve('react-native/package.json'), '../gradle/libs.versions.toml');
  const [, kotlin] = /^kotlin = "(.+)"/m.exec(readFileSync(catalogue, 'utf8'));
  return `classpath('org.jetbrains.kotlin:compose-compiler-gradle-plugin:${kotlin}')`;
}

const withSources = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      const wear = join(platformProjectRoot, 'wear');
      cpSync(join(projectRoot, 'targets/wear'), wear, { recursive: true });
      const mark = join(projectRoot, mod.android.adaptiveIcon.foregroundImage);
      cpSync(mark, join(wear, 'src/main/res/drawable-xxxhdpi/mark.png'));
      return mod;
    },
  ]);

const withInclude = (config) =>
  withSettingsGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(INCLUDE)) mod.modResults.contents += `\n${INCLUDE}\n`;
    return mod;
  });

const withCompose = (config) =>
  withProjectBuildGradle(config, (mod) => {
    const [{ contents }, compiler] = [mod.modResults, composeCompiler()];
    if (!contents.includes(ANCHOR)) throw new Error(`withWearApp found no ${ANCHOR} in android/build.gradle.`);
    if (!contents.includes(compiler)) mod.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${compiler}`);
    return mod;
  });

const withIdentity = (config) =>
  withGradleProperties(config, (mod) => {
    const identity = {
      'wear.applicationId': mod.android.package,
      'wear.versionCode': String(WEAR_VERSION_BASE + mod.android.versionCode),
      'wear.versionName': mod.version,
    };
    const added = Object.entries(identity).map(([key, value]) => ({ type: 'property', key, value }));
    return { ...mod, modResults: [...mod.modResults.filter(({ key }) => !(key in identity)), ...added] };
  });

/** Adds targets/wear to the Android project as a second application. */
module.exports = (config) => withPlugins(config, [withSources, withInclude, withCompose, withIdentity]);
