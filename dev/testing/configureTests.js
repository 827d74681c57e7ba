const { format } = require('node:util');

const { useLocales } = require('expo-localization');
const { Dimensions } = require('react-native');

const { resetDeviceState } = require('./deviceState');
const { resetFakeCamera } = require('./fakeCamera');

let consoleMessages = [];

beforeEach(() => {
  // A timer then fires only while a test waits, so no result depends on the machine's speed.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  jest.clearAllMocks();
  resetDeviceState();
  resetFakeCamera();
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
