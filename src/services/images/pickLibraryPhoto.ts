import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system picker runs outside the app, so it needs no photo library permission. */
export async function pickLibraryPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri ?? null;
}
