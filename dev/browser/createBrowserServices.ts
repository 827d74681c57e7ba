import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { manipulatorImageEditor } from '@/services/images/manipulatorImageEditor';
import type { DeviceServices } from '@/services/services';
import { createTesseractTextRecognizer } from '@dev/ocr/tesseractTextRecognizer';

import { createBrowserImageStore } from './browserImageStore';
import { browserKeyboardVisibility } from './browserKeyboardVisibility';
import { browserTrackingPermission } from './browserTrackingPermission';
import { pickSampleOrFile } from './pickSampleOrFile';

export async function createBrowserServices(): Promise<DeviceServices> {
  return {
    keyValueStorage: AsyncStorage,
    generateId: randomUUID,
    textRecognizer: createTesseractTextRecognizer(),
    imageEditor: manipulatorImageEditor,
    imageStore: await createBrowserImageStore(),
    pickPhoto: pickSampleOrFile,
    keyboardVisibility: browserKeyboardVisibility,
    openSystemSettings: async () =>
      window.alert(
        "A phone opens its settings here. In a browser, use the address bar's site settings.",
      ),
    // Android has no tracking prompt.
    trackingPermission: navigator.userAgent.includes('Android') ? null : browserTrackingPermission,
  };
}
