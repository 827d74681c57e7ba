import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createHttpLabelApi } from '@/api/httpLabelApi';
import type { LabelApi } from '@/api/labelApi';

async function appendImageBlob(form: FormData, fieldName: string, imageUri: string): Promise<void> {
  const response = await fetch(imageUri);
  form.append(fieldName, await response.blob(), 'crop.jpg');
}

/** The dev server runs on the computer that serves the bundle. */
export function createDevLabelApi(): LabelApi {
  const serverPort: string = Constants.expoConfig?.extra?.serverPort;
  if (Platform.OS === 'web') {
    return createHttpLabelApi(`http://${location.hostname}:${serverPort}`, appendImageBlob);
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createHttpLabelApi(`http://${hostname}:${serverPort}`);
}
