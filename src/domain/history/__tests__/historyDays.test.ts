import { buildScan } from '@dev/seed/seedScans';

import { getDayRecency } from '../historyDay';
import { groupScansByDay } from '../historyItems';

it.each([
  ['2027-01-02T00:00', 'today'],
  ['2027-01-01T23:59', 'yesterday'],
  ['2027-01-03T00:00', 'thisYear'],
  ['2026-12-31T23:59', 'otherYear'],
])('classifies the local time %s as %s on 2027-01-02', (localTime, expected) => {
  expect(getDayRecency(new Date(localTime), new Date('2027-01-02T00:01'))).toBe(expected);
});

it('starts a group at each local midnight', () => {
  const scans = ['2027-01-02T23:59', '2027-01-02T00:00', '2027-01-01T23:59'].map((localTime) =>
    buildScan({ rawText: '砂糖', createdAt: new Date(localTime).toISOString() }),
  );

  expect(groupScansByDay(scans).map(({ type }) => type)).toEqual([
    'day',
    'scan',
    'scan',
    'day',
    'scan',
  ]);
});
