import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createReleaseServices } from '../createReleaseServices';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
// As in a build with TRACKING_PROMPT=off, which must start without the native module.
jest.mock('expo-tracking-transparency', () => {
  throw new Error("Cannot find native module 'ExpoTrackingTransparency'");
});

function createServicesForBuild({ hasTrackingPrompt = true } = {}) {
  Constants.expoConfig.extra = {
    hasTrackingPrompt,
    releaseSettings: { API_BASE_URL: 'https://api.example.com', AI_PROVIDER_NAME: 'Example AI' },
  };
  return createReleaseServices();
}

it("names the build's AI provider", () => {
  expect(createServicesForBuild().aiProviderName).toBe('Example AI');
});

it('has a tracking prompt on iOS only', () => {
  expect(createServicesForBuild().trackingPermission !== null).toBe(Platform.OS === 'ios');
});

it('has no tracking prompt in a build that leaves it out', () => {
  expect(createServicesForBuild({ hasTrackingPrompt: false }).trackingPermission).toBeNull();
});
