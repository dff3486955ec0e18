import { execFileSync } from 'node:child_process';

/** The React Native libraries that Expo's autolinking adds to the build of `platform`. */
export function listLinkedLibraries(platform: 'ios' | 'android'): string[] {
  const output = execFileSync(
    'npx',
    ['expo-modules-autolinking', 'react-native-config', '--json', '--platform', platform],
    { encoding: 'utf8' }
  );
  return Object.keys(JSON.parse(output).dependencies);
}
