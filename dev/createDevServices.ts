import { Platform } from 'react-native';

import type { DeviceServices, Services } from '@/services/services';

import { createFakeBilling, type FakeBilling } from './billing/fakeBilling';
import { createDevAnalyticsSink } from './createDevAnalyticsSink';
import { createDevLabelApi } from './createDevLabelApi';

/** Imported on demand, because each set has modules that throw on the other platform. */
async function loadDeviceServices(): Promise<DeviceServices> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('./browser/createBrowserServices');
    return createBrowserServices();
  }
  const { createDeviceServices } = await import('@/services/createDeviceServices');
  return createDeviceServices();
}

export async function createDevServices(): Promise<Services & { billing: FakeBilling }> {
  return {
    ...(await loadDeviceServices()),
    labelApi: createDevLabelApi(),
    aiProviderName: 'Development server',
    billing: createFakeBilling(),
    analyticsSink: createDevAnalyticsSink(),
  };
}
