import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createOtlpAnalyticsSink } from '@/services/analytics/otlpAnalyticsSink';
import type { DeviceServices, Services } from '@/services/services';

import { createFakeBilling, type FakeBilling } from './billing/fakeBilling';
import { resumeCachedSubscription } from './billing/resumeCachedSubscription';
import { installAccessibilityInfo } from './browser/installAccessibilityInfo';
import { createDevLabelApi } from './createDevLabelApi';

/** Imported on demand, because each set has modules that throw on the other platform. */
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    installAccessibilityInfo();
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const { createDeviceServices } = await import('@/services/createDeviceServices');
  return createDeviceServices();
}

export async function createDevServices(): Promise<Services & { billing: FakeBilling }> {
  const deviceServices = await loadDeviceServices();
  const billing = createFakeBilling();
  await resumeCachedSubscription(billing, deviceServices.keyValueStorage);
  return {
    ...deviceServices,
    labelApi: createDevLabelApi(),
    aiProviderName: 'Development server',
    billing,
    analyticsSink: createOtlpAnalyticsSink(Constants.expoConfig?.extra?.analyticsLogsUrl),
  };
}
