import {
  getTrackingPermissionsAsync,
  requestTrackingPermissionsAsync,
} from 'expo-tracking-transparency';

import { iosTrackingPermission } from '../iosTrackingPermission';

jest.mock('expo-tracking-transparency', () => ({
  getTrackingPermissionsAsync: jest.fn(),
  requestTrackingPermissionsAsync: jest.fn(),
}));

it('reads an undetermined status as notAsked', async () => {
  jest.mocked(getTrackingPermissionsAsync).mockResolvedValue({ status: 'undetermined' });

  expect(await iosTrackingPermission.getStatus()).toBe('notAsked');
});

it.each(['granted', 'denied'])('returns the answer %s to the prompt', async (status) => {
  jest.mocked(requestTrackingPermissionsAsync).mockResolvedValue({ status });

  expect(await iosTrackingPermission.requestPermission()).toBe(status);
});
