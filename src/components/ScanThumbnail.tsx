import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/services/servicesContext';

import { IconTile } from './IconTile';

interface ScanThumbnailProps {
  /** Undefined for typed text. */
  imageFileName: string | undefined;
  size?: number;
}

export function ScanThumbnail({ imageFileName, size = 56 }: ScanThumbnailProps): ReactElement {
  const { imageStore } = useServices();
  const [missingFileName, setMissingFileName] = useState<string | null>(null);

  if (imageFileName === undefined || imageFileName === missingFileName) {
    return <IconTile icon={FileText} size={size} />;
  }
  return (
    <Image
      source={{ uri: imageStore.getImageUri(imageFileName) }}
      recyclingKey={imageFileName}
      // A disk cache would keep a copy of the photo after its scan is deleted.
      cachePolicy="memory"
      accessible={false}
      onError={() => setMissingFileName(imageFileName)}
      style={{ width: size, height: size, borderRadius: size / 3.5 }}
    />
  );
}
