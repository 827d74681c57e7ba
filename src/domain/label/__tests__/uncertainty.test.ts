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

describe('the unknownDeclaredName warning', () => {
  it.each(['入成分', '〓', 'ほや', 'いわし'])('is raised for %s', (name) => {
    expect(analyzeLabel(`米、（一部に卵・${name}を含む）`).warnings).toEqual([
      'unknownDeclaredName',
    ]);
  });

  it.each([
    '（一部に大豆・魚醤パウダー（魚介類）を含む）',
    '甘味料（アスパルテーム（L-フェニルアラニン化合物を含む））',
    '加工でん粉（キャッサバ由来）',
  ])('is not raised for %s', (text) => {
    expect(analyzeLabel(text).warnings).toEqual([]);
  });
});

describe('the truncated warning', () => {
  it.each([
    '米、食塩、',
    '米、食塩/',
    '米、たれ（しょうゆ',
    '米/香料、（一部に卵・',
    '米/香料、一部に卵',
    '米/香料、（一部に卵を含む',
    '麦・卵を含む）',
    '原材料名 米、（一部に卵\n賞味期限 別記（下部）',
    '米、（一部に卵・\n\n米、みそ（大豆を含む）',
  ])('is raised for %j', (text) => {
    expect(analyzeLabel(text).warnings).toContain('truncated');
  });

  it.each([
    '米、食塩',
    '米、食塩。',
    '米/香料、（一部に卵を含む）、',
    'たれ（みそ、米/香料、（一部に卵を含む）',
    '米、卵不使用',
    '米、（一部に卵を念お）',
    '米\n色が変わることがありますが、問題ありません。',
    '原材料名 米\n栄養成分表示（1袋当たり',
  ])('is not raised for %j', (text) => {
    expect(analyzeLabel(text).warnings).toEqual([]);
  });
});
