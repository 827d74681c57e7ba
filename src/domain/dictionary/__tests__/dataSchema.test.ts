import { z } from 'zod';

import { ADI_STATUSES, EVALUATING_BODIES } from '../adiEvaluations';
import { ALLERGEN_TIERS } from '../allergens';
import adiEvaluations from '../data/adiEvaluations.json';
import allergens from '../data/allergens.json';
import classNames from '../data/classNames.json';
import collectiveNames from '../data/collectiveNames.json';
import designatedAdditives from '../data/designatedAdditives.json';
import existingAdditives from '../data/existingAdditives.json';
import generalFoodAdditives from '../data/generalFoodAdditives.json';
import publicBodies from '../data/publicBodies.json';
import sources from '../data/sources.json';
import unlistedNames from '../data/unlistedNames.json';
import useNames from '../data/useNames.json';
import uses from '../data/uses.json';
import { EVIDENCE_GRADES } from '../dictionaryEntry';
import { PURPOSES } from '../purpose';

const PUBLIC_BODY_HOST = /(\.go\.jp|\.lg\.jp|\.metro\.tokyo\.jp|\.who\.int|\.europa\.eu)$/;
const JOURNAL_HOST = /^(doi\.org|www\.jstage\.jst\.go\.jp)$/;
// The EFSA Journal and the Food Safety Commission's journal publish those bodies' own reports.
const OWN_REPORT_PATH =
  /^\/(10\.2903\/j\.efsa\.|10\.14252\/foodsafetyfscj\.|article\/foodsafetyfscj\/)/;
const STATUSES_WITH_VALUE = ['numeric', 'mtdi', 'pmtdi', 'ptwi', 'twi'];

const publicBodyUrl = z.url({ protocol: /^https?$/ }).refine((url) => {
  const { hostname, pathname } = new URL(url);
  return JOURNAL_HOST.test(hostname)
    ? OWN_REPORT_PATH.test(pathname)
    : PUBLIC_BODY_HOST.test(hostname);
}, 'url is not a public body’s');

const text = z.string().regex(/^\S(.*\S)?$/);
const name = text.refine((value) => value === value.normalize('NFKC'), 'name is not in NFKC');
const localizedText = z.strictObject({ ja: text, en: text });
const id = z.string().regex(/^[a-z\d]+(_[a-z\d]+)*$/);
const useId = z.enum(Object.keys(uses));
const sourceId = z.enum(Object.keys(sources));
const substanceId = z.enum(
  [...designatedAdditives, ...existingAdditives, ...generalFoodAdditives, ...unlistedNames].map(
    (record) => record.id,
  ),
);
const grade = z.enum(EVIDENCE_GRADES);
const sourcedGrade = grade.exclude(['recalled']);

function createSetSchema(element: z.ZodType<string>) {
  return z
    .array(element)
    .min(1)
    .refine((values) => new Set(values).size === values.length, 'array has duplicates');
}

const namedRecord = z.strictObject({
  id,
  names: createSetSchema(name),
  spellingVariants: createSetSchema(name).optional(),
  kanaAliases: createSetSchema(z.string().regex(/^[ぁ-ゖー\d]+$/)),
  englishName: text,
});

const entryRecord = namedRecord
  .extend({
    englishAliases: createSetSchema(text).optional(),
    insNumbers: createSetSchema(z.string().regex(/^\d{3,4}[a-z]?(\([ivx]+\))?$/)).optional(),
    use: useId,
    otherUses: createSetSchema(useId).optional(),
    covers: createSetSchema(substanceId).optional(),
    isCoversComplete: z.literal(true).optional(),
    delistedOn: z.iso.date().optional(),
    description: localizedText.optional(),
    sourceIds: createSetSchema(sourceId).optional(),
    evidence: z.strictObject({
      name: grade,
      use: grade,
      covers: sourcedGrade.optional(),
      description: sourcedGrade.optional(),
    }),
  })
  .refine((record) => !record.covers?.includes(record.id), 'covers includes the entry itself')
  .refine(
    (record) => 'covers' in record === 'covers' in record.evidence,
    'covers and evidence.covers must both be set',
  )
  .refine(
    (record) => 'description' in record === 'description' in record.evidence,
    'description and evidence.description must both be set',
  );

const classRecord = entryRecord.refine(
  (record) => (record.covers?.length ?? 0) >= 2,
  'a class must cover at least 2 substances',
);

const collectiveRecord = classRecord.refine(
  (record) => record.evidence.covers !== 'derived',
  'the members of a collective name must be read in a source',
);

const evaluationRecord = z
  .strictObject({
    entryIds: createSetSchema(substanceId),
    component: localizedText.optional(),
    body: z.enum(EVALUATING_BODIES),
    year: z.int().min(1956),
    status: z.enum(ADI_STATUSES),
    mgPerKg: z.number().positive().optional(),
    expressedAs: localizedText.optional(),
    groupId: id.optional(),
    isCounterpart: z.literal(true).optional(),
    url: publicBodyUrl,
    evidence: z.enum(['primary', 'secondary']),
  })
  .refine(
    (record) => 'mgPerKg' in record === STATUSES_WITH_VALUE.includes(record.status),
    'mgPerKg does not agree with status',
  );

const sourceRecord = z.strictObject({
  title: localizedText,
  body: z.enum(Object.keys(publicBodies)),
  url: publicBodyUrl,
});

const useRecord = z.strictObject({
  purpose: z.enum(PURPOSES),
  name: localizedText,
  description: localizedText,
  sourceIds: z.array(sourceId),
});

describe('dictionary data files', () => {
  it.each([
    ['designatedAdditives', z.array(entryRecord).length(476), designatedAdditives],
    ['existingAdditives', z.array(entryRecord).length(357), existingAdditives],
    ['generalFoodAdditives', z.array(entryRecord).length(106), generalFoodAdditives],
    ['collectiveNames', z.array(collectiveRecord).length(14), collectiveNames],
    ['classNames', z.array(classRecord), classNames],
    ['useNames', z.array(entryRecord), useNames],
    ['unlistedNames', z.array(entryRecord), unlistedNames],
    ['allergens', z.array(namedRecord.extend({ tier: z.enum(ALLERGEN_TIERS) })), allergens],
    ['adiEvaluations', z.array(evaluationRecord), adiEvaluations],
    ['sources', z.record(id, sourceRecord), sources],
    ['uses', z.record(id, useRecord), uses],
    ['publicBodies', z.record(id, localizedText), publicBodies],
  ])('%s.json matches its schema', (_fileName, schema, data) => {
    expect(schema.safeParse(data).error?.issues).toBeUndefined();
  });

  it.each([
    'https://example.com/www.caa.go.jp',
    'https://www.caa.go.jp.example.com/',
    'https://doi.org/10.1000/182',
    'https://www.jstage.jst.go.jp/article/other/1',
  ])('rejects %s as a source', (url) => {
    expect(publicBodyUrl.safeParse(url).success).toBe(false);
  });
});
