import { z } from 'zod';

import { getAllAllergens } from '@/domain/dictionary/allergens';
import { EVIDENCE_GRADES } from '@/domain/dictionary/dictionaryEntry';
import { getAllEntries } from '@/domain/dictionary/entries';

import { getAdditiveIds, getMatchTypes } from './analysisQueries';
import additiveSpellings from '../data/additiveSpellings.json';
import allergenTerms from '../data/allergenTerms.json';
import ambiguousAdditiveNames from '../data/ambiguousAdditiveNames.json';
import characterFolding from '../data/characterFolding.json';
import commonAdditiveNames from '../data/commonAdditiveNames.json';
import commonFoods from '../data/commonFoods.json';
import fieldHeadings from '../data/fieldHeadings.json';
import placeNames from '../data/placeNames.json';
import wholeItemTerms from '../data/wholeItemTerms.json';
import { isDefiniteTerm, readAllergenTerms, TERM_KINDS } from '../lexicon/allergenTerms';
import { findWord, getLexicon } from '../lexicon/lexicon';
import { toKey } from '../text/characterFolding';
import { normalizeText } from '../text/normalizeText';

const evidence = z.enum(EVIDENCE_GRADES);
const names = z
  .array(z.string().min(1))
  .min(1)
  .refine((values) => new Set(values).size === values.length, 'duplicate value');
const allergenId = z.enum(getAllAllergens().map(({ id }) => id));
const entryId = z.enum(getAllEntries().map(({ id }) => id));

describe('the data files', () => {
  it.each([
    [
      'additiveSpellings',
      additiveSpellings,
      z.strictObject({ evidence, spellingsByEntryId: z.partialRecord(entryId, names) }),
    ],
    [
      'allergenTerms',
      allergenTerms,
      z.record(allergenId, z.partialRecord(z.enum(TERM_KINDS), z.partialRecord(evidence, names))),
    ],
    [
      'ambiguousAdditiveNames',
      ambiguousAdditiveNames,
      z.strictObject({ evidence, usuallyAdditive: names, usuallyFood: names }),
    ],
    [
      'characterFolding',
      characterFolding,
      z.strictObject({
        evidence,
        equivalents: z.record(z.string().length(1), z.string()),
        spaces: z.string(),
        confusables: names,
      }),
    ],
    ['commonAdditiveNames', commonAdditiveNames, z.strictObject({ evidence, names })],
    ['commonFoods', commonFoods, z.strictObject({ evidence, names })],
    [
      'fieldHeadings',
      fieldHeadings,
      z.strictObject({ evidence, otherHeadings: z.array(z.string().regex(/^\p{L}+$/u)) }),
    ],
    ['placeNames', placeNames, z.strictObject({ evidence, names })],
    ['wholeItemTerms', wholeItemTerms, z.strictObject({ evidence, terms: names })],
  ])('%s.json fits its schema', (_fileName, data, schema) => {
    expect(schema.safeParse(data).error).toBeUndefined();
  });

  it('refer only to additive names that the dictionary has', () => {
    const referencedNames = [
      ...ambiguousAdditiveNames.usuallyAdditive,
      ...ambiguousAdditiveNames.usuallyFood,
      ...commonAdditiveNames.names,
    ];

    expect(referencedNames.filter((name) => !findWord(toKey(name))?.entry)).toEqual([]);
  });

  it('mark only existing allergen terms as whole-item', () => {
    const spellings = readAllergenTerms().map(({ spelling }) => spelling);

    expect(wholeItemTerms.terms.filter((term) => !spellings.includes(term))).toEqual([]);
  });

  it('spell each word so that toKey equals the key of the same text on a label', () => {
    const words = [...getLexicon().wordsByKey.values()];

    expect(words.filter(({ spelling }) => toKey(spelling) !== normalizeText(spelling).key)).toEqual(
      [],
    );
  });

  it('list confusable characters in their folded form', () => {
    expect(characterFolding.confusables.filter((group) => toKey(group) !== group)).toEqual([]);
  });
});

describe('every name', () => {
  it('of an additive finds its own entry and no other', () => {
    const mismatches = getAllEntries().flatMap((entry) =>
      [...entry.names, ...entry.spellingVariants].filter(
        (name) => getAdditiveIds(`米/${name}`).join() !== entry.id,
      ),
    );

    expect(mismatches).toEqual([]);
  });

  it('of an allergen is declared by a declaration', () => {
    const mismatches = getAllAllergens().flatMap((allergen) =>
      allergen.names.filter(
        (name) => getMatchTypes(`（一部に${name}を含む）`)[allergen.id] !== 'declared',
      ),
    );

    expect(mismatches).toEqual([]);
  });

  it('of a food that certainly contains an allergen is declared', () => {
    const mismatches = readAllergenTerms().filter(
      (term) =>
        isDefiniteTerm(term) &&
        getMatchTypes(`米、${term.spelling}、食塩`)[term.allergenId] !== 'declared',
    );

    expect(mismatches).toEqual([]);
  });

  it('that only resembles an allergen does not report it', () => {
    const mismatches = readAllergenTerms().filter(
      (term) =>
        ['unrelated', 'prose', 'outOfScope'].includes(term.kind) &&
        term.allergenId in getMatchTypes(`米、${term.spelling}/香料`),
    );

    expect(mismatches).toEqual([]);
  });
});
