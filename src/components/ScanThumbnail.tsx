import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/storesContext';

import { IconTile } from './icons/IconTile';

export const SCAN_THUMBNAIL_SIZE = 56;

interface ScanThumbnailProps {
  /** Undefined for typed text. */
  imageFileName: string | undefined;
  size?: number;
}

export function ScanThumbnail({
  imageFileName,
  size = SCAN_THUMBNAIL_SIZE,
}: ScanThumbnailProps): ReactElement {
  const uri = useStore(
    useStores().scans,
    (state) => imageFileName && state.getImageUri(imageFileName),
  );
  const [missingUri, setMissingUri] = useState<string | null>(null);

  if (uri === undefined || uri === missingUri) {
    return <IconTile icon={FileText} size={size} />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={imageFileName}
      // A disk cache would keep a copy of the photo after its scan is deleted.
      cachePolicy="memory"
      accessible={false}
      onError={() => setMissingUri(uri)}
      style={{ width: size, height: size, borderRadius: size / 3.5 }}
    />
  );
}
