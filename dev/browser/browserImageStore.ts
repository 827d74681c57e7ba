import { del, entries, set } from 'idb-keyval';

import type { ImageStore } from '@/services/images/imageStore';

import { getSampleUrl } from './sampleLabels';

/** Keeps the images in IndexedDB, because a `blob:` URI does not survive a reload. */
export async function createBrowserImageStore(): Promise<ImageStore> {
  const storedImages = await entries<string, Blob>();
  const urisByFileName = new Map(
    storedImages.map(([fileName, blob]) => [fileName, URL.createObjectURL(blob)]),
  );

  return {
    async saveImage(temporaryUri, fileName) {
      const blob = await (await fetch(temporaryUri)).blob();
      await set(fileName, blob);
      urisByFileName.set(fileName, URL.createObjectURL(blob));
    },
    // A seeded scan names a sample as its image.
    getImageUri: (fileName) => urisByFileName.get(fileName) ?? getSampleUrl(fileName),
    async deleteImage(fileName) {
      await del(fileName);
      urisByFileName.delete(fileName);
    },
    deleteTemporaryImage: (temporaryUri) => URL.revokeObjectURL(temporaryUri),
    // The browser has already discarded them with the previous page.
    clearTemporaryImages: () => undefined,
  };
}
