import { toSearchKey } from '@/domain/text/searchKey';

import { getAllAllergens } from '../allergens';
import type { DictionaryEntry } from '../dictionaryEntry';
import { findEntry, getAllEntries, getEntry, getListedAdditiveCount } from '../entries';
import { getDisplayName } from '../getDisplayName';

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findIds(predicate: (entry: DictionaryEntry) => boolean) {
  return getAllEntries()
    .filter(predicate)
    .map((entry) => entry.id);
}

function listLabelNames(entry: DictionaryEntry) {
  return [...entry.names, ...entry.spellingVariants];
}

describe('the dictionary', () => {
  it('counts 833 listed additives', () => {
    expect(getListedAdditiveCount()).toBe(833);
  });

  it('marks 14 entries as collective', () => {
    expect(findIds((entry) => entry.isCollective)).toHaveLength(14);
  });

  it('gives every entry and allergen a unique id', () => {
    const ids = [...getAllEntries(), ...getAllAllergens()].map(({ id }) => id);
    expect(findDuplicates(ids)).toEqual([]);
  });

  it('gives each label name to one entry', () => {
    expect(findDuplicates(getAllEntries().flatMap(listLabelNames).map(toSearchKey))).toEqual([]);
  });

  it('gives every entry a unique English name', () => {
    expect(findDuplicates(getAllEntries().map((entry) => entry.englishName))).toEqual([]);
  });

  it('explains every entry in both languages', () => {
    expect(findIds(({ explanation }) => !explanation.ja || !explanation.en)).toEqual([]);
  });

  it('links every entry to a source', () => {
    expect(findIds((entry) => entry.sources.length === 0)).toEqual([]);
  });

  it('lists a link once for each entry', () => {
    expect(
      findIds(({ sources }) => findDuplicates(sources.map(({ url }) => url)).length > 0),
    ).toEqual([]);
  });

  it('marks only the 8 delistings that a source names', () => {
    expect(findIds((entry) => entry.delistedOn !== null)).toHaveLength(8);
  });

  it.each([
    ['無水ケイ酸', 'silicon_dioxide'],
    ['無水亜硫酸', 'sulfur_dioxide'],
    ['乳化剤', 'emulsifier'],
    ['加工でん粉', 'modified_starch'],
    ['V.C', 'vitamin_c'],
    ['カラメル', 'caramel_colours'],
    ['にがり', 'nigari'],
    ['こんにゃく用凝固剤', 'konjac_coagulant'],
  ])('has %s as a name of %s', (name, expectedId) => {
    expect(findIds((entry) => listLabelNames(entry).includes(name))).toEqual([expectedId]);
  });
});

describe('getEntry', () => {
  it('lists the members of a class', () => {
    expect(getEntry('caramel_colours')).toMatchObject({
      kind: 'class',
      covers: ['caramel_1', 'caramel_2', 'caramel_3', 'caramel_4'],
      isCoversComplete: true,
    });
  });

  it('marks a partly sourced member list as incomplete', () => {
    expect(getEntry('emulsifier').isCoversComplete).toBe(false);
  });

  it('gives a use name the additives that have that main use', () => {
    expect(getEntry('colour_fixative').covers).toEqual([
      'sodium_nitrite',
      'potassium_nitrate',
      'sodium_nitrate',
    ]);
  });

  it('names the exact use of an additive whose purpose is other', () => {
    expect(getEntry('sodium_nitrite')).toMatchObject({
      purpose: 'other',
      use: { name: { ja: '発色剤' } },
    });
  });

  it.each([
    ['agar', 'thickener'],
    ['smoke_flavouring', 'flavouring'],
    ['carbon_dioxide', 'other'],
  ])('groups %s under %s', (entryId, expectedPurpose) => {
    expect(getEntry(entryId).purpose).toBe(expectedPurpose);
  });

  it('links to the evaluation behind its ADI', () => {
    expect(getEntry('advantame').sources[0]).toMatchObject({
      title: { ja: '安全性の評価（2013年）' },
      body: { ja: '食品安全委員会' },
    });
  });

  it('throws for an unknown id', () => {
    expect(() => getEntry('sugar')).toThrow('entryId=sugar is not in the dictionary');
  });
});

describe('findEntry', () => {
  it.each(['sugar', '', 'constructor'])('returns undefined for the id "%s"', (entryId) => {
    expect(findEntry(entryId)).toBeUndefined();
  });
});

describe('getDisplayName', () => {
  it.each([
    ['ja', '食用赤色102号'],
    ['en', 'Red No. 102'],
  ] as const)('returns the %s display name', (language, expectedName) => {
    expect(getDisplayName(getEntry('red_102'), language)).toBe(expectedName);
  });
});
