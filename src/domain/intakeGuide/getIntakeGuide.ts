import {
  findGroupEntryIds,
  type AdiEvaluation,
  type AdiStatus,
} from '@/domain/dictionary/adiEvaluations';
import { type DictionaryEntry, isNameOfUse } from '@/domain/dictionary/dictionaryEntry';
import { getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';

import type { IntakeGuide, MemberGuide, NonNumericGuide, SubstanceGuide } from './intakeGuide';

/** An additive, or one separately evaluated component of it. */
interface Substance extends Omit<MemberGuide, 'guide'> {
  /** In order of precedence. */
  evaluations: readonly AdiEvaluation[];
}

/** Keeps every digit of an exact ADI × weight product and drops the floating-point error. */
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
  const name = { ja: getDisplayName(entry, 'ja'), en: getDisplayName(entry, 'en') };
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

function getConclusionKey(evaluation: AdiEvaluation | undefined): string | undefined {
  if (evaluation && GUIDE_TYPE_BY_STATUS[evaluation.status] === 'notSpecified') {
    return 'notSpecified';
  }
  // The note states the status, the value and what the value is expressed as.
  return evaluation?.note.en;
}

/** Returns one evaluation for each body and conclusion that differs from `evaluation`. */
function findDifferingEvaluations(
  evaluation: AdiEvaluation,
  evaluations: readonly AdiEvaluation[],
): AdiEvaluation[] {
  const differingEvaluations = evaluations.filter((other) =>
    evaluation.adiMgPerKg === null
      ? getConclusionKey(other) !== getConclusionKey(evaluation)
      : other.adiMgPerKg !== evaluation.adiMgPerKg,
  );
  const evaluationsByKey = new Map(
    differingEvaluations.map((other) => [`${other.body} ${getConclusionKey(other)}`, other]),
  );
  return [...evaluationsByKey.values()];
}

/** Builds one guide for `substances`, which share their first conclusion. */
function buildSubstanceGuide(substances: Substance[], weightKg: number | null): SubstanceGuide {
  const evaluations = substances.flatMap((substance) => substance.evaluations);
  const [evaluation] = evaluations;
  if (evaluation === undefined) {
    return { type: 'notInDictionary' };
  }
  const differingEvaluations = findDifferingEvaluations(evaluation, evaluations);
  const { adiMgPerKg, status, groupId, component } = evaluation;
  if (adiMgPerKg === null) {
    const type = GUIDE_TYPE_BY_STATUS[status] ?? 'otherConclusion';
    return { type, evaluation, differingEvaluations };
  }
  const ownEntryIds = substances.map((substance) => substance.entryId);
  return {
    type: 'numeric',
    evaluation,
    differingEvaluations,
    adiMgPerKg,
    mgPerDay:
      weightKg === null || component !== null
        ? null
        : Number((adiMgPerKg * weightKg).toPrecision(SIGNIFICANT_DIGITS)),
    isGroupAdi: groupId !== null,
    groupEntryIds: findGroupEntryIds(evaluation).filter((id) => !ownEntryIds.includes(id)),
  };
}

/**
 * Returns what a card says about daily intake. A name that can stand for several substances has a
 * single guide only if they all share one conclusion.
 */
export function getIntakeGuide(entry: DictionaryEntry, weightKg: number | null): IntakeGuide {
  if (isNameOfUse(entry)) {
    return { type: 'collective' };
  }
  const coveredEntries = entry.covers.map(getEntry);
  const entries = entry.kind === 'class' ? coveredEntries : [entry, ...coveredEntries];
  const substances = entries.flatMap(listSubstances);
  const conclusionKeys = new Set(
    substances.map(({ evaluations }) => getConclusionKey(evaluations[0])),
  );
  if (conclusionKeys.size === 1) {
    return buildSubstanceGuide(substances, weightKg);
  }
  return {
    type: 'perMember',
    members: substances.map((substance) => ({
      name: substance.name,
      entryId: substance.entryId === entry.id ? null : substance.entryId,
      guide: buildSubstanceGuide([substance], weightKg),
    })),
  };
}
