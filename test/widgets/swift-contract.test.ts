import { readFileSync } from 'node:fs';
import appConfig from '@/app.json';
import { createIosDevice } from '@/test/support/ios-widgets';
import { COIN_COLORS, THEMES } from '@/theme/tokens';

function readSwiftFile(name: string): string {
  return readFileSync(`targets/widget/${name}.swift`, 'utf8');
}

/** The stored properties of a top-level struct, sorted by name. */
function listStructFields(fileName: string, structName: string): string[] {
  const body = readSwiftFile(fileName).split(`struct ${structName}:`)[1]?.split('\n}')[0] ?? '';
  return Array.from(body.matchAll(/^ {2}(?:let|var) (\w+):/gm), ([, name = '']) => name).sort();
}

test.each([
  ['WidgetSnapshot', []],
  ['WidgetSession', ['session']],
  ['WidgetMonth', ['months', '0']],
  ['WidgetDay', ['today']],
  ['WidgetLabels', ['labels']],
  ['LongRunNotice', ['longRunNotice']],
])('the Swift struct %s has the fields that the app publishes', async (structName, keyPath) => {
  const device = await createIosDevice();
  device.bridge.pressButton('start');
  await device.syncAfterRestart();
  const published = keyPath.reduce((value, key) => value[key], Object(device.bridge.snapshot));
  expect(listStructFields('_shared/WidgetSnapshot', structName)).toEqual(
    Object.keys(published).sort()
  );
});

test('the Swift struct QueuedCommand has the fields that the app imports', async () => {
  const { bridge } = await createIosDevice();
  bridge.pressButton('start');
  expect(listStructFields('_shared/QueuedCommand', 'QueuedCommand')).toEqual(
    Object.keys(bridge.pendingCommands[0] ?? {}).sort()
  );
});

test('the Swift store uses the App Group of the entitlements', () => {
  const [appGroup] = appConfig.expo.ios.entitlements['com.apple.security.application-groups'];
  expect(readSwiftFile('_shared/TimerStore')).toContain(`appGroupIdentifier = "${appGroup}"`);
});

test.each(['light', 'dark'] as const)("the Swift palette has the theme's %s colours", (scheme) => {
  const pattern = new RegExp(`let (\\w+) = createColor\\(.*${scheme}: 0x(\\w+)`, 'g');
  const matches = readSwiftFile('Palette').matchAll(pattern);
  const palette = Object.fromEntries(Array.from(matches, ([, name, hex]) => [name, `#${hex}`]));
  expect(palette).toHaveProperty('surface');
  expect({ ...THEMES[scheme].colors, ...COIN_COLORS }).toMatchObject(palette);
});
