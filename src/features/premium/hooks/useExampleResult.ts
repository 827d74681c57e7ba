import {
  buildResultExcerpt,
  findExampleScan,
  type ResultExcerpt,
} from '@/domain/result/exampleResult';
import type { Scan } from '@/domain/scan/scan';
import { getScanAnalysis } from '@/domain/scan/scanAnalysis';
import { useProfiles } from '@/hooks/useProfiles';
import { useScans } from '@/hooks/useScans';
import { useLanguage } from '@/i18n/useLanguage';

const SAMPLE_LABEL = {
  rawText: '小麦粉、砂糖、全粉乳、いちご粉末、食塩／乳化剤、香料',
  editedText: null,
};

interface ExampleResult extends ResultExcerpt {
  /** Undefined for the sample label. */
  scan: Scan | undefined;
}

/** An excerpt of a recent scan, or of a sample label. Null until it is known which. */
export function useExampleResult(): ExampleResult | null {
  const language = useLanguage();
  const { selectedProfile } = useProfiles();
  const { isReading, scans } = useScans();
  // Scans are read newest first, so a later batch cannot replace this one.
  const scan = findExampleScan(scans);
  if (scan === undefined && isReading) {
    return null;
  }
  const analysis = getScanAnalysis(scan ?? SAMPLE_LABEL);
  return { scan, ...buildResultExcerpt(analysis, selectedProfile, language) };
}
