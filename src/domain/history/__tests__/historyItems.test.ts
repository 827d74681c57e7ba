import { buildScan } from '@dev/seed/seedScans';

import { groupScansByDay } from '../historyItems';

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
