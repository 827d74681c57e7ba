import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { buildProfile } from '@dev/seed/seedStorage';

import { findAvoidHits } from '../findAvoidHits';

function findHits(text, avoidList) {
  return findAvoidHits(analyzeLabel(text), buildProfile(avoidList));
}

function findHitIds(text, avoidList) {
  return findHits(text, avoidList).map(({ id }) => id);
}

it('finds nothing for an empty avoid list', () => {
  expect(findHits('小麦粉、卵／乳化剤', {})).toEqual([]);
});

describe('allergens', () => {
  it.each([
    ['declared', '小麦粉、砂糖'],
    ['uncertain', '砂糖、（一部に小表を含む）'],
    ['implied', '米、しょうゆ'],
    ['precautionary', '米、食塩\n本品は小麦を含む製品と共通の設備で製造しています。'],
  ])('counts a %s allergen', (matchType, text) => {
    expect(findHits(text, { avoidAllergenIds: ['wheat'] })).toMatchObject([
      { id: 'wheat', match: { matchType } },
    ]);
  });

  it('counts an allergen once however often it is printed', () => {
    const text = '全粉乳、バター、（一部に乳成分を含む）';

    expect(findHitIds(text, { avoidAllergenIds: ['milk'] })).toEqual(['milk']);
  });

  it('does not count a related food', () => {
    expect(findHits('大麦、砂糖', { avoidAllergenIds: ['wheat'] })).toEqual([]);
  });
});

describe('additives', () => {
  it.each([
    ['the entry itself', 'red_102', '着色料（赤102）', 'red_102'],
    ['a member of an avoided class', 'caramel_colours', 'カラメルⅠ', 'caramel_1'],
    ['an avoided collective name', 'emulsifier', '乳化剤', 'emulsifier'],
    ['a member of an avoided collective name', 'glazing_agent', 'シェラック', 'shellac'],
    ['a class within an avoided class', 'vitamin_c', 'アスコルビン酸', 'ascorbic_acid'],
    [
      'a substance printed under an avoided use',
      'binder',
      '結着剤（カゼインNa）',
      'sodium_caseinate',
    ],
    ['a substance with the purpose of an avoided use', 'colour', 'カラメル色素', 'caramel_colours'],
  ])('is certain of %s', (_, avoidedId, printedText, expectedId) => {
    expect(findHits(`砂糖／${printedText}`, { avoidAdditiveIds: [avoidedId] })).toMatchObject([
      { id: expectedId, isCertain: true },
    ]);
  });

  it.each([
    ['a class that includes the avoided entry', 'caramel_4', 'カラメル色素', 'caramel_colours'],
    ['a class wider than the avoided class', 'ascorbic_acid', 'V.C', 'vitamin_c'],
  ])('reports %s as possible', (_, avoidedId, printedText, expectedId) => {
    expect(findHits(`砂糖／${printedText}`, { avoidAdditiveIds: [avoidedId] })).toMatchObject([
      { id: expectedId, isCertain: false },
    ]);
  });

  it.each([
    ['another member of the same class', 'caramel_4', 'カラメルⅠ'],
    ['a collective name that can cover the avoided entry', 'vegetable_lecithin', '乳化剤'],
    ['a collective name that shares members with the avoided one', 'acidulant', 'pH調整剤'],
    ['anything for an id that the dictionary lacks', 'from_a_later_version', '乳化剤'],
  ])('does not count %s', (_, avoidedId, printedText) => {
    expect(findHits(`砂糖／${printedText}`, { avoidAdditiveIds: [avoidedId] })).toEqual([]);
  });
});

describe('purposes', () => {
  it('counts each additive of the purpose', () => {
    const text = '砂糖／着色料（赤102）、香料、クチナシ色素';

    expect(findHitIds(text, { avoidPurposes: ['colour'] })).toEqual([
      'red_102',
      'gardenia_colours',
    ]);
  });

  it('goes by the purpose printed on the label', () => {
    expect(findHitIds('緑茶／酸化防止剤（V.C）', { avoidPurposes: ['antioxidant'] })).toEqual([
      'vitamin_c',
    ]);
  });

  it('counts an additive whose second printed purpose is avoided', () => {
    const text = '砂糖／酸化防止剤（V.C）、保存料（V.C）';

    expect(findHitIds(text, { avoidPurposes: ['preservative'] })).toEqual(['vitamin_c']);
  });

  it('counts once an additive that is avoided by id, purpose and word', () => {
    const avoidList = {
      avoidAdditiveIds: ['red_102'],
      avoidPurposes: ['colour'],
      avoidWords: ['赤102'],
    };

    expect(findHitIds('砂糖／着色料（赤102）', avoidList)).toEqual(['red_102']);
  });
});

