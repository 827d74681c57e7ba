import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';

import { createFileImageStore } from './images/fileImageStore';
import { manipulatorImageEditor } from './images/manipulatorImageEditor';
import { pickLibraryPhoto } from './images/pickLibraryPhoto';
import { iosKeyValueStorage } from './iosKeyValueStorage';
import { nativeKeyboardVisibility } from './keyboard/nativeKeyboardVisibility';
import type { DeviceServices } from './services';
import { mlKitTextRecognizer } from './textRecognition/mlKitTextRecognizer';
import { iosTrackingPermission } from './tracking/iosTrackingPermission';

export function createDeviceServices(): DeviceServices {
  // Without its usage description, even reading the tracking status terminates the app.
  const hasTrackingPrompt =
    Platform.OS === 'ios' && Constants.expoConfig?.extra?.hasTrackingPrompt === true;

  return {
    keyValueStorage: Platform.OS === 'ios' ? iosKeyValueStorage : AsyncStorage,
    generateId: randomUUID,
    textRecognizer: mlKitTextRecognizer,
    imageEditor: manipulatorImageEditor,
    imageStore: createFileImageStore(),
    pickPhoto: pickLibraryPhoto,
    keyboardVisibility: nativeKeyboardVisibility,
    openSystemSettings: () => Linking.openSettings(),
    trackingPermission: hasTrackingPrompt ? iosTrackingPermission : null,
  };
}
