import type { Purpose } from '@/domain/dictionary/purpose';
import type { Rect } from '@/domain/image/geometry';

export const SCAN_SOURCES = ['camera', 'photo', 'manual'] as const;

export type ScanSource = (typeof SCAN_SOURCES)[number];

/** Derived from the scan's text and stored, so that a search does not analyze every scan. */
export interface ScanSummary {
  /** The dictionary and matcher versions that produced the other fields. */
  analysisVersion: string;
  matchedAdditiveIds: string[];
  additivePurposes: Purpose[];
  /** The entries of the uses that are printed before an additive: 発色剤 in `発色剤(亜硝酸Na)`. */
  useEntryIds: string[];
  allergenIds: string[];
  unmatchedTokens: string[];
}

export interface Scan extends ScanSummary {
  id: string;
  /** ISO 8601 in UTC. */
  createdAt: string;
  /** File names, not URIs: the app's directory can move when iOS updates the app. */
  imageFileNames: string[];
  /** The area that was read in each image, in its pixels. An image without one was read whole. */
  imageCrops: Rect[];
  rawText: string;
  editedText: string | null;
  /** The user's name for the product, otherwise the name on the label. */
  productName: string | null;
  source: ScanSource;
  usedAi: boolean;
  countedAsQuota: boolean;
}

export function getScanText(scan: Pick<Scan, 'rawText' | 'editedText'>): string {
  return scan.editedText ?? scan.rawText;
}
