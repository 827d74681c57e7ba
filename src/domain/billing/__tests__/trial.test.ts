import { createTrialPeriod, getCancellationDeadline, getFirstBillingDate } from '../trial';

it.each([
  ['2027-01-09', 1, 'week', '2027-01-16'],
  ['2027-12-30', 3, 'day', '2028-01-02'],
  ['2027-01-31', 1, 'month', '2027-02-28'],
  ['2028-01-31', 1, 'month', '2028-02-29'],
  ['2027-03-31', 1, 'month', '2027-04-30'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
])('bills a trial from %s of %d %s on %s', (startDate, count, unit, expectedDate) => {
  const trialPeriod = createTrialPeriod(unit, count);

  expect(getFirstBillingDate(new Date(`${startDate}T09:41`), trialPeriod)).toEqual(
    new Date(`${expectedDate}T09:41`),
  );
});

it('sets the cancellation deadline 24 hours before the first billing', () => {
  expect(getCancellationDeadline(new Date('2027-03-01T00:30Z'))).toEqual(
    new Date('2027-02-28T00:30Z'),
  );
});
