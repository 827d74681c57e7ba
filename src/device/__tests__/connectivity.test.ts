import NetInfo from '@react-native-community/netinfo';

import { setIsConnected } from '@dev/testing/deviceState';

import { checkIsOffline } from '../connectivity';

const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

it("turns off NetInfo's connectivity probe on import", () => {
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, true],
  [true, false],
  [null, false],
])('maps isConnected=%s to offline=%s', async (isConnected, expected) => {
  setIsConnected(isConnected);

  expect(await checkIsOffline()).toBe(expected);
});
