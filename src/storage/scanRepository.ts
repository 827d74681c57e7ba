import * as z from 'zod/mini';

import { PURPOSES } from '@/domain/dictionary/purpose';
import { type Scan, SCAN_SOURCES } from '@/domain/scan/scan';

import { type CollectionRepository, createCollectionRepository } from './collectionRepository';
import type { KeyValueStorage } from './keyValueStorage';

const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});

const scanSchema = z.object({
  id: z.string(),
  createdAt: z.iso.datetime(),
  imageFileNames: z.array(z.string()),
  imageCrops: z.array(rectSchema),
  rawText: z.string(),
  editedText: z.nullable(z.string()),
  productName: z.nullable(z.string()),
  source: z.enum(SCAN_SOURCES),
  usedAi: z.boolean(),
  countedAsQuota: z.boolean(),
  analysisVersion: z.string(),
  matchedAdditiveIds: z.array(z.string()),
  additivePurposes: z.array(z.enum(PURPOSES)),
  useEntryIds: z.array(z.string()),
  allergenIds: z.array(z.string()),
  unmatchedTokens: z.array(z.string()),
});

export function createScanRepository(storage: KeyValueStorage): CollectionRepository<Scan> {
  return createCollectionRepository(storage, 'scan', scanSchema);
}

/** Image files of one scan that are to be deleted unless its stored record refers to them. */
export type ImageCleanup = Pick<Scan, 'id' | 'createdAt' | 'imageFileNames'>;

const imageCleanupSchema = z.pick(scanSchema, { id: true, createdAt: true, imageFileNames: true });

export function createImageCleanupRepository(
  storage: KeyValueStorage,
): CollectionRepository<ImageCleanup> {
  return createCollectionRepository(storage, 'imageCleanup', imageCleanupSchema);
}
