const { format } = require('node:util');

const { cleanupAsync, configure } = require('@testing-library/react-native/pure');
const { useLocales } = require('expo-localization');
const { Dimensions } = require('react-native');

const { resetDeviceState } = require('./deviceState');

configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup waits a tick first, in which a navigator's timer can fire outside `act`.
afterEach(() => cleanupAsync());

let consoleMessages = [];

beforeEach(() => {
  jest.clearAllMocks();
  resetDeviceState();
  useLocales.mockReturnValue([{ languageCode: 'ja' }]);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

// A test that expects a message replaces the implementation: jest.spyOn(console, 'error').mockImplementation().
afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `The test printed ${consoleMessages.length} warning(s). The first:\n${consoleMessages[0]}`,
    );
  }
});
