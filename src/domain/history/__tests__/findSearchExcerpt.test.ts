import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { findSearchExcerpt } from '../findSearchExcerpt';
import { parseSearchTerms } from '../searchTerms';

function formatExcerpt(query: string, text: string) {
  const excerpt = findSearchExcerpt(analyzeLabel(text), parseSearchTerms(query));
  return excerpt && `${excerpt.before}[${excerpt.match}]${excerpt.after}`;
}

it.each([
  ['砂糖', '砂糖、食塩', '[砂糖]、食塩'],
  ['粉末', '砂糖、いちご粉末、食塩', '…いちご[粉末]、食塩'],
  ['ちーず', '砂糖、ﾁｰｽﾞ、食塩', '…[ﾁｰｽﾞ]、食塩'],
  ['食塩', '㈱見本　 砂糖、食\n塩 、水', '…[食塩] 、水'],
])('marks %s as printed in %j', (query, text, expected) => {
  expect(formatExcerpt(query, text)).toBe(expected);
});

it.each([
  ['着色料', '砂糖／クチナシ色素、香料', '…[クチナシ色素]、香料'],
  ['ビタミンC', '緑茶／V.C', '…[V.C]'],
  ['milk', '砂糖、全粉乳', '…[全粉乳]'],
])('marks the item that %s stands for in %j', (query, text, expected) => {
  expect(formatExcerpt(query, text)).toBe(expected);
});

it('marks the name of a use that is printed before its substance', () => {
  expect(formatExcerpt('着色料', '砂糖／着色料（赤102）')).toBe('…[着色料]（赤102）');
});

it('marks the colouring rather than a claim about other colourings', () => {
  expect(formatExcerpt('着色料', '合成着色料不使用\n原材料名 砂糖／クチナシ色素')).toBe(
    '…[クチナシ色素]',
  );
});

it('returns null when the text has no match', () => {
  expect(formatExcerpt('おやつ', '砂糖')).toBeNull();
});
