import { canBeTooYoungForAdi, canBeTooYoungForHoney } from '../infantAge';

it.each([
  ['2026-01', '2027-01-01T00:00', true],
  ['2026-01', '2027-01-30T23:59', true],
  ['2026-01', '2027-01-31T00:00', false],
  ['2027-03', '2027-01-09T12:00', true],
  [null, '2027-01-09T12:00', false],
])('a child born in %s can be under 12 months at %s: %s', (birthMonth, now, expected) => {
  expect(canBeTooYoungForHoney(birthMonth, new Date(now))).toBe(expected);
});

it.each([
  ['2026-09', '2027-01-19T23:59', true],
  ['2026-09', '2027-01-20T00:00', false],
  [null, '2027-01-09T12:00', false],
])('a child born in %s can be under 16 weeks at %s: %s', (birthMonth, now, expected) => {
  expect(canBeTooYoungForAdi(birthMonth, new Date(now))).toBe(expected);
});
