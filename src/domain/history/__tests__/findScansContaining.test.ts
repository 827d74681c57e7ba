import { getAllergen } from '@/domain/dictionary/allergens';
import { getEntry } from '@/domain/dictionary/entries';
import { buildScan } from '@dev/seed/seedScans';

import { findScansContaining } from '../findScansContaining';

const SCANS = ['卵／着色料（赤102）', '砂糖／クエン酸', '砂糖／膨張剤'].map((rawText, index) =>
  buildScan({ rawText }, index),
);

function findScanTexts(item) {
  return findScansContaining(item, SCANS).map(({ rawText }) => rawText);
}

it('finds the scans with an allergen', () => {
  expect(findScanTexts({ type: 'allergen', id: 'egg', allergen: getAllergen('egg') })).toEqual([
    '卵／着色料（赤102）',
  ]);
});

it('finds the scans with a member of a use', () => {
  expect(findScanTexts({ type: 'entry', id: 'colour', entry: getEntry('colour') })).toEqual([
    '卵／着色料（赤102）',
  ]);
});

it('finds a collective name only where it is printed', () => {
  const item = { type: 'entry', id: 'raising_agent', entry: getEntry('raising_agent') };

  expect(findScanTexts(item)).toEqual(['砂糖／膨張剤']);
});

it('finds a collective name that is printed before its substance', () => {
  const item = { type: 'entry', id: 'acidulant', entry: getEntry('acidulant') };
  const scan = buildScan({ rawText: '砂糖／酸味料（クエン酸）' });

  expect(findScansContaining(item, [scan])).toEqual([scan]);
});
