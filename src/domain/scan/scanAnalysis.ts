import { DICTIONARY_VERSION } from '@/domain/dictionary/version';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { MATCHER_VERSION } from '@/domain/label/matcherVersion';

import { getScanText, type Scan, type ScanSummary } from './scan';

const ANALYSIS_VERSION = `${DICTIONARY_VERSION}/${MATCHER_VERSION}`;

/** Several screens of history rows. Without a limit, scrolling would retain every analysis. */
const MAX_CACHED_ANALYSES = 200;

const analysesByText = new Map<string, LabelAnalysis>();

/** Always uses the current dictionary and matcher, whatever `analysisVersion` the scan has. */
export function getScanAnalysis(scan: Pick<Scan, 'rawText' | 'editedText'>): LabelAnalysis {
  const text = getScanText(scan);
  let analysis = analysesByText.get(text);
  if (analysis === undefined) {
    if (analysesByText.size >= MAX_CACHED_ANALYSES) {
      analysesByText.clear();
    }
    analysis = analyzeLabel(text);
    analysesByText.set(text, analysis);
  }
  return analysis;
}

export function hasCurrentSummary(scan: Scan): boolean {
  return scan.analysisVersion === ANALYSIS_VERSION;
}

/** Derives the summary, and a missing `productName`, from the scan's text. */
export function summarizeScan(scan: Omit<Scan, keyof ScanSummary>): Scan {
  const { productName, additives, allergens, unmatchedTokens } = getScanAnalysis(scan);
  return {
    ...scan,
    productName: scan.productName?.trim() || productName,
    analysisVersion: ANALYSIS_VERSION,
    matchedAdditiveIds: additives.map(({ entryId }) => entryId),
    additivePurposes: [...new Set(additives.map(({ purpose }) => purpose))],
    useEntryIds: [...new Set(additives.flatMap(({ useEntryIds }) => useEntryIds))],
    allergenIds: allergens.map(({ allergenId }) => allergenId),
    unmatchedTokens: unmatchedTokens.map(({ text }) => text),
  };
}
