// Generates the Xcode and Gradle projects from a copy of the app's native inputs, and reads them. Nothing is built.
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import config from '../../app/app.config';
import { inRepo } from '../watch/cores';
import { app, askAutolinking, namesIn } from './autolinking';

let folder;

const read = (path) => readFileSync(join(folder, path), 'utf8');
const readPlist = (path) => parsePlist(read(path));
const promptsIn = (plist) => namesIn(Object.keys(plist).join(), /NS(\w+)UsageDescription/g);

beforeAll(async () => {
  mkdirSync(inRepo('.cache'), { recursive: true });
  folder = mkdtempSync(inRepo('.cache/prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(new URL(name, app), join(folder, name), { recursive: true });
  }
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APPLE_TEAM_ID: 'ABCDE12345' };
  const prebuild = [createRequire(app).resolve('expo/bin/cli'), 'prebuild', '--no-install'];
  await promisify(execFile)(process.execPath, prebuild, { cwd: folder, env });
}, 300_000);
afterAll(() => rmSync(folder, { recursive: true }));

describe('the Xcode project', () => {
  function targets() {
    const { rootObject } = XcodeProject.open(join(folder, 'ios/Parlark.xcodeproj/project.pbxproj'));
    return rootObject.props.targets.map(({ props }) => props);
  }

  test('has a watch app inside the phone’s, under its id, with its version and team', () => {
    const [phone, watch, ...others] = targets();
    const { CFBundleShortVersionString, CFBundleVersion } = readPlist('ios/Parlark/Info.plist');
    expect([watch.productType, others]).toEqual(['com.apple.product-type.application', []]);
    expect(phone.dependencies.map(({ props }) => props.target.props.name)).toEqual([watch.name]);
    expect(phone.buildPhases.map(({ props }) => props.name)).toContain('Embed Watch Content');
    for (const { props } of watch.buildConfigurationList.props.buildConfigurations) {
      expect(props.buildSettings).toMatchObject({
        SDKROOT: 'watchos',
        TARGETED_DEVICE_FAMILY: 4,
        DEVELOPMENT_TEAM: 'ABCDE12345',
        PRODUCT_BUNDLE_IDENTIFIER: 'golf.parlark.app.watchkitapp',
        INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'golf.parlark.app',
        INFOPLIST_FILE: '../targets/watch/Info.plist',
        CODE_SIGN_ENTITLEMENTS: '.targets/ParlarkWatch/generated.entitlements',
        MARKETING_VERSION: CFBundleShortVersionString,
        CURRENT_PROJECT_VERSION: Number(CFBundleVersion),
      });
    }
    expect(watch.fileSystemSynchronizedGroups.map(({ props }) => props.path)).toEqual(['watch']);
    expect(read('targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json')).toContain('watchos');
  });

  test('lets the watch run a workout and its GPS in the background, and nothing more', () => {
    const plist = readPlist('targets/watch/Info.plist');
    expect(plist).toMatchObject({ WKBackgroundModes: ['workout-processing'], UIBackgroundModes: ['location'] });
    expect(promptsIn(plist)).toEqual(['HealthShare', 'HealthUpdate', 'LocationWhenInUse']);
    const entitlements = readPlist('ios/.targets/ParlarkWatch/generated.entitlements');
    expect(entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  test('gives the phone only the permissions that it uses', () => {
    const plist = readPlist('ios/Parlark/Info.plist');
    expect(promptsIn(plist)).toEqual(['Camera', 'LocationWhenInUse', 'PhotoLibrary']);
    expect(plist).not.toHaveProperty('UIBackgroundModes');
    expect(readPlist('ios/Parlark/Parlark.entitlements')).toEqual({});
  });
});

describe('the Gradle project', () => {
  function permissionsIn(manifests) {
    const tags = manifests.match(/<uses-permission[^>]+>/g);
    const named = (some) => namesIn(some.join(), /android:name="(?:android\.permission\.)?([\w.]+)"/g);
    const removed = named(tags.filter((tag) => tag.includes('tools:node="remove"')));
    return [...new Set(named(tags))].filter((name) => !removed.includes(name));
  }

  test('has one Wear app, with the phone’s id and a version code of its own', () => {
    expect(namesIn(read('android/settings.gradle'), /^include '(.+)'/gm)).toEqual([':app', ':wear']);
    expect(read('android/build.gradle')).toMatch(/compose-compiler-gradle-plugin:\d+\.\d+\.\d+'/);
    const [phone, properties] = [read('android/app/build.gradle'), read('android/gradle.properties')];
    expect(phone).toContain("applicationId 'golf.parlark.app'");
    expect(phone).toContain(`versionCode ${config.android.versionCode}\n`);
    expect(namesIn(properties, /^wear\.(.+)/gm)).toEqual([
      'applicationId=golf.parlark.app',
      `versionCode=${1_000_000 + config.android.versionCode}`,
      `versionName=${config.version}`,
    ]);
    const used = namesIn(read('android/wear/build.gradle'), /property\('wear\.(\w+)'\)/g);
    expect(used).toEqual(namesIn(properties, /^wear\.(\w+)/gm));
  });

  test('declares a watch app with a location service, whose classes and icon exist', () => {
    const manifest = read('android/wear/src/main/AndroidManifest.xml');
    expect(manifest).toContain('<uses-feature android:name="android.hardware.type.watch"');
    expect(manifest).toContain('"com.google.android.wearable.standalone" android:value="false"');
    expect(manifest).toMatch(/"\.RoundService"[^>]+foregroundServiceType="location"/);
    expect(permissionsIn(manifest)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
    ]);
    const classes = namesIn(manifest, /android:name="\.(\w+)"/g);
    expect(classes).toContain('MainActivity');
    for (const name of classes) {
      expect(read(`android/wear/src/main/java/golf/parlark/wear/${name}.kt`)).toContain(`class ${name} :`);
    }
    expect(existsSync(join(folder, 'android/wear/src/main/res/drawable-xxxhdpi/mark.png'))).toBe(true);
  });

  test('gives the phone, with its linked packages, only the permissions that it uses', () => {
    const packages = [
      ...askAutolinking('resolve', 'android').modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(askAutolinking('react-native-config', 'android').dependencies).map(
        ({ platforms }) => platforms.android,
      ),
    ];
    const manifests = [join(folder, 'android/app'), ...packages.flatMap((linked) => linked?.sourceDir ?? [])]
      .map((sourceDir) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    expect(permissionsIn(manifests.join())).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });
});
