process.env.TZ = 'Europe/Berlin';

const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

/** `.test.ts` files: rules and services, which need no React Native. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testEnvironment: '<rootDir>/test/support/node-environment.js',
  transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  moduleNameMapper: PATH_ALIAS,
};

module.exports = { projects: [nodeProject] };
