import Constants from 'expo-constants';

import { createHttpLabelApi } from '@/api/httpLabelApi';

import { createOtlpAnalyticsSink } from './analytics/otlpAnalyticsSink';
import { createStoreBilling } from './billing/storeBilling';
import { createDeviceServices } from './createDeviceServices';
import { parseReleaseSettings } from './releaseSettings';
import type { Services } from './services';

export function createReleaseServices(): Services {
  const settings = parseReleaseSettings(Constants.expoConfig?.extra?.releaseSettings);
  return {
    ...createDeviceServices(),
    labelApi: createHttpLabelApi(settings.API_BASE_URL),
    aiProviderName: settings.AI_PROVIDER_NAME,
    billing: createStoreBilling({
      monthly: settings.MONTHLY_PRODUCT_ID,
      yearly: settings.YEARLY_PRODUCT_ID,
    }),
    analyticsSink: createOtlpAnalyticsSink(settings.ANALYTICS_LOGS_URL),
  };
}
