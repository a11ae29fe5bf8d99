const {format} = require('node:util');

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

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
