import { appendAvoidWords } from '../avoidWords';

it.each(['、', '､', ',', ', ', '，', '・', '／', '\n', '\r\n', '\t', ' ', '　'])(
  'splits words at %j',
  (separator) => {
    expect(appendAvoidWords([], `たらこ${separator}そば茶`)).toEqual(['たらこ', 'そば茶']);
  },
);

it('keeps a space between Latin words', () => {
  expect(appendAvoidWords([], 'palm oil')).toEqual(['palm oil']);
});

it('splits at a space between a Japanese and a Latin word', () => {
  expect(appendAvoidWords([], 'たらこ DHA そば茶')).toEqual(['たらこ', 'DHA', 'そば茶']);
});

it.each([
  'ビタミン C',
  'ビタミン Ｂ１２',
  'カゼイン Na',
  '赤色 102 号',
  'pH 調整剤',
  'L- カルニチン',
])('keeps %s as one word', (text) => {
  expect(appendAvoidWords([], text)).toEqual([text]);
});

it('ends a word after its letter', () => {
  expect(appendAvoidWords([], 'ビタミン C たらこ')).toEqual(['ビタミン C', 'たらこ']);
});

it.each(['「たらこ」「魚卵」', '●たらこ ●魚卵', 'たらこ（魚卵）', 'たらこ  魚卵'])(
  'leaves the punctuation of %s out of the words',
  (text) => {
    expect(appendAvoidWords([], text)).toEqual(['たらこ', '魚卵']);
  },
);

it('appends after the existing words', () => {
  expect(appendAvoidWords(['たらこ'], 'そば茶')).toEqual(['たらこ', 'そば茶']);
});

it.each(['ﾍｰｾﾞﾙﾅｯﾂ', 'へーぜるなっつ', 'ｄｈａ'])('does not add the duplicate %s', (text) => {
  expect(appendAvoidWords(['ヘーゼルナッツ', 'DHA'], text)).toEqual(['ヘーゼルナッツ', 'DHA']);
});

it('keeps the first spelling of a word that is pasted twice', () => {
  expect(appendAvoidWords([], 'タラコ、たらこ')).toEqual(['タラコ']);
});

it.each(['', '　', '、、', '\u200b'])('adds nothing for %j', (text) => {
  expect(appendAvoidWords([], text)).toEqual([]);
});

it.each(['.*', '(', '{{name}}', '$t(common.me)', '__proto__'])('keeps %s as plain text', (text) => {
  expect(appendAvoidWords([], text)).toEqual([text]);
});
