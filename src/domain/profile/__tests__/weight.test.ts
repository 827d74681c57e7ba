import { parseWeightKg } from '../weight';

it.each([
  '12.5',
  '１２．５',
  '12,5',
  '１２，５',
  '１２。５',
  '12、5',
  '12.5kg',
  '12.5 KG',
  '１２．５ｋｇ',
  '12.5㎏',
  '12.5キロ',
  '　12.5\n',
])('reads %j as 12.5', (text) => {
  expect(parseWeightKg(text)).toBe(12.5);
});

it.each([
  ['1', 1],
  ['200', 200],
  ['200.0', 200],
])('accepts the limit %s', (text, expected) => {
  expect(parseWeightKg(text)).toBe(expected);
});

it.each(['0', '0.9', '200.1', '3200'])('rejects %s as out of range', (text) => {
  expect(parseWeightKg(text)).toBeNull();
});

it.each(['12.55', '1,000'])('rejects the extra decimal places of %s', (text) => {
  expect(parseWeightKg(text)).toBeNull();
});

it.each(['', 'kg', '-5', '1e1', '0x10', '1 2', '12.', '1.2.3', '12g', '26lb', '十二'])(
  'rejects %j as not a weight in kg',
  (text) => {
    expect(parseWeightKg(text)).toBeNull();
  },
);
