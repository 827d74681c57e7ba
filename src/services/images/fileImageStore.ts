import { Directory, File, Paths } from 'expo-file-system';

import { excludeFromBackup } from '@modules/backup-exclusion';

import type { ImageStore } from './imageStore';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write, inside the cache. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];

function deleteCacheEntry(createEntry: () => File | Directory): void {
  try {
    const entry = createEntry();
    // Only the cache holds temporary images: a stored image or the user's original is left alone.
    if (entry.uri.startsWith(Paths.cache.uri) && entry.exists) {
      entry.delete();
    }
  } catch {
    // The next launch tries again.
  }
}

export function createFileImageStore(): ImageStore {
  // Not the cache, which the system may purge.
  const imageDirectory = new Directory(Paths.document, 'scan-images');

  return {
    async saveImage(temporaryUri, fileName) {
      imageDirectory.create({ idempotent: true });
      // Apple advises setting the attribute at each save, because file operations can reset it.
      excludeFromBackup(imageDirectory.uri);
      await new File(temporaryUri).copy(new File(imageDirectory, fileName), { overwrite: true });
    },

    getImageUri: (fileName) => Paths.join(imageDirectory, fileName),

    async deleteImage(fileName) {
      const file = new File(imageDirectory, fileName);
      if (file.exists) {
        file.delete();
      }
    },

    deleteTemporaryImage: (temporaryUri) => deleteCacheEntry(() => new File(temporaryUri)),

    clearTemporaryImages() {
      for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
        deleteCacheEntry(() => new Directory(Paths.cache, directoryName));
      }
    },
  };
}