describe('own words', () => {
  it.each([
    ['たらこ', 'タラコ'],
    ['ヘーゼルナッツ', 'ﾍｰｾﾞﾙﾅｯﾂﾍﾟｰｽﾄ'],
    ['ヘーゼルナッツ', 'へ一ゼルナツツ'],
    ['ｍｃｔ オイル', 'MCTオイル'],
    ['ヘーゼルナッツ', 'ヘーゼル\nナッツ'],
    ['たらこ', 'ソース（たらこ、食塩）'],
    ['一味', 'ゆず一味'],
    ['一味', 'ー味唐辛子'],
    ['一味', 'カレー味の一味'],
  ])('finds %s in %j', (word, printedText) => {
    expect(findHits(`砂糖、${printedText}、食塩`, { avoidWords: [word] })).toMatchObject([
      { type: 'word', word },
    ]);
  });

  it('counts a word once and lists each ingredient that has it', () => {
    expect(findHits('たらこ、たらこソース', { avoidWords: ['たらこ', 'タラコ'] })).toMatchObject([
      { ingredients: [{ text: 'たらこ' }, { text: 'たらこソース' }] },
    ]);
  });

  it.each([
    ['another field', '原材料名 米、食塩\n製造者 たらこ食品株式会社'],
    ['a free-from claim', '原材料名 米、食塩\nたらこ不使用'],
    ['two neighboring ingredients', 'すけそうたら、こんぶ'],
  ])('does not find a word in %s', (_, text) => {
    expect(findHits(text, { avoidWords: ['たらこ'] })).toEqual([]);
  });

  it.each([
    ['一味', 'カレー味パウダー'],
    ['三つ葉', 'ハチミツ葉酸グミ'],
  ])('does not find the kanji word %s within the kana of %s', (word, text) => {
    expect(findHits(text, { avoidWords: [word] })).toEqual([]);
  });

  it.each([
    ['ピーナッツ', '落花生', 'peanut'],
    ['たまご', '全卵', 'egg'],
    ['牛乳', '脱脂粉乳', 'milk'],
    ['Sesame', 'すりごま', 'sesame'],
    ['そば', '米\n本品はそばを含む製品と共通の設備で製造しています。', 'buckwheat'],
  ])('takes the word %s for its allergen in %j', (word, text, expectedId) => {
    expect(findHitIds(text, { avoidWords: [word] })).toEqual([expectedId]);
  });

  it('does not take the word チーズ for all milk', () => {
    expect(findHits('脱脂粉乳', { avoidWords: ['チーズ'] })).toEqual([]);
  });

  it.each(['.*', '(', '[', '\\', '{{name}}', '', '　'])('treats %j as plain text', (word) => {
    expect(findHits('砂糖、たれ（食塩）', { avoidWords: [word] })).toEqual([]);
  });

  it.each([
    ['小麦', 'wheat', '小麦粉'],
    ['バター', 'milk', '発酵バター'],
    ['そば茶', 'buckwheat', 'そば茶'],
  ])('counts the word %s once with the avoided allergen %s', (word, allergenId, text) => {
    expect(findHitIds(text, { avoidWords: [word], avoidAllergenIds: [allergenId] })).toEqual([
      allergenId,
    ]);
  });

  it('counts once a word that names the use of a counted additive', () => {
    const avoidList = { avoidWords: ['着色料'], avoidPurposes: ['colour'] };

    expect(findHitIds('砂糖／着色料（赤102）', avoidList)).toEqual(['red_102']);
  });

  it('does not count again a word that occurs only in counted additives', () => {
    const avoidList = { avoidWords: ['色素'], avoidPurposes: ['colour'] };

    expect(findHitIds('砂糖／カラメル色素、クチナシ色素', avoidList)).toEqual([
      'caramel_colours',
      'gardenia_colours',
    ]);
  });

  it('counts a word apart from an allergen that only shares its ingredient', () => {
    const avoidList = { avoidWords: ['たらこ'], avoidAllergenIds: ['milk'] };

    expect(findHitIds('たらこバターソース', avoidList)).toEqual(['milk', 'word:タラコ']);
  });

  it('keeps highlighting the other ingredients of a word that counts with an additive', () => {
    const avoidList = { avoidWords: ['カラメル'], avoidPurposes: ['colour'] };

    const [hit] = findHits('カラメルソース／着色料（カラメル）', avoidList);

    expect(hit.ranges).toContainEqual({ start: 0, end: 7 });
  });
});
