import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { buildProfile } from '@dev/seed/seedStorage';

import { compareLabels } from '../compareLabels';

/** Formats each row as its item's id and its cells; an avoided cell ends in `!`. */
function formatRows(texts: string[], avoidList = {}) {
  const rows = compareLabels(texts.map(analyzeLabel), buildProfile(avoidList));
  return rows.map(({ item, cells }) => [
    item.id,
    ...cells.map((cell) => cell && cell.presence + (cell.isAvoided ? '!' : '')),
  ]);
}

it("lists each allergen once, in the dictionary's order", () => {
  expect(formatRows(['大豆、小麦粉', '小麦粉'])).toEqual([
    ['wheat', 'declared', 'declared'],
    ['soybean', 'declared', null],
  ]);
});

it('orders additives by purpose', () => {
  expect(formatRows(['砂糖／香料', '砂糖／着色料（赤102）'])).toEqual([
    ['red_102', null, 'declared'],
    ['flavouring', 'declared', null],
  ]);
});

it('puts avoided rows first', () => {
  expect(formatRows(['小麦粉', '大豆'], { avoidAllergenIds: ['soybean'] })).toEqual([
    ['soybean', null, 'declared!'],
    ['wheat', 'declared', null],
  ]);
});

it.each([
  ['砂糖、（一部に小表を含む）', 'uncertain!'],
  ['しょうゆ', 'implied!'],
  ['原材料名 砂糖\n本品は小麦を含む製品と共通の設備で製造しています。', 'precautionary!'],
])('keeps the match type of an avoided allergen in %j', (text, expectedCell) => {
  expect(formatRows([text, '砂糖'], { avoidAllergenIds: ['wheat'] })[0]).toEqual([
    'wheat',
    expectedCell,
    null,
  ]);
});

it('marks a class name that may stand for an avoided additive', () => {
  expect(formatRows(['砂糖／カラメル色素', '砂糖'], { avoidAdditiveIds: ['caramel_4'] })).toEqual([
    ['caramel_colours', 'possible!', null],
  ]);
});

it('marks an additive only on the label that prints it for an avoided purpose', () => {
  const rows = formatRows(['砂糖／甘味料（グリシン）', '砂糖／グリシン'], {
    avoidPurposes: ['sweetener'],
  });

  expect(rows).toEqual([['glycine', 'declared!', 'declared']]);
});

it("has a row only for those of the user's words that a label has", () => {
  expect(formatRows(['砂糖、抹茶', '砂糖'], { avoidWords: ['抹茶', 'たらこ'] })).toEqual([
    ['word:抹茶', 'declared!', null],
  ]);
});

it('has no second row for a word that is counted as an allergen', () => {
  const rows = formatRows(['小麦粉', '砂糖'], {
    avoidAllergenIds: ['wheat'],
    avoidWords: ['小麦'],
  });

  expect(rows).toEqual([['wheat', 'declared!', null]]);
});

it('shows a word as present on a label where it is counted as an allergen', () => {
  const rows = formatRows(['全粉乳', '乳酸菌'], { avoidAllergenIds: ['milk'], avoidWords: ['乳'] });

  expect(rows).toContainEqual(['word:乳', 'declared', 'declared!']);
});
