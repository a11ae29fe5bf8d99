const {format} = require('node:util');

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no layout, so FlashList needs fixed sizes to render its rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 400, height: 900}),
  measureItemLayout: () => ({x: 0, y: 0, width: 400, height: 60}),
}));

// On Android a toast's spring runs in JS, and would render frames outside act().
beforeEach(() => {
  const {Animated} = require('react-native');
  jest
    .spyOn(Animated, 'spring')
    .mockImplementation((value, {toValue}) =>
      Animated.timing(value, {toValue, duration: 0, useNativeDriver: false}),
    );
});

// The automatic cleanup yields before it unmounts, which lets FlashList render outside act().
afterEach(require('@testing-library/react-native/pure').cleanupAsync);

require('@testing-library/react-native').configure({asyncUtilTimeout: 10_000});

let loggedProblems = [];

beforeEach(() => {
  loggedProblems = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      loggedProblems.push(format(...args));
    });
  }
});

afterEach(() => {
  if (loggedProblems.length > 0) {
    throw new Error(`The test logged an error or a warning:\n${loggedProblems[0]}`);
  }
});
