import type { ScanEdit } from '@/domain/scan/editScan';
import type { Scan, ScanSummary } from '@/domain/scan/scan';

import type { UnsavedImageUris } from './scanWriter';

/**
 * A temporary photo is the image editor's output, which is stored as it is. The store then owns
 * the file: it deletes it after a successful save and keeps it for the retry after a failed one.
 */
export type ScanPhoto = { temporaryUri: string } | { fileName: string };

export interface ScanInput extends Omit<Scan, keyof ScanSummary | 'createdAt' | 'imageFileNames'> {
  photos: ScanPhoto[];
}

export interface ScanChanges extends Omit<ScanEdit, 'imageFileNames'> {
  /** Replaces all of the scan's photos. */
  photos?: ScanPhoto[];
}

/** Each change applies to the state at once and is stored in the background, in order. */
export interface ScansState {
  /** Newest first. */
  scans: Scan[];
  /** `scans` is complete from `reanalyzing` on, and its summaries are all current at `loaded`. */
  loadStatus: 'idle' | 'reading' | 'reanalyzing' | 'loaded' | 'failed';
  unreadableCount: number;
  /** Scans whose latest state could not be stored. */
  failedScanIds: string[];
  unsavedImageUris: UnsavedImageUris;

  findScan: (scanId: string) => Scan | undefined;
  /** Also resolves an image that is still, or after a failed save, in its temporary file. */
  getImageUri: (fileName: string) => string;
  /** Loads the history once, or again after a failure. Never rejects. */
  loadScans: () => Promise<void>;

  /** Does nothing when `input.id` exists. This and the other saves never reject: see `failedScanIds`. */
  createScan: (input: ScanInput) => Promise<void>;
  /** Does nothing when the scan has been deleted. */
  updateScan: (scanId: string, changes: ScanChanges) => Promise<void>;
  retrySave: (scanId: string) => Promise<void>;

  /** Keeps the images for an undo. Puts the scan back and rejects when the storage fails. */
  deleteScan: (scanId: string) => Promise<void>;
  undoDeletion: (scanId: string) => Promise<void>;
  /** Ends the chance to undo and deletes the images. */
  finishDeletion: (scanId: string) => Promise<void>;
  /** Deletes the files that the previous process left behind. Later calls do nothing. */
  cleanUpAfterLaunch: () => Promise<void>;
}
