import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { buildProfile } from '@dev/seed/seedStorage';

import { findAvoidNotes } from '../findAvoidNotes';

function findNotes(text, avoidList) {
  return findAvoidNotes(analyzeLabel(text), buildProfile(avoidList));
}

it.each([
  ['山羊乳', 'milk'],
  ['大麦', 'wheat'],
  ['魚介エキス', 'shrimp'],
])('notes %s for someone who avoids %s', (printedText, allergenId) => {
  expect(findNotes(`砂糖、${printedText}`, { avoidAllergenIds: [allergenId] })).toEqual([
    { type: 'relatedFood', printedText, allergenIds: [allergenId] },
  ]);
});

it('gives one note for a food that is related to several avoided allergens', () => {
  expect(findNotes('魚介エキス', { avoidAllergenIds: ['shrimp', 'crab'] })).toMatchObject([
    { allergenIds: ['shrimp', 'crab'] },
  ]);
});

it('does not note a food that is related to an allergen that is not avoided', () => {
  expect(findNotes('大麦', { avoidAllergenIds: ['milk'] })).toEqual([]);
});

it("notes the user's word in a shared-equipment statement", () => {
  const text = '砂糖、食塩\n本品はﾍｰｾﾞﾙ\nﾅｯﾂを含む製品と共通の設備で製造しています。';

  expect(findNotes(text, { avoidWords: ['ヘーゼルナッツ'] })).toEqual([
    { type: 'mentionedWord', printedText: 'ヘーゼルナッツ' },
  ]);
});

it.each(['砂糖、ヘーゼルナッツ', '砂糖、食塩'])(
  "does not note the user's word for the list %s",
  (text) => {
    expect(findNotes(text, { avoidWords: ['ヘーゼルナッツ'] })).toEqual([]);
  },
);

it.each([
  ['一味', '名称 カレー味せんべい\n原材料名 米、食塩'],
  ['さけ', '原材料名 米、食塩\n保存方法 直射日光をさけて保存'],
  ['卵', '米、食塩\n本品は卵を含む製品と共通の設備で製造しています。'],
])('does not note the word %s for %j', (word, text) => {
  expect(findNotes(text, { avoidWords: [word] })).toEqual([]);
});

it.each(['vegetable_lecithin', 'lecithin'])('notes that 乳化剤 can cover %s', (entryId) => {
  expect(findNotes('砂糖／乳化剤、香料', { avoidAdditiveIds: [entryId] })).toEqual([
    { type: 'collectiveName', printedText: '乳化剤', entryIds: [entryId] },
  ]);
});

it('does not note a collective name that is already a hit', () => {
  expect(findNotes('砂糖／乳化剤', { avoidAdditiveIds: ['emulsifier', 'lecithin'] })).toEqual([]);
});

it('does not note that one collective name can cover another', () => {
  expect(findNotes('砂糖／pH調整剤', { avoidAdditiveIds: ['acidulant'] })).toEqual([]);
});
