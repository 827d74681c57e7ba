import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { getAllergen, getAllergenName } from '@/domain/dictionary/allergens';
import { getEntry, getEntryName } from '@/domain/dictionary/entries';
import type { Purpose } from '@/domain/dictionary/purpose';
import type { AllergenMatch } from '@/domain/label/labelAnalysis';
import type { Scan } from '@/domain/scan/scan';
import { getScanAnalysis } from '@/domain/scan/scanAnalysis';
import { useProfiles } from '@/hooks/useProfiles';
import { useScans } from '@/hooks/useScans';
import { useLanguage } from '@/i18n/useLanguage';

const SAMPLE_LABEL = {
  rawText: '小麦粉、砂糖、全粉乳、いちご粉末、食塩／乳化剤、香料',
  editedText: null,
};

const MAX_FINDINGS_PER_KIND = 2;

interface ExampleFinding {
  id: string;
  name: string;
  /** Undefined for an allergen. */
  purpose?: Purpose;
  isAvoided: boolean;
}

interface ExampleResult {
  /** Undefined for the sample label. */
  scan: Scan | undefined;
  findings: ExampleFinding[];
  /** Includes the findings that the excerpt omits. */
  totalCount: number;
}

/** The other match types need their reason beside them, for which the excerpt has no room. */
function isDeclared({ matchType }: AllergenMatch): boolean {
  return matchType === 'declared';
}

function hasFindings(scan: Scan): boolean {
  return (
    scan.matchedAdditiveIds.length > 0 ||
    (scan.allergenIds.length > 0 && getScanAnalysis(scan).allergens.some(isDeclared))
  );
}

function selectFindings(findings: ExampleFinding[]): ExampleFinding[] {
  return [...findings]
    .sort((first, second) => Number(second.isAvoided) - Number(first.isAvoided))
    .slice(0, MAX_FINDINGS_PER_KIND);
}

/** An excerpt of the latest scan with findings, or of a sample label. Null while the history loads. */
export function useExampleResult(): ExampleResult | null {
  const language = useLanguage();
  const { selectedProfile } = useProfiles();
  const { status, scans } = useScans();
  if (status === 'loading') {
    return null;
  }

  const scan = scans.find(hasFindings);
  const analysis = getScanAnalysis(scan ?? SAMPLE_LABEL);
  const avoidedIds = new Set(findAvoidHits(analysis, selectedProfile).map(({ id }) => id));
  const allergens = analysis.allergens.filter(isDeclared).map(({ allergenId }) => ({
    id: allergenId,
    name: getAllergenName(getAllergen(allergenId), language),
    isAvoided: avoidedIds.has(allergenId),
  }));
  const additives = analysis.additives.map(({ entryId, purpose }) => ({
    id: entryId,
    name: getEntryName(getEntry(entryId), language),
    purpose,
    isAvoided: avoidedIds.has(entryId),
  }));

  return {
    scan,
    findings: [...selectFindings(allergens), ...selectFindings(additives)],
    totalCount: analysis.allergens.length + analysis.additives.length,
  };
}
