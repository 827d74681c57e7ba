import type { AdiEvaluation, AdiStatus } from '@/domain/dictionary/adiEvaluations';
import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { getAllEntries, getEntry, getEntryName } from '@/domain/dictionary/entries';

import type { IntakeGuide, MemberGuide, NonNumericGuide, SubstanceGuide } from './intakeGuide';

/** An additive, or one separately evaluated component of it. */
interface Substance extends Omit<MemberGuide, 'guide'> {
  /** In order of precedence. */
  evaluations: readonly AdiEvaluation[];
}

/** More than any exact ADI × weight product has, and fewer than reach binary rounding error. */
const SIGNIFICANT_DIGITS = 10;

const GUIDE_TYPE_BY_STATUS: Partial<Record<AdiStatus, NonNumericGuide['type']>> = {
  notSpecified: 'notSpecified',
  // JECFA's earlier term for "not specified".
  notLimited: 'notSpecified',
  notAllocated: 'notAllocated',
  mtdi: 'notAnAdi',
  pmtdi: 'notAnAdi',
  ptwi: 'notAnAdi',
  twi: 'notAnAdi',
};

function listSubstances(entry: DictionaryEntry): Substance[] {
  const name = { ja: getEntryName(entry, 'ja'), en: getEntryName(entry, 'en') };
  if (entry.adiEvaluations.length === 0) {
    return [{ name, entryId: entry.id, evaluations: [] }];
  }
  const componentNames = new Set(entry.adiEvaluations.map(({ component }) => component?.ja));
  return [...componentNames].map((componentName) => {
    const evaluations = entry.adiEvaluations.filter(
      ({ component }) => component?.ja === componentName,
    );
    const component = evaluations[0]?.component;
    return { name: component ?? name, entryId: component ? null : entry.id, evaluations };
  });
}

function hasSameConclusion(first?: AdiEvaluation, second?: AdiEvaluation): boolean {
  // The note states the status, the value and what the value is expressed as.
  return first?.note.en === second?.note.en;
}

function findGroupEntryIds({ body, groupId }: AdiEvaluation): string[] {
  if (groupId === null) {
    return [];
  }
  return getAllEntries()
    .filter((entry) =>
      entry.adiEvaluations.some((other) => other.groupId === groupId && other.body === body),
    )
    .map((entry) => entry.id);
}

function buildSubstanceGuide(
  { entryId, evaluations }: Omit<Substance, 'name'>,
  weightKg: number | null,
): SubstanceGuide {
  const [evaluation] = evaluations;
  if (evaluation === undefined) {
    return { type: 'notInDictionary' };
  }
  const differingEvaluations = evaluations.filter((other) => !hasSameConclusion(evaluation, other));
  const { adiMgPerKg, status, groupId } = evaluation;
  if (adiMgPerKg === null) {
    const type = GUIDE_TYPE_BY_STATUS[status] ?? 'otherConclusion';
    return { type, evaluation, differingEvaluations };
  }
  return {
    type: 'numeric',
    evaluation,
    differingEvaluations,
    adiMgPerKg,
    mgPerDay:
      weightKg === null ? null : Number((adiMgPerKg * weightKg).toPrecision(SIGNIFICANT_DIGITS)),
    isGroupAdi: groupId !== null,
    groupEntryIds: findGroupEntryIds(evaluation).filter((id) => id !== entryId),
  };
}

/** Returns what the card says about daily intake. A class has one guide only if its members agree. */
export function getIntakeGuide(entry: DictionaryEntry, weightKg: number | null): IntakeGuide {
  if (entry.kind === 'collective' || entry.kind === 'useName') {
    return { type: 'collective' };
  }
  const entries = entry.kind === 'class' ? entry.covers.map(getEntry) : [entry];
  const substances = entries.flatMap(listSubstances);
  const evaluations = substances[0]?.evaluations ?? [];
  if (substances.every((other) => hasSameConclusion(evaluations[0], other.evaluations[0]))) {
    return buildSubstanceGuide({ entryId: entry.id, evaluations }, weightKg);
  }
  return {
    type: 'perMember',
    members: substances.map((substance) => ({
      name: substance.name,
      entryId: substance.entryId,
      guide: buildSubstanceGuide(substance, weightKg),
    })),
  };
}
