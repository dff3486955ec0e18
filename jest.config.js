const { transformIgnorePatterns } = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Europe/Berlin';

const sharedOptions = {
  roots: ['<rootDir>/test'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro bundles it: the CommonJS build's worklets capture whole modules.
    '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  // These packages ship ES modules or untransformed worklets.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|fast-check|react-error-boundary|')
  ),
};

/** `.test.ts` files: rules and services, which need no React Native. */
const nodeProject = {
  ...sharedOptions,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/node-environment.js',
  transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

/** `.test.tsx` files: the whole app, compiled as for a phone, once for each platform. */
function createAppProject(platform) {
  const createTransformer = (callerOptions) => [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'jest', platform, ...callerOptions },
    },
  ];
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      'node_modules.*\\.[jt]sx?$': createTransformer({}),
      '\\.[jt]sx?$': createTransformer({ supportsReactCompiler: true }),
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/app-setup.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createAppProject('ios'), createAppProject('android')],
  maxWorkers: '100%',
  // A worker that has loaded React Native takes longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
  testTimeout: 120_000,
};
