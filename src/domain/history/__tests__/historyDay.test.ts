import { getDayRecency } from '../historyDay';

it.each([
  ['2027-01-02T00:00', 'today'],
  ['2027-01-01T23:59', 'yesterday'],
  ['2027-01-03T00:00', 'thisYear'],
  ['2026-12-31T23:59', 'otherYear'],
])('classifies the local time %s as %s on 2027-01-02', (localTime, expected) => {
  expect(getDayRecency(new Date(localTime), new Date('2027-01-02T00:01'))).toBe(expected);
});
