import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import type { LocalizedText } from '@/domain/language';

import evaluationRecords from './data/adiEvaluations.json';
import adiNotes from './data/adiNotes.json';
import { parseEnumValue } from './parseEnumValue';
import { getBodyName, type Source } from './sources';

/** In order of precedence. */
export const EVALUATING_BODIES = ['fscj', 'jecfa', 'jmpr', 'efsa'] as const;

export const ADI_STATUSES = [
  'numeric',
  'notSpecified',
  'notLimited',
  'acceptable',
  'noConcernAsFlavouring',
  'notAllocated',
  'withdrawn',
  'notAcceptable',
  'unresolved',
  // Tolerable intakes from the whole diet. They have a value but are not ADIs.
  'mtdi',
  'pmtdi',
  'ptwi',
  'twi',
] as const;

export type AdiStatus = (typeof ADI_STATUSES)[number];

/** One public body's conclusion on an additive, or on one component of it. */
export interface AdiEvaluation {
  body: (typeof EVALUATING_BODIES)[number];
  bodyName: LocalizedText;
  /** True when Japan's own evaluation can differ. */
  isForeignBody: boolean;
  year: number;
  status: AdiStatus;
  /** In mg per kg of body weight per day. Null unless `status` is `numeric`. */
  adiMgPerKg: number | null;
  /** The substance that the value is measured as: 安息香酸 for 安息香酸ナトリウム. */
  expressedAs: LocalizedText | null;
  /** The conclusion as a sentence, with its value if it has one. */
  note: LocalizedText;
  /** Additives with the same `body` and `groupId` share one allowance. */
  groupId: string | null;
  /** The evaluated substance, where one legal name covers several: ビキシン in アナトー色素. */
  component: LocalizedText | null;
  /** True when the body evaluated the closest material, whose specification can differ. */
  isCounterpart: boolean;
  source: Source;
}

interface EvaluationRecord {
  entryIds: string[];
  component?: LocalizedText;
  body: string;
  year: number;
  status: string;
  mgPerKg?: number;
  expressedAs?: LocalizedText;
  groupId?: string;
  isCounterpart?: boolean;
  url: string;
}

const EVALUATION_RECORDS: EvaluationRecord[] = evaluationRecords;

function buildNote(status: AdiStatus, { mgPerKg, expressedAs }: EvaluationRecord): LocalizedText {
  const template = adiNotes[status];
  if (mgPerKg === undefined) {
    return template;
  }
  const amount = expressedAs
    ? { ja: `${mgPerKg}mg（${expressedAs.ja}として）`, en: `${mgPerKg} mg (as ${expressedAs.en})` }
    : { ja: `${mgPerKg}mg`, en: `${mgPerKg} mg` };
  return {
    ja: template.ja.replace('{amount}', amount.ja),
    en: template.en.replace('{amount}', amount.en),
  };
}

function buildSourceTitle({ component, year }: EvaluationRecord): LocalizedText {
  return component
    ? { ja: `${component.ja}の評価（${year}年）`, en: `${component.en}: evaluation (${year})` }
    : { ja: `安全性の評価（${year}年）`, en: `Safety evaluation (${year})` };
}

function buildEvaluation(record: EvaluationRecord): AdiEvaluation {
  const body = parseEnumValue(EVALUATING_BODIES, record.body);
  const bodyName = getBodyName(body);
  const status = parseEnumValue(ADI_STATUSES, record.status);
  return {
    body,
    bodyName,
    isForeignBody: body !== 'fscj',
    year: record.year,
    status,
    adiMgPerKg: status === 'numeric' ? (record.mgPerKg ?? null) : null,
    expressedAs: record.expressedAs ?? null,
    note: buildNote(status, record),
    groupId: record.groupId ?? null,
    component: record.component ?? null,
    isCounterpart: record.isCounterpart ?? false,
    source: { title: buildSourceTitle(record), url: record.url, body: bodyName },
  };
}

const getEvaluationsByEntryId = createLazyGetter(() => {
  const recordsByPrecedence = EVALUATING_BODIES.flatMap((body) =>
    EVALUATION_RECORDS.filter((record) => record.body === body),
  );
  const evaluationsByEntryId = new Map<string, AdiEvaluation[]>();
  for (const record of recordsByPrecedence) {
    const evaluation = buildEvaluation(record);
    for (const entryId of record.entryIds) {
      evaluationsByEntryId.set(entryId, [...(evaluationsByEntryId.get(entryId) ?? []), evaluation]);
    }
  }
  return evaluationsByEntryId;
});

/** Returns the evaluations of an entry in order of precedence. */
export function getAdiEvaluations(entryId: string): readonly AdiEvaluation[] {
  return getEvaluationsByEntryId().get(entryId) ?? [];
}

/** Returns the ids of the entries that share the allowance of `evaluation`. */
export function findGroupEntryIds({ body, groupId }: AdiEvaluation): string[] {
  return EVALUATION_RECORDS.filter(
    (record) => record.groupId === groupId && record.body === body,
  ).flatMap((record) => record.entryIds);
}
