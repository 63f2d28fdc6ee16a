require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The sheet itself is real. Its scroll view needs worklet handlers and a native view, which Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: require('react-native').ScrollView,
}));

require('react-native-reanimated').setUpTests();

const installFakeTimers = () =>
  void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

// A test file may start the app in its own beforeAll.
beforeAll(installFakeTimers);
beforeEach(installFakeTimers);
afterEach(() => jest.clearAllTimers());

// React's development build captures a stack for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;
