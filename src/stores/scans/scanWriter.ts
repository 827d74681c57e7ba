import type { Scan } from '@/domain/scan/scan';
import type { Services } from '@/services/services';
import type { CollectionItem } from '@/storage/collectionRepository';
import {
  createImageCleanupRepository,
  createScanRepository,
  type ImageCleanup,
} from '@/storage/scanRepository';

/** The temporary URI of each image that is not in permanent storage yet, by file name. */
export type UnsavedImageUris = ReadonlyMap<string, string>;

type StoredImages = Pick<Scan, 'imageFileNames' | 'imageCrops'>;

/**
 * Keeps records and image files consistent. No transaction spans both, so each file that could be
 * left without a record is first listed in an `ImageCleanup`. Callers run one method at a time.
 */
export interface ScanWriter {
  writeScan: (scan: Scan, unsavedImageUris: UnsavedImageUris) => Promise<void>;
  /** Leaves the images, for an undo, until `cleanUpImages` or the next launch. */
  deleteRecord: (scan: Scan) => Promise<void>;
  /** Never rejects: what it cannot delete stays listed for the next launch. */
  cleanUpImages: (scan: ImageCleanup) => Promise<void>;
  /** Never rejects. */
  cleanUpAllImages: () => Promise<void>;
}

export function createScanWriter({
  keyValueStorage,
  imageStore,
}: Pick<Services, 'keyValueStorage' | 'imageStore'>): ScanWriter {
  const scans = createScanRepository(keyValueStorage);
  const cleanups = createImageCleanupRepository(keyValueStorage);

  /** Rejects for an unreadable record, which may refer to any file and must not be overwritten. */
  async function readStoredImages(scan: CollectionItem): Promise<StoredImages> {
    const { records, unreadableCount } = await scans.readRecords([scans.getKey(scan)]);
    if (unreadableCount > 0) {
      throw new Error(`The record of scanId=${scan.id} is unreadable`);
    }
    const { imageFileNames = [], imageCrops = [] } = records[0] ?? {};
    return { imageFileNames, imageCrops };
  }

  async function readCleanupFileNames(scan: CollectionItem): Promise<string[]> {
    const { records } = await cleanups.readRecords([cleanups.getKey(scan)]);
    return records[0]?.imageFileNames ?? [];
  }

  async function registerImageCleanup(scan: CollectionItem, fileNames: string[]): Promise<void> {
    if (fileNames.length > 0) {
      const imageFileNames = [...new Set([...(await readCleanupFileNames(scan)), ...fileNames])];
      await cleanups.writeRecords([{ id: scan.id, createdAt: scan.createdAt, imageFileNames }]);
    }
  }

  async function deleteUnreferencedImages(scan: ImageCleanup): Promise<void> {
    const storedImages = await readStoredImages(scan);
    const cleanupFileNames = await readCleanupFileNames(scan);
    for (const fileName of new Set([...cleanupFileNames, ...scan.imageFileNames])) {
      if (!storedImages.imageFileNames.includes(fileName)) {
        await imageStore.deleteImage(fileName);
      }
    }
    if (cleanupFileNames.length > 0) {
      await cleanups.deleteRecord(scan);
    }
  }

  function cleanUpImages(scan: ImageCleanup): Promise<void> {
    return deleteUnreferencedImages(scan).catch(() => undefined);
  }

  return {
    async writeScan(scan, unsavedImageUris) {
      const storedImages = await readStoredImages(scan);
      const addedImages = [...unsavedImageUris].filter(([fileName]) =>
        scan.imageFileNames.includes(fileName),
      );
      await registerImageCleanup(scan, [
        ...addedImages.map(([fileName]) => fileName),
        ...storedImages.imageFileNames.filter(
          (fileName) => !scan.imageFileNames.includes(fileName),
        ),
      ]);

      try {
        for (const [fileName, temporaryUri] of addedImages) {
          await imageStore.saveImage(temporaryUri, fileName);
        }
      } catch (error) {
        // A disk that has no room for a photo can still have room for the text.
        await scans.writeRecords([{ ...scan, ...storedImages }]);
        throw error;
      }
      await scans.writeRecords([scan]);
      await cleanUpImages(scan);
    },

    async deleteRecord(scan) {
      const { imageFileNames } = await readStoredImages(scan);
      // Deleting is how a user frees a full disk, so it cannot depend on this write.
      await registerImageCleanup(scan, imageFileNames).catch(() => undefined);
      await scans.deleteRecord(scan);
    },

    cleanUpImages,

    async cleanUpAllImages() {
      const pending = await cleanups.readAllRecords().catch(() => null);
      for (const cleanup of pending?.records ?? []) {
        await cleanUpImages(cleanup);
      }
    },
  };
}
