import type { Scan } from '@/domain/scan/scan';
import { summarizeScan } from '@/domain/scan/scanAnalysis';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createScanRepository } from '@/storage/scanRepository';

const SCAN_INTERVAL_MS = 1000;

/** The ids default to `scan-1`, `scan-2` and so on. The first scan is the newest, made a second ago. */
export type ScanSeed = Pick<Scan, 'rawText'> & Partial<Scan>;

export function buildScan(seed: ScanSeed, index = 0): Scan {
  const scan = summarizeScan({
    id: `scan-${index + 1}`,
    createdAt: new Date(Date.now() - (index + 1) * SCAN_INTERVAL_MS).toISOString(),
    imageFileNames: [],
    imageCrops: [],
    editedText: null,
    productName: null,
    source: seed.imageFileNames?.length ? 'camera' : 'manual',
    usedAi: false,
    countedAsQuota: true,
    ...seed,
  });
  // Applied again, so that a seed can have an outdated summary.
  return { ...scan, ...seed };
}

export function seedScans(storage: KeyValueStorage, seeds: ScanSeed[]): Promise<void> {
  return createScanRepository(storage).writeRecords(seeds.map(buildScan));
}
