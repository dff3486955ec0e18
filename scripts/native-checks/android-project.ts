import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import appConfig from '@/app.json';
import { APP_ICON_IDS, getNativeIconName } from '@/lib/settings/app-icons';
import { LOCALES } from '@/lib/settings/locale';
import { listLinkedLibraries } from './autolinking';

const WIDGET_NAMES = ['SmallTimerWidget', 'MediumTimerWidget'];
const LIBRARY_MANIFESTS = 'node_modules/{*,@*/*}/android/src/main/AndroidManifest*.xml';
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);

const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Applies `tools:node="remove"` as Gradle's merger does. Maven libraries are not included. */
async function mergePermissions(manifestPaths: string[]): Promise<string[]> {
  const manifests = await Promise.all(manifestPaths.map((file) => readAndroidManifestAsync(file)));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

export function defineAndroidChecks(projectRoot: string): void {
  const resolvePath = (file: string) => path.resolve(projectRoot, 'android/app/src/main', file);
  const readText = (file: string) => readFileSync(resolvePath(file), 'utf8');
  const assertExists = (file: string) => assert.ok(existsSync(resolvePath(file)), `no ${file}`);
  const manifestPath = resolvePath('AndroidManifest.xml');
  const readApplication = async () =>
    getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));

  test('the app and its npm libraries request only the permissions in use', async () => {
    const permissions = await mergePermissions([manifestPath, ...globSync(LIBRARY_MANIFESTS)]);
    assert.deepEqual(permissions, EXPECTED_PERMISSIONS);
  });

  test("the app's data is excluded from Google's backup", async () => {
    assert.equal((await readApplication()).$['android:allowBackup'], 'false');
  });

  for (const name of WIDGET_NAMES) {
    test(`${name} has a private receiver, a preview and a periodic update`, async () => {
      const { receiver: receivers = [] } = await readApplication();
      const receiver = receivers.find(({ $ }) => $['android:name'] === `.widget.${name}`);
      assert.equal(receiver?.$['android:exported'], 'false');
      assertExists(
        `java/${appConfig.expo.android.package.replaceAll('.', '/')}/widget/${name}.java`
      );
      assertExists(`res/drawable/${name.toLowerCase()}_preview.png`);
      const provider = readText(`res/xml/widgetprovider_${name.toLowerCase()}.xml`);
      assert.match(provider, /updatePeriodMillis="1800000"/);
    });
  }

  test("the widget picker's strings exist by default and in every language", () => {
    const sources = readText('AndroidManifest.xml') + readText('res/values/strings.xml');
    const names = Array.from(sources.matchAll(/@string\/(widget_\w+)/g), ([, name]) => name);
    assert.equal(names.length, 2 * WIDGET_NAMES.length);
    for (const directory of ['values', ...LOCALES.map((locale) => `values-b+${locale}`)]) {
      const strings = readText(`res/${directory}/strings.xml`);
      for (const name of names)
        assert.ok(strings.includes(`name="${name}"`), `${directory}: ${name}`);
    }
  });

  test('each icon has a launcher alias, and only the default one is enabled', async () => {
    const { 'activity-alias': aliases = [] } = await readApplication();
    assert.deepEqual(
      aliases.map(({ $ }) => [$?.['android:name'], $?.['android:enabled']]),
      APP_ICON_IDS.map((id) => [`.MainActivity${getNativeIconName(id)}`, String(id === 'default')])
    );
  });

  test('MainActivity is no launcher entry, so no icon change disables it', async () => {
    assert.doesNotMatch(JSON.stringify((await readApplication()).activity), /category\.LAUNCHER/);
  });

  test('each icon has an adaptive and a monochrome form', () => {
    for (const iconId of APP_ICON_IDS) {
      const suffix = iconId === 'default' ? '' : `_${iconId}`;
      assert.match(readText(`res/mipmap-anydpi-v26/ic_launcher${suffix}.xml`), /<monochrome/);
    }
  });

  test("the notification icon and the widgets' fonts are bundled", () => {
    assertExists('res/drawable-xxxhdpi/notification_icon.png');
    assertExists('assets/fonts/Inter_500Medium.ttf');
    assertExists('assets/fonts/Inter_700Bold.ttf');
  });

  test('the widget and notification libraries are linked', () => {
    const libraries = listLinkedLibraries('android');
    assert.ok(libraries.includes('react-native-android-widget'));
    assert.ok(libraries.includes('react-native-notify-kit'));
  });

  test('the build uses the WorkManager version that the widgets need', () => {
    assert.match(readText('../../build.gradle'), /work-runtime:2\.12\.0/);
  });
}
