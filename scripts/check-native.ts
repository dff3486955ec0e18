import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe } from 'node:test';
import { defineAndroidChecks } from './native-checks/android-project';
import { defineIosChecks } from './native-checks/ios-project';
import { defineSyntaxChecks } from './native-checks/syntax';

/** What `expo prebuild` reads. */
const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'react-native.config.js',
  'assets/icons',
  'assets/images',
  'locales/native',
  'modules',
  'plugins',
  'targets',
];

function generateNativeProjects(projectRoot: string) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}

describe('native sources', () => defineSyntaxChecks());

describe('expo prebuild', () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'ministry-time-prebuild-'));
  before(() => generateNativeProjects(projectRoot));
  after(() => rmSync(projectRoot, { recursive: true }));

  describe('iOS', () => defineIosChecks(projectRoot));
  describe('Android', () => defineAndroidChecks(projectRoot));
});
