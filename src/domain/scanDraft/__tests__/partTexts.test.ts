import fc from 'fast-check';

import { joinPartTexts, splitPartTexts } from '../partTexts';

it('appends the second text after a blank line', () => {
  expect(joinPartTexts(['砂糖、\n', '香料'])).toBe('砂糖、\n\n香料');
});

it('leaves a single text exactly as it is', () => {
  expect(joinPartTexts([' 砂糖\n\n香料\n'])).toBe(' 砂糖\n\n香料\n');
});

it.each([
  ['砂糖\n\n香料', 1, ['砂糖\n\n香料']],
  ['砂糖\n\n香料\n\n食塩', 2, ['砂糖', '香料\n\n食塩']],
  ['砂糖', 2, ['砂糖', '']],
])('splits %j into %i part(s) without dropping text', (text, partCount, expected) => {
  expect(splitPartTexts(text, partCount)).toEqual(expected);
});

it('returns each word to its own part, whatever blank lines the parts hold', () => {
  const text = fc.string({ unit: fc.constantFrom('卵', '乳', ' ', '\n', '\r\n') });
  const removeWhitespace = (value: string) => value.replace(/\s/g, '');

  fc.assert(
    fc.property(fc.array(text, { minLength: 1, maxLength: 4 }), (texts) => {
      const splitTexts = splitPartTexts(joinPartTexts(texts), texts.length);
      expect(splitTexts.map(removeWhitespace)).toEqual(texts.map(removeWhitespace));
    }),
    { seed: 1 },
  );
});
