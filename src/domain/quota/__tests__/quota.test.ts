import { consumeFreeScan, getLocalDate, getRemainingScanCount, INITIAL_QUOTA } from '../quota';

const TODAY = '2027-01-09';
const EXHAUSTED_TODAY = { lifetimeFreeUsed: 3, lastDailyDate: TODAY, dailyUsed: 1 };

it('counts down from 4 on the first day', () => {
  const remainingCounts = [];
  for (let quota = INITIAL_QUOTA; quota !== null; quota = consumeFreeScan(quota, TODAY)) {
    remainingCounts.push(getRemainingScanCount(quota, TODAY));
  }

  expect(remainingCounts).toEqual([4, 3, 2, 1, 0]);
});

it('uses a lifetime scan before the daily one', () => {
  expect(consumeFreeScan({ ...INITIAL_QUOTA, lifetimeFreeUsed: 2 }, TODAY)).toEqual({
    lifetimeFreeUsed: 3,
    lastDailyDate: null,
    dailyUsed: 0,
  });
});

it.each([
  ['the next day', '2027-01-10'],
  ['a year later, without accumulating', '2028-01-09'],
  ['the day before, as after a flight across the date line', '2027-01-08'],
])('offers one scan on %s', (_description, localDate) => {
  expect(getRemainingScanCount(EXHAUSTED_TODAY, localDate)).toBe(1);
});

it('restarts the daily count on a new date', () => {
  expect(consumeFreeScan(EXHAUSTED_TODAY, '2027-01-10')).toEqual({
    lifetimeFreeUsed: 3,
    lastDailyDate: '2027-01-10',
    dailyUsed: 1,
  });
});

it.each([
  ['2027-01-09T00:00:00', '2027-01-09'],
  ['2027-12-31T23:59:59', '2027-12-31'],
])('formats the local time %s as %s', (localTime, expectedDate) => {
  expect(getLocalDate(new Date(localTime))).toBe(expectedDate);
});
