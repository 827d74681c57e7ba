export const SCAN_SOURCES = ['camera', 'photo', 'manual'] as const;

export type ScanSource = (typeof SCAN_SOURCES)[number];

export interface Scan {
  id: string;
  /** ISO 8601 in UTC. */
  createdAt: string;
  /** File names, not URIs: the app's directory can move when iOS updates the app. */
  imageFileNames: string[];
  rawText: string;
  editedText: string | null;
  productName: string | null;
  matchedAdditiveIds: string[];
  allergenIds: string[];
  unmatchedTokens: string[];
  source: ScanSource;
  usedAi: boolean;
  countedAsQuota: boolean;
}

export function getScanText(scan: Pick<Scan, 'rawText' | 'editedText'>): string {
  return scan.editedText ?? scan.rawText;
}
