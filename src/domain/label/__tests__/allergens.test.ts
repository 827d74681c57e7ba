import { analyzeLabel } from '../analyzeLabel';
import { getAdditiveTexts, getAllergenIds, getMatchTypes } from './analysisQueries';

describe('allergens in ingredient names', () => {
  it.each([
    ['脱脂粉乳', ['milk']],
    ['ホエイパウダー', ['milk']],
    ['乳酸菌飲料', ['milk']],
    ['乳又は乳製品を主要原料とする食品', ['milk']],
    ['牛乳', ['milk']],
    ['鶏卵', ['egg']],
    ['胡桃', ['walnut']],
    ['長いも', ['yam']],
    ['牛脂豚脂混合油', ['beef', 'pork']],
    ['大豆（遺伝子組換えでない）', ['soybean']],
    ['果肉（もも）', ['peach']],
    ['いかラー油あえ', ['squid', 'sesame']],
  ])('finds in %s exactly %j', (text, expectedIds) => {
    expect(getAllergenIds(text)).toEqual(expectedIds);
  });

  it.each([
    ['milk', '乳化剤'],
    ['milk', '乳酸Ca'],
    ['milk', '豆乳'],
    ['milk', 'ココアバター'],
    ['squid', 'スイカ'],
    ['squid', 'しろいカシス'],
    ['squid', 'キャンディカット'],
    ['peach', '鶏もも肉'],
    ['peach', '鶏肉（もも）'],
    ['buckwheat', '焼きそば'],
    ['apple', 'リンゴ酸'],
    ['egg', '魚卵'],
    ['chicken', 'デキストリン'],
    ['shrimp', '加工ビーツ'],
    ['wheat', '大麦でん粉'],
    ['wheat', '米、フ、食塩'],
  ])('does not report %s for %s', (allergenId, text) => {
    expect(getAllergenIds(text)).not.toContain(allergenId);
  });

  it.each([
    ['カゼインNa', 'milk'],
    ['卵黄レシチン', 'egg'],
  ])('reports %s as an additive and as %s', (text, allergenId) => {
    expect(getAdditiveTexts(text)).toEqual([text]);
    expect(getAllergenIds(text)).toEqual([allergenId]);
  });
});

describe('declarations', () => {
  it.each([
    '（一部に卵・乳成分・大豆を含む）',
    '（一部に卵乳成分大豆を含む）',
    '（一部に卵大豆乳を含む）',
    '（原材料の一部に卵、乳、大豆を含む）',
    '（その他 卵、乳、大豆由来原材料を含む）',
    'ソース（卵・乳成分・大豆含む、国内製造）',
    '香料（卵・乳・大豆由来）',
  ])('reads three declared allergens and no warning from %s', (text) => {
    expect(getMatchTypes(text)).toEqual({ egg: 'declared', milk: 'declared', soybean: 'declared' });
    expect(analyzeLabel(text).warnings).toEqual([]);
  });

  it('reads ごまさば in a declaration as two names', () => {
    expect(getAllergenIds('（一部にごまさばを含む）').sort()).toEqual(['mackerel', 'sesame']);
  });

  it('reads ごまさば in the list as a fish', () => {
    expect(getAllergenIds('ごまさば、食塩')).toEqual(['mackerel']);
  });
});

describe('implied allergens', () => {
  it.each(['しょうゆ', 'しょうゆ（国内製造）', 'しょうゆ（濃口）'])(
    'reports what %s is usually made with',
    (text) => {
      expect(getMatchTypes(text)).toEqual({ wheat: 'implied', soybean: 'implied' });
    },
  );

  it.each(['しょうゆ（大豆を含む）', 'しょうゆ（大豆、食塩）'])(
    'implies no wheat for %s',
    (text) => {
      expect(getMatchTypes(text)).toEqual({ soybean: 'declared' });
    },
  );

  it('does not take the bracket of a glued additive for a breakdown', () => {
    expect(getMatchTypes('しょうゆ乳化剤（大豆由来）')).toEqual({
      wheat: 'implied',
      soybean: 'declared',
    });
  });

  it('does not take a collective declaration for the breakdown of the last item', () => {
    expect(getMatchTypes('マーガリン（一部に大豆を含む）')).toEqual({
      milk: 'implied',
      soybean: 'declared',
    });
  });
});

describe('evidence', () => {
  it('keeps every occurrence and quotes the strongest', () => {
    expect(analyzeLabel('マーガリン、全粉乳').allergens).toEqual([
      {
        allergenId: 'milk',
        matchType: 'declared',
        matchedText: '全粉乳',
        occurrences: [
          { text: 'マーガリン', range: { start: 0, end: 5 }, matchType: 'implied' },
          { text: '全粉乳', range: { start: 6, end: 9 }, matchType: 'declared' },
        ],
      },
    ]);
  });

  it.each([
    ['米/乳化剤（大豆由来）', '乳化剤（大豆由来）'],
    ['米、（一部に乳成分を含む）', '乳成分'],
    ['米、ﾊﾞﾀｰ\r\nｵｲﾙ', 'ﾊﾞﾀｰｵｲﾙ'],
  ])('quotes %j as %s', (text, expectedText) => {
    expect(analyzeLabel(text).allergens).toMatchObject([{ matchedText: expectedText }]);
  });
});

describe('related foods', () => {
  it.each([
    ['山羊乳', 'milk'],
    ['大麦', 'wheat'],
    ['魚介エキス', 'shrimp'],
  ])('notes %s for %s without a hit', (text, allergenId) => {
    const { relatedFoods, allergens } = analyzeLabel(text);

    expect(relatedFoods).toContainEqual(expect.objectContaining({ text, allergenId }));
    expect(allergens).toEqual([]);
  });

  it('does not note a group whose members are listed', () => {
    expect(analyzeLabel('ナッツ類（アーモンド）').relatedFoods).toEqual([]);
  });
});
