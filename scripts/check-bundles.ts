import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 13_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\//;

execSync('npx expo export --platform ios --platform android --source-maps', { stdio: 'inherit' });

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  assert(bundlePath, `dist has no Hermes bundle for ${platform}`);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);
  assert(size <= MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  assert(sources.includes('/app/App.tsx'), `the source map of ${platform} lacks /app/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${bundlePath} holds development code`
  );
}
