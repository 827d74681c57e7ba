import { analyzeLabel } from '../analyzeLabel';
import {
  getAdditiveIds,
  getAllergenIds,
  getIngredientTexts,
  getMatchTypes,
} from './analysisQueries';

describe('typed and pasted text', () => {
  it.each([
    ['half-width kana', '小麦粉､ﾊﾞﾀｰ/ｶﾗﾒﾙ色素､ﾋﾞﾀﾐﾝC'],
    ['hiragana', '小麦粉、ばたー/からめる色素、びたみんc'],
    ['detached voicing marks', '小麦粉、ハ゛ター/カラメル色素、ヒ\u3099タミンＣ'],
    ['spaces', '小麦粉 バター カラメル色素 ビタミン C'],
    ['tabs', '小麦粉\tバター\tカラメル色素\tビタミンC'],
    ['one item a line', '小麦粉\r\nバター\r\nカラメル色素\r\nビタミンC\r\n'],
    ['wrapped lines', '小\n麦粉、バタ\nー/カラメル\n色素、ビタミン\nC'],
    ['invisible characters', '\ufeff小\u200b麦粉、バ\u00adター/カラメル色素、ビタミンC'],
    ['underscores', '_小麦_粉、_バター_/カラメル色素、ビタミンC'],
    ['HTML', '<p><b>小麦</b>粉、バター&nbsp;<br>/カラメル色素、ビタミン<sub class="a">C</sub></p>'],
  ])('gives the clean result for %s', (_form, text) => {
    expect(analyzeLabel(text)).toMatchObject({
      additives: [{ entryId: 'caramel_colours' }, { entryId: 'vitamin_c' }],
      allergens: [
        { allergenId: 'wheat', matchType: 'declared' },
        { allergenId: 'milk', matchType: 'declared' },
      ],
      unmatchedTokens: [],
      warnings: [],
    });
  });

  it.each(['', ' \r\n\t'])('finds nothing in %j', (text) => {
    expect(analyzeLabel(text)).toMatchObject({
      productName: null,
      additives: [],
      allergens: [],
      ingredients: [],
      warnings: ['noIngredientList'],
    });
  });

  it('gives ranges in the original text', () => {
    expect(analyzeLabel('\ufeff🥜、ﾋﾟｰ\r\nﾅｯﾂ').allergens[0].occurrences).toEqual([
      { text: 'ﾋﾟｰﾅｯﾂ', range: { start: 4, end: 12 }, matchType: 'declared' },
    ]);
  });
});

describe('whitespace inside or between words', () => {
  it.each([
    ['小\n麦', ['wheat']],
    ['乳\n化剤', []],
    ['牛\n乳', ['milk']],
    ['米、ココア\nバター', []],
    ['カカオ\nマス', []],
    ['大豆 乳', ['soybean', 'milk']],
    ['米、りんご\n酸味料', ['apple']],
    ['オリーブ油 そば', ['buckwheat']],
  ])('finds in %j exactly %j', (text, expectedIds) => {
    expect(getAllergenIds(text)).toEqual(expectedIds);
  });

  it('reports an allergen as uncertain when the two readings disagree', () => {
    expect(getMatchTypes('ココア バター')).toEqual({ milk: 'uncertain' });
  });

  it('joins a wrapped unknown word in a list with commas', () => {
    expect(getIngredientTexts('米、キヌ\nア')).toEqual(['米', 'キヌア']);
  });

  it('separates unknown words in a list without commas', () => {
    expect(getIngredientTexts('キヌア\nあわ')).toEqual(['キヌア', 'あわ']);
  });
});

describe('look-alike characters', () => {
  it.each([
    ['加エでん粉', 'modified_starch'],
    ['力ラメル色素', 'caramel_colours'],
    ['乳化剂', 'emulsifier'],
    ['ニ酸化ケイ素', 'silicon_dioxide'],
    ['香科', 'flavouring'],
  ])('reads %s as %s', (text, expectedId) => {
    expect(getAdditiveIds(text)).toEqual([expectedId]);
  });

  it.each([
    ['ピ一ナッツ', 'peanut'],
    ['ピーナツツ', 'peanut'],
    ['力ニ', 'crab'],
    ['工ビ', 'shrimp'],
    ['バ夕ー', 'milk'],
    ['チ-ズ', 'milk'],
  ])('reads %s as declared %s', (text, allergenId) => {
    expect(getMatchTypes(text)).toEqual({ [allergenId]: 'declared' });
  });
});
