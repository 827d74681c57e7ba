import { analyzeLabel } from '../analyzeLabel';
import { getAdditiveIds, getMatchTypes, getReplacements } from './analysisQueries';

describe('suggestions', () => {
  it('offers a near miss without applying it', () => {
    expect(analyzeLabel('米/トレハロース、ソルピトール')).toMatchObject({
      additives: [{ matchedText: 'トレハロース' }],
      suggestions: [
        { text: 'ソルピトール', range: { start: 9, end: 15 }, replacement: 'ソルビトール' },
      ],
    });
  });

  it.each([
    ['米/増粘多糖', '増粘多糖類'],
    ['米/グリ〓ン', 'グリシン'],
    ['米、スクラ口ーズ', 'スクラロース'],
    ['米/周(アミノ酸等)', '調味料'],
    ['米/味料(ステビア)', '甘味料'],
    ['米/発色剤(亜酸Na)', '亜硝酸Na'],
    ['米/枠外下部トレハロース', '枠外下部、トレハロース'],
  ])('offers for %s the replacement %s', (text, expectedReplacement) => {
    expect(getReplacements(text)).toEqual([expectedReplacement]);
  });

  it.each([
    ['another number', '米/赤103'],
    ['another vitamin', '米/ビタミンB'],
    ['another salt', '米/ソルビン酸Mg'],
    ['one of two salts', '米/亜塩酸Na'],
    ['a guess at a lost salt', '米/クエン酸a'],
    ['a food near an additive', '米でん粉、乳化剤'],
    ['to delete an allergen', '米/豚コラーゲン'],
    ['a food near an allergen', '大麦粉、小豆/香料'],
  ])('does not offer %s', (_kind, text) => {
    expect(getReplacements(text)).toEqual([]);
  });

  it('keeps similar listed names apart', () => {
    expect(getAdditiveIds('亜硫酸Na、亜硝酸Na、赤2、赤102')).toEqual([
      'sodium_sulfite',
      'sodium_nitrite',
      'red_2',
      'red_102',
    ]);
  });

  it('does not offer a replacement that would delete another row', () => {
    expect(getReplacements('米、ビーナ\n原材料名 ッツ')).toEqual([]);
  });
});

describe('misread allergens', () => {
  it.each([
    ['ビーナッツ', 'peanut', 'ピーナッツ'],
    ['セラチン', 'gelatin', 'ゼラチン'],
    ['パター', 'milk', 'バター'],
    ['小表粉', 'wheat', '小麦粉'],
    ['こま油', 'sesame', 'ごま油'],
    ['ボーク調味料', 'pork', 'ポーク'],
    ['小〓粉', 'wheat', '小麦粉'],
    ['（一部に入成分を含む）', 'milk', '乳成分'],
    ['（一部に卯を含む）', 'egg', '卵'],
    ['（一部に落花牛を含む）', 'peanut', '落花生'],
    ['香料（大立由来）', 'soybean', '大豆'],
    ['香料（大互由米）', 'soybean', '大豆'],
  ])('reports %s as uncertain %s and offers %s', (text, allergenId, expectedReplacement) => {
    expect(getMatchTypes(text)).toEqual({ [allergenId]: 'uncertain' });
    expect(getReplacements(text)).toEqual([expectedReplacement]);
  });

  it('reports every equally near name and offers none of them', () => {
    const text = '（一部に〓肉を含む）';

    expect(getMatchTypes(text)).toEqual({
      beef: 'uncertain',
      chicken: 'uncertain',
      pork: 'uncertain',
    });
    expect(getReplacements(text)).toEqual([]);
  });

  it('reports the 乳 of a damaged 乳化剤 as uncertain', () => {
    expect(getMatchTypes('米/乳剤')).toEqual({ milk: 'uncertain' });
  });

  it('does not correct a real food in a declaration', () => {
    expect(getMatchTypes('（一部に大麦を含む）')).toEqual({});
  });
});

describe('weak evidence', () => {
  it.each([
    ['a name inside a misread additive', '米/香料、DR謁整鶏', 'chicken'],
    ['a slogan before the list', 'ごま たっぷり\n名称 米菓\n原材料名 米、食塩', 'sesame'],
    ['a serving suggestion', '原材料名 米、食塩\n内容量 5g\nサラダ、チーズ、スープに', 'milk'],
  ])('makes %s uncertain', (_kind, text, allergenId) => {
    expect(getMatchTypes(text)).toEqual({ [allergenId]: 'uncertain' });
  });

  it.each([
    ['a declaration repeats it', '米/香料、DR謁整鶏、（一部に鶏肉を含む）'],
    ['its line leads into the list', '名称 惣菜\n鶏肉、砂糖、\n原材料名 食塩'],
    ['its line has many ingredients', '原材料名 米\n内容量 5g\n鶏肉、砂糖、食塩、水あめ'],
  ])('stays declared when %s', (_condition, text) => {
    expect(getMatchTypes(text)).toEqual({ chicken: 'declared' });
  });
});
