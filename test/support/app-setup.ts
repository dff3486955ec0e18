import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
// The sheet's own scroll view needs a native node handle, which the test renderer lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

// @gorhom/bottom-sheet passes dependency arrays, about which Reanimated warns on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 3000 });

let consoleMessages: string[] = [];

beforeEach(() => {
  jest.useFakeTimers();
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(`unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
