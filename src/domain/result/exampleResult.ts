import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { getItemName } from '@/domain/dictionary/getItemName';
import type { Purpose } from '@/domain/dictionary/purpose';
import type { AllergenMatch, LabelAnalysis } from '@/domain/label/labelAnalysis';
import type { Language } from '@/domain/language';
import type { AvoidList } from '@/domain/profile/profile';
import type { Scan } from '@/domain/scan/scan';
import { getScanAnalysis } from '@/domain/scan/scanAnalysis';

/** Each candidate costs one analysis. */
const MAX_CANDIDATE_COUNT = 20;
const MAX_FINDINGS_PER_KIND = 2;

interface Finding {
  id: string;
  name: string;
  /** Undefined for an allergen. */
  purpose?: Purpose;
  isAvoided: boolean;
}

export interface ResultExcerpt {
  findings: Finding[];
  /** Includes the findings that the excerpt omits. */
  totalCount: number;
}

/** The other match types need their reason beside them, for which the excerpt has no room. */
function isDeclared({ matchType }: AllergenMatch): boolean {
  return matchType === 'declared';
}

/** Uses the analysis, because the scan's stored summary can be outdated. */
function hasFindings(scan: Scan): boolean {
  const { additives, allergens } = getScanAnalysis(scan);
  return additives.length > 0 || allergens.some(isDeclared);
}

/** Returns the latest recent scan with an additive or a declared allergen. `scans` is newest first. */
export function findExampleScan(scans: Scan[]): Scan | undefined {
  return scans.slice(0, MAX_CANDIDATE_COUNT).find(hasFindings);
}

function selectFindings(findings: Finding[]): Finding[] {
  return [...findings]
    .sort((first, second) => Number(second.isAvoided) - Number(first.isAvoided))
    .slice(0, MAX_FINDINGS_PER_KIND);
}

export function buildResultExcerpt(
  analysis: LabelAnalysis,
  avoidList: AvoidList,
  language: Language,
): ResultExcerpt {
  const avoidedIds = new Set(findAvoidHits(analysis, avoidList).map(({ id }) => id));
  const allergens = analysis.allergens.filter(isDeclared).map(({ allergenId }) => ({
    id: allergenId,
    name: getItemName(allergenId, language),
    isAvoided: avoidedIds.has(allergenId),
  }));
  const additives = analysis.additives.map(({ entryId, purpose }) => ({
    id: entryId,
    name: getItemName(entryId, language),
    purpose,
    isAvoided: avoidedIds.has(entryId),
  }));

  return {
    findings: [...selectFindings(allergens), ...selectFindings(additives)],
    totalCount: analysis.allergens.length + analysis.additives.length,
  };
}
