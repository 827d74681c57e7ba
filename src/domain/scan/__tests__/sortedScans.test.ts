import { buildScan } from '@dev/seed/seedScans';

import { upsertScans } from '../sortedScans';

function buildDatedScan(id: string, day: number, rawText = '砂糖') {
  return buildScan({ id, rawText, createdAt: `2027-01-0${day}T00:00:00.000Z` });
}

const SCANS = [buildDatedScan('b', 5), buildDatedScan('a', 3)];

it.each([
  [6, ['new', 'b', 'a']],
  [4, ['b', 'new', 'a']],
  [3, ['b', 'new', 'a']],
  [2, ['b', 'a', 'new']],
])('inserts a scan of day %i in the order of the storage keys', (day, expectedIds) => {
  expect(upsertScans(SCANS, [buildDatedScan('new', day)]).map(({ id }) => id)).toEqual(expectedIds);
});

it('replaces a scan that is already listed', () => {
  const scans = upsertScans(SCANS, [buildDatedScan('a', 3, '食塩')]);

  expect(scans.map(({ rawText }) => rawText)).toEqual(['砂糖', '食塩']);
});
