import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceServices } from '@/services/services';

import { browserTrackingPermission } from './browserTrackingPermission';
import { createBrowserImageServices } from './createBrowserImageServices';

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    ...(await createBrowserImageServices()),
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    openSystemSettings: async () =>
      window.alert(
        "A phone opens its settings here. In a browser, use the address bar's site settings.",
      ),
    trackingPermission: browserTrackingPermission,
  };
}
