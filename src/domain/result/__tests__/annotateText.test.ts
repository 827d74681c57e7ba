import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { buildProfile } from '@dev/seed/seedStorage';

import { annotateText } from '../annotateText';

function getSegments(text, avoidList = {}) {
  const analysis = analyzeLabel(text);
  return annotateText(analysis, findAvoidHits(analysis, buildProfile(avoidList)));
}

it('marks allergens, indirect allergens and additives', () => {
  expect(getSegments('卵、しょうゆ／香料')).toEqual([
    { text: '卵', mark: 'allergen' },
    { text: '、', mark: null },
    { text: 'しょうゆ', mark: 'indirect' },
    { text: '／', mark: null },
    { text: '香料', mark: 'flavouring' },
  ]);
});

it('marks an additive that is made from an allergen as the allergen', () => {
  expect(getSegments('カゼインNa')).toEqual([{ text: 'カゼインNa', mark: 'allergen' }]);
});

it('gives the avoided mark precedence', () => {
  expect(getSegments('カゼインNa', { avoidAllergenIds: ['milk'] })).toEqual([
    { text: 'カゼインNa', mark: 'avoided' },
  ]);
});

it.each([
  ['砂糖、小\r\n麦粉、食塩', '砂糖、小麦粉、食塩'],
  ['砂糖、\n食塩\n／香料', '砂糖、食塩／香料'],
  ['名称 米菓\n原材料名 米、食塩', '名称 米菓\n原材料名 米、食塩'],
  ['𩸽、食塩', '𩸽、食塩'],
])('displays %j as %j', (text, expectedText) => {
  expect(
    getSegments(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(expectedText);
});
