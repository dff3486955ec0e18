import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import appConfig from '@/app.json';
import { APP_ICON_IDS, getNativeIconName } from '@/lib/settings/app-icons';
import { LOCALES } from '@/lib/settings/locale';
import { listLinkedLibraries } from './autolinking';

const APP_TARGET = 'MinistryTime';
const WIDGET_TARGET = 'TimerWidgets';
const { bundleIdentifier } = appConfig.expo.ios;

export function defineIosChecks(projectRoot: string): void {
  const resolvePath = (file: string) => path.resolve(projectRoot, 'ios', file);
  const readPlist = (file: string) => ({ ...plist.parse(readFileSync(resolvePath(file), 'utf8')) });
  const readProject = () => IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const getTarget = (name: string) =>
    IOSConfig.Target.findNativeTargetByName(readProject(), name)[1];
  const getReleaseSettings = (targetName: string) =>
    IOSConfig.Target.getXCBuildConfigurationFromPbxproj(readProject(), { targetName })
      ?.buildSettings ?? {};

  test('the widget extension is a target that the app embeds', () => {
    assert.match(getTarget(WIDGET_TARGET).productType, /app-extension/);
    assert.match(JSON.stringify(getTarget(APP_TARGET)), /Embed Foundation Extensions/);
  });

  for (const [targetName, expectedIdentifier] of [
    [APP_TARGET, bundleIdentifier],
    [WIDGET_TARGET, `${bundleIdentifier}.widget`],
  ] as const) {
    test(`${targetName} has its identifier, the app's version and iOS 17 as its minimum`, () => {
      const settings = getReleaseSettings(targetName);
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, expectedIdentifier);
      assert.equal(settings.MARKETING_VERSION, appConfig.expo.version);
      assert.equal(Number(settings.IPHONEOS_DEPLOYMENT_TARGET), 17);
    });

    test(`${targetName} has the App Group and no other entitlement, so none for push`, () => {
      const file = String(getReleaseSettings(targetName).CODE_SIGN_ENTITLEMENTS);
      assert.deepEqual(readPlist(IOSConfig.XcodeUtils.unquote(file)), {
        'com.apple.security.application-groups': [`group.${bundleIdentifier}`],
      });
    });
  }

  test('the app target compiles the shared Swift files', () => {
    const project: string = readProject().writeSync();
    for (const file of readdirSync('targets/widget/_shared')) {
      assert.ok(project.includes(`_shared/${file}`), `${file} is not a member of the app target`);
    }
  });

  test('the app target compiles the bridge and the backup exclusion', () => {
    assert.match(JSON.stringify(getTarget(APP_TARGET)), /"comment":"modules"/);
    assert.deepEqual(readdirSync(resolvePath('../modules/ios')), [
      'BackupExclusion.swift',
      'TimerWidgetBridge.swift',
    ]);
  });

  test("the directory that is excluded from backup is expo-sqlite's", () => {
    const pathComponent = 'appendingPathComponent("SQLite")';
    const librarySource = readFileSync('node_modules/expo-sqlite/ios/SQLiteModule.swift', 'utf8');
    const moduleSource = readFileSync('modules/ios/BackupExclusion.swift', 'utf8');
    assert.ok(librarySource.includes(`documentDirectory?.${pathComponent}`));
    assert.ok(moduleSource.includes(`documentsDirectory.${pathComponent}`));
  });

  test('the app supports Live Activities', () => {
    assert.equal(readPlist(`${APP_TARGET}/Info.plist`).NSSupportsLiveActivities, true);
  });

  test('the app declares no background mode and asks for no protected resource', () => {
    const keys = Object.keys(readPlist(`${APP_TARGET}/Info.plist`));
    // expo-dev-client adds this key, and a build phase that removes it from release builds.
    assert.deepEqual(
      keys.filter((key) => /UsageDescription|UIBackgroundModes/.test(key)),
      ['NSLocalNetworkUsageDescription']
    );
  });

  test('every alternate icon is in the asset catalog and in the build settings', () => {
    const names = APP_ICON_IDS.filter((iconId) => iconId !== 'default').map(getNativeIconName);
    const settings = getReleaseSettings(APP_TARGET);
    assert.deepEqual(settings.ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES, names);
    for (const name of names) {
      assert.ok(
        existsSync(resolvePath(`${APP_TARGET}/Images.xcassets/${name}.appiconset/icon.png`))
      );
    }
  });

  test('the metadata is localized', () => {
    for (const locale of LOCALES) {
      assert.ok(
        existsSync(resolvePath(`${APP_TARGET}/Supporting/${locale}.lproj/InfoPlist.strings`))
      );
    }
  });

  test("Android's notification library is not linked", () => {
    assert.ok(!listLinkedLibraries('ios').includes('react-native-notify-kit'));
  });
}
