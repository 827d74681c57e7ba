import { buildScan } from '@dev/seed/seedScans';

import { searchScans } from '../searchScans';
import { parseSearchTerms } from '../searchTerms';

function isFound(query: string, rawText: string, productName: string | null = null) {
  return searchScans([buildScan({ rawText, productName })], parseSearchTerms(query)).length === 1;
}

it.each(['ビスケット', 'びすけっと', 'ﾋﾞｽｹｯﾄ', '　ビスケ ', 'ｍｉｎｉ'])(
  'finds a product name by %j',
  (query) => {
    expect(isFound(query, '砂糖', 'MINIビスケット')).toBe(true);
  },
);

it('finds a word that the label breaks across lines', () => {
  expect(isFound('ショートニング', '砂糖、ショート\nニング')).toBe(true);
});

it('searches the edited text instead of the recognized text', () => {
  const scans = [buildScan({ rawText: '砂糖', editedText: '食塩' })];

  expect(searchScans(scans, parseSearchTerms('砂糖'))).toEqual([]);
});

it.each([
  ['着色料', '砂糖／クチナシ色素'],
  ['着色料', '砂糖／着色料（赤102）'],
  ['着色', '砂糖／クチナシ色素'],
  ['ちゃくしょくりょう', '砂糖／クチナシ色素'],
  ['colouring', '砂糖／クチナシ色素'],
  ['Colorings', '砂糖／クチナシ色素'],
  ['甘味料', '水あめ／ステビア'],
  ['酸化防止剤', '緑茶／酸化防止剤（V.C）'],
  ['発色剤', '豚肉／発色剤（亜硝酸Na）'],
  ['安定剤', '砂糖／安定剤（ペクチン）'],
  ['ゲル化剤', '砂糖／ゲル化剤（増粘多糖類）'],
])('finds by the use %s the label %s', (query, rawText) => {
  expect(isFound(query, rawText)).toBe(true);
});

it.each([
  ['着色料', '原材料名 米、食塩\n着色料不使用'],
  ['着色料', '原材料名 米、食塩（着色料不使用）'],
  ['着色料', '原材料名 米、食塩\n保存料・着色料は使用していません。'],
  ['保存料', '原材料名 米、食塩\n保存料、着色料無添加'],
  ['香料', '原材料名 米、食塩（無香料）'],
  ['発色剤', '原材料名 豚肉、食塩\n発色剤不使用'],
])('does not find by %s the claim in %j', (query, rawText) => {
  expect(isFound(query, rawText)).toBe(false);
});

it('finds a claim by its whole wording', () => {
  expect(isFound('着色料不使用', '原材料名 米、食塩\n着色料不使用')).toBe(true);
});

it("finds the name of a use within a food's name", () => {
  expect(isFound('調味料', '米、発酵調味料')).toBe(true);
});

it.each([
  ['風味調味料', true],
  ['化学調味料不使用だし', false],
])('finds by 調味料 the product name %s unless it is a claim', (productName, expected) => {
  expect(isFound('調味料', '食塩、かつお節', productName)).toBe(expected);
});

it.each([
  ['ビタミンC', '緑茶／V.C'],
  ['ニューコクシン', '砂糖／着色料（赤102）'],
  ['milk', '砂糖、全粉乳'],
  ['たまご', '砂糖、鶏卵'],
])('finds by the other name %s the label %s', (query, rawText) => {
  expect(isFound(query, rawText)).toBe(true);
});

it.each([
  ['いちご', '砂糖／着色料（青1）'],
  ['乳', '砂糖／レシチン'],
  ['その他', '小麦粉／膨張剤'],
])('does not find by %s the unrelated label %s', (query, rawText) => {
  expect(isFound(query, rawText)).toBe(false);
});

it.each([
  ['小麦 香料', true],
  ['香料　小麦', true],
  ['香料、小麦', true],
  ['小麦 着色料', false],
])('requires every word of %j', (query, expected) => {
  expect(isFound(query, '小麦粉、砂糖／香料')).toBe(expected);
});

describe.each(['.*', '[', '\\', '^', '{{name}}'])('the query %s', (query) => {
  it('is not interpreted as a pattern', () => {
    expect(isFound(query, '砂糖／香料')).toBe(false);
  });

  it('finds a product name that contains it', () => {
    expect(isFound(query, '砂糖', `菓子${query}`)).toBe(true);
  });
});

it('lists every scan for a blank query', () => {
  expect(isFound(' 　', '砂糖')).toBe(true);
});
