import { buildScan } from '@dev/seed/seedScans';

import { findExampleScan } from '../exampleResult';

function findExampleId(seeds) {
  return findExampleScan(seeds.map(buildScan))?.id;
}

it('skips a scan whose only finding is in an outdated summary', () => {
  const seeds = [
    { rawText: '米、食塩', matchedAdditiveIds: ['emulsifier'] },
    { rawText: '小麦粉' },
  ];

  expect(findExampleId(seeds)).toBe('scan-2');
});

it('ignores scans older than the newest 20', () => {
  const seeds = [...Array(20).fill({ rawText: '米、食塩' }), { rawText: '小麦粉' }];

  expect(findExampleId(seeds)).toBeUndefined();
});
