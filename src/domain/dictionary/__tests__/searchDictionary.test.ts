import fc from 'fast-check';

import { getAllAllergens } from '../allergens';
import { getAllEntries } from '../entries';
import { searchDictionary } from '../searchDictionary';

function searchIds(query: string) {
  return searchDictionary(query).map((item) => item.id);
}

describe('searchDictionary', () => {
  it.each([
    ['a display name', '亜硝酸ナトリウム', 'sodium_nitrite'],
    ['an alias', '重曹', 'sodium_bicarbonate'],
    ['an unlisted spelling', '無水ケイ酸', 'silicon_dioxide'],
    ['a reading in hiragana', 'にゅうかざい', 'emulsifier'],
    ['a reading in katakana', 'ニュウカザイ', 'emulsifier'],
    ['the reading of an alias', 'じゅうそう', 'sodium_bicarbonate'],
    ['an everyday reading', 'あかいろ102', 'red_102'],
    ['half-width kana', 'ｱｽﾊﾟﾙﾃｰﾑ', 'aspartame'],
    ['an English name in upper case', 'XANTHAN GUM', 'xanthan_gum'],
    ['an English alias', 'msg', 'monosodium_glutamate'],
    ['an American spelling', 'caramel color', 'caramel_colours'],
    ['a name with spaces', ' ソルビン酸　K ', 'potassium_sorbate'],
    ['a hyphen typed as ー', 'Lーグルタミン酸', 'l_glutamic_acid'],
    ['a typographic apostrophe', '5’−イノシン酸', 'disodium_5_inosinate'],
    ['an allergen', '卵', 'egg'],
    ['an allergen’s reading', 'らっかせい', 'peanut'],
    ['an everyday word for an allergen', '牛乳', 'milk'],
    ['an allergen’s English name', 'milk', 'milk'],
  ])('ranks the match for %s first', (_caseName, query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each(['951', 'INS 951', 'ins951', 'ＩＮＳ９５１', 'INS No. 951'])(
    'finds aspartame by %s',
    (query) => {
      expect(searchIds(query)).toEqual(['aspartame']);
    },
  );

  it('does not match an INS query against the number in a Japanese name', () => {
    expect(searchIds('INS 102')).toEqual(['yellow_4']);
  });

  it('finds every subtype of an INS number', () => {
    expect(searchIds('INS 500')).toEqual(['sodium_bicarbonate', 'sodium_carbonate']);
  });

  it('ranks a whole name above a prefix, and a prefix above a substring', () => {
    const expectedIds = ['lactic_acid', 'sodium_lactate', 'calcium_stearoyl_lactylate'];
    expect(searchIds('乳酸').filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  it('ranks a prefix of the display name above a prefix of an alias', () => {
    const expectedIds = ['emulsifier', 'calcined_calcium'];
    expect(searchIds('乳').filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  it('ranks a common additive above rare ones that match equally well', () => {
    expect(searchIds('カラメ')[0]).toBe('caramel_colours');
  });

  it('returns an allergen before the additive of the same name', () => {
    expect(searchIds('ゼラチン')).toEqual(['gelatin', 'gelatin_additive']);
  });

  it.each(['', ' 　'])('lists everything for the blank query "%s"', (query) => {
    expect(searchIds(query)).toHaveLength(getAllEntries().length + getAllAllergens().length);
  });

  it.each([
    ['kanji by reading', ['zinc_salts', 'egg', 'emulsifier', 'folic_acid']],
    ['voiced kana with unvoiced kana', ['gum_base', 'carrageenan']],
    ['names without their Latin prefix', ['l_ascorbic_acid', 'aspartame', 'beta_carotene']],
    ['numbers by value', ['red_2', 'red_40', 'red_102']],
  ])('sorts %s', (_caseName, expectedIds) => {
    expect(searchIds('').filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  it.each(['ありえないなまえ', '.*', '(', '|', '\\', '{{name}}'])(
    'finds nothing for %s',
    (query) => {
      expect(searchIds(query)).toEqual([]);
    },
  );

  it('finds nothing for a very long query', () => {
    expect(searchIds('あ'.repeat(100_000))).toEqual([]);
  });

  it('does not throw for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(() => searchDictionary(query)).not.toThrow();
      }),
      { seed: 1 },
    );
  });

  it('finds every entry by each of its names', () => {
    const missedNames = getAllEntries().flatMap((entry) =>
      [...entry.names, entry.englishName].filter((name) => !searchIds(name).includes(entry.id)),
    );
    expect(missedNames).toEqual([]);
  });
});
