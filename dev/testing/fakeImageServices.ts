import type { Size } from '@/domain/image/geometry';
import type { ImageEditor, ImageTransform } from '@/services/images/imageEditor';
import type { ImageStore } from '@/services/images/imageStore';

/** The size of any image that the fake editor did not write: a capture or a picked photo. */
const FAKE_PHOTO_SIZE: Size = { width: 3000, height: 4000 };

const STORED_URI_PREFIX = 'file:///documents/';

export interface FakeImageStore extends ImageStore {
  fileNames: Set<string>;
  /** The editor's outputs that have not been deleted. */
  temporaryUris: Set<string>;
}

function getTransformedSize(sourceSize: Size, transform: ImageTransform): Size {
  const { width, height } = transform.crop ?? sourceSize;
  const scale = Math.min(1, (transform.maxEdgeLength ?? Infinity) / Math.max(width, height));
  const scaledSize = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const isQuarterTurn = transform.rotationDegrees === 90 || transform.rotationDegrees === 270;
  return isQuarterTurn ? { width: scaledSize.height, height: scaledSize.width } : scaledSize;
}

/** An editor and a store on one in-memory file system, in which reading a deleted file fails. */
export function createFakeImageServices(): {
  imageEditor: ImageEditor;
  imageStore: FakeImageStore;
} {
  const fileNames = new Set<string>();
  const temporaryUris = new Set<string>();
  const sizesByUri = new Map<string, Size>();

  function readImageSize(uri: string): Size {
    const isMissing = uri.startsWith(STORED_URI_PREFIX)
      ? !fileNames.has(uri.slice(STORED_URI_PREFIX.length))
      : sizesByUri.has(uri) && !temporaryUris.has(uri);
    if (isMissing) {
      throw new Error(`uri=${uri} does not exist`);
    }
    return sizesByUri.get(uri) ?? FAKE_PHOTO_SIZE;
  }

  return {
    imageEditor: {
      async transformImage(sourceUri, transform) {
        const size = getTransformedSize(readImageSize(sourceUri), transform);
        const uri = `file:///cache/image-${sizesByUri.size + 1}.jpg`;
        sizesByUri.set(uri, size);
        temporaryUris.add(uri);
        return { uri, ...size };
      },
    },
    imageStore: {
      fileNames,
      temporaryUris,
      async saveImage(temporaryUri, fileName) {
        sizesByUri.set(STORED_URI_PREFIX + fileName, readImageSize(temporaryUri));
        fileNames.add(fileName);
      },
      getImageUri: (fileName) => STORED_URI_PREFIX + fileName,
      async deleteImage(fileName) {
        fileNames.delete(fileName);
      },
      deleteTemporaryImage: (uri) => temporaryUris.delete(uri),
      clearTemporaryImages: () => temporaryUris.clear(),
    },
  };
}
