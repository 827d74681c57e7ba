import { createStore, type StoreApi } from 'zustand/vanilla';

import { indexScan } from '@/domain/history/searchScans';
import { getTermIndex } from '@/domain/history/searchTerms';
import { editScan } from '@/domain/scan/editScan';
import type { Scan } from '@/domain/scan/scan';
import { hasCurrentSummary, summarizeScan } from '@/domain/scan/scanAnalysis';
import { upsertScans } from '@/domain/scan/sortedScans';
import type { Services } from '@/services/services';
import { createScanRepository } from '@/storage/scanRepository';

import { createTaskQueue } from '../taskQueue';
import { runInBatches } from './runInBatches';
import type { ScanPhoto, ScansState } from './scansState';
import { createScanWriter } from './scanWriter';

/** Each is about half a frame of work; see the loading benchmark. */
const READ_BATCH_SIZE = 50;
const ANALYSIS_BATCH_SIZE = 5;

/** Each batch is one storage transaction and one update of the list. */
const WRITE_BATCH_SIZE = 100;

export function createScansStore(
  services: Pick<Services, 'keyValueStorage' | 'imageStore' | 'generateId'>,
): StoreApi<ScansState> {
  const { keyValueStorage, imageStore, generateId } = services;
  const repository = createScanRepository(keyValueStorage);
  const writer = createScanWriter(services);
  const enqueueTask = createTaskQueue();

  const scansById = new Map<string, Scan>();
  const deletedScansById = new Map<string, Scan>();
  // Outlives the temporary file, so that a repeated save of one photo refers to its stored copy.
  const fileNamesByTemporaryUri = new Map<string, string>();
  let hasCleanedUpAfterLaunch = false;

  return createStore<ScansState>((set, get) => {
    function putScans(scans: Scan[]): void {
      for (const scan of scans) {
        scansById.set(scan.id, scan);
        indexScan(scan);
      }
      set({ scans: upsertScans(get().scans, scans) });
    }

    function setHasSaveFailed(scanId: string, hasFailed: boolean): void {
      const otherIds = get().failedScanIds.filter((id) => id !== scanId);
      set({ failedScanIds: hasFailed ? [...otherIds, scanId] : otherIds });
    }

    function assignFileName(photo: ScanPhoto): string {
      if ('fileName' in photo) {
        return photo.fileName;
      }
      const { temporaryUri } = photo;
      let fileName = fileNamesByTemporaryUri.get(temporaryUri);
      if (fileName === undefined) {
        fileName = `${generateId()}.jpg`;
        fileNamesByTemporaryUri.set(temporaryUri, fileName);
        set({ unsavedImageUris: new Map(get().unsavedImageUris).set(fileName, temporaryUri) });
      }
      return fileName;
    }

    function deleteTemporaryImages(scan: Scan): void {
      const unsavedImageUris = new Map(get().unsavedImageUris);
      for (const [fileName, temporaryUri] of unsavedImageUris) {
        if (scan.imageFileNames.includes(fileName)) {
          unsavedImageUris.delete(fileName);
          imageStore.deleteTemporaryImage(temporaryUri);
        }
      }
      set({ unsavedImageUris });
    }

    function saveScan(scan: Scan): Promise<void> {
      putScans([scan]);
      return enqueueTask(async () => {
        try {
          await writer.writeScan(scan, get().unsavedImageUris);
          deleteTemporaryImages(scan);
          setHasSaveFailed(scan.id, false);
        } catch {
          setHasSaveFailed(scan.id, true);
        }
      });
    }

    function takeDeletedScan(scanId: string): Scan | undefined {
      const scan = deletedScansById.get(scanId);
      deletedScansById.delete(scanId);
      return scan;
    }

    function readBatch(keys: string[]): Promise<void> {
      return enqueueTask(async () => {
        const { records, unreadableCount } = await repository.readRecords(keys);
        // A scan in memory is at least as recent as its record.
        putScans(records.filter(({ id }) => !scansById.has(id) && !deletedScansById.has(id)));
        set({ unreadableCount: get().unreadableCount + unreadableCount });
      });
    }

    async function reanalyzeBatch(outdatedScans: Scan[]): Promise<void> {
      const summarizedScans: Scan[] = [];
      await runInBatches(outdatedScans, ANALYSIS_BATCH_SIZE, async (batch) => {
        summarizedScans.push(...batch.map(summarizeScan));
      });
      // An edit or a deletion in the meantime has replaced the object. A later one is queued after
      // this write.
      const scans = summarizedScans.filter(
        ({ id }, index) => scansById.get(id) === outdatedScans[index],
      );
      putScans(scans);
      // A summary that cannot be stored is derived again at the next load.
      await enqueueTask(() => repository.writeRecords(scans)).catch(() => undefined);
    }

    return {
      scans: [],
      loadStatus: 'idle',
      unreadableCount: 0,
      failedScanIds: [],
      unsavedImageUris: new Map(),

      findScan: (scanId) => scansById.get(scanId),

      getImageUri: (fileName) =>
        get().unsavedImageUris.get(fileName) ?? imageStore.getImageUri(fileName),

      async loadScans() {
        if (get().loadStatus !== 'idle' && get().loadStatus !== 'failed') {
          return;
        }
        set({ loadStatus: 'reading', unreadableCount: 0 });
        try {
          await runInBatches((await repository.listKeys()).reverse(), READ_BATCH_SIZE, readBatch);
          // Builds the index now, so that the first search does not have to.
          getTermIndex();
          const outdatedScans = get().scans.filter((scan) => !hasCurrentSummary(scan));
          if (outdatedScans.length > 0) {
            set({ loadStatus: 'reanalyzing' });
            await runInBatches(outdatedScans, WRITE_BATCH_SIZE, reanalyzeBatch);
          }
          set({ loadStatus: 'loaded' });
        } catch {
          set({ loadStatus: 'failed' });
        }
      },

      async createScan({ photos, ...fields }) {
        if (!scansById.has(fields.id)) {
          const createdAt = new Date().toISOString();
          const imageFileNames = photos.map(assignFileName);
          await saveScan(summarizeScan({ ...fields, createdAt, imageFileNames }));
        }
      },

      async updateScan(scanId, { photos, ...edit }) {
        const scan = scansById.get(scanId);
        if (scan !== undefined) {
          await saveScan(editScan(scan, { ...edit, imageFileNames: photos?.map(assignFileName) }));
        }
      },

      retrySave: (scanId) => get().updateScan(scanId, {}),

      async deleteScan(scanId) {
        const scan = scansById.get(scanId);
        if (scan === undefined) {
          return;
        }
        scansById.delete(scanId);
        deletedScansById.set(scanId, scan);
        set({ scans: get().scans.filter((other) => other !== scan) });
        try {
          await enqueueTask(() => writer.deleteRecord(scan));
          setHasSaveFailed(scanId, false);
        } catch (error) {
          if (takeDeletedScan(scanId) !== undefined) {
            putScans([scan]);
          }
          throw error;
        }
      },

      async undoDeletion(scanId) {
        const scan = takeDeletedScan(scanId);
        if (scan !== undefined) {
          await saveScan(summarizeScan(scan));
        }
      },

      finishDeletion: (scanId) =>
        enqueueTask(async () => {
          const scan = takeDeletedScan(scanId);
          if (scan !== undefined) {
            deleteTemporaryImages(scan);
            await writer.cleanUpImages(scan);
          }
        }),

      async cleanUpAfterLaunch() {
        if (!hasCleanedUpAfterLaunch) {
          hasCleanedUpAfterLaunch = true;
          imageStore.clearTemporaryImages();
          await enqueueTask(writer.cleanUpAllImages);
        }
      },
    };
  });
}
