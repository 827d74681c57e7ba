import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { groupAdditives, sortAllergens } from '../displayOrder';

it('sorts avoided allergens before mandatory ones, and those before the rest', () => {
  const { allergens } = analyzeLabel('ごま、小麦粉、りんご');

  expect(sortAllergens(allergens, ['apple']).map(({ allergenId }) => allergenId)).toEqual([
    'apple',
    'wheat',
    'sesame',
  ]);
});

it('sorts an avoided additive and its group first', () => {
  const { additives } = analyzeLabel('砂糖／保存料（ソルビン酸K）、着色料（クチナシ、赤102）');

  expect(groupAdditives(additives, ['red_102'])).toMatchObject([
    { purpose: 'colour', matches: [{ entryId: 'red_102' }, { entryId: 'gardenia_colours' }] },
    { purpose: 'preservative' },
  ]);
});
