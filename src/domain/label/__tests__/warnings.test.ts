import { analyzeLabel } from '../analyzeLabel';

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
    '（一部に卵と小麦を含む）',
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
    '米、砂糖、\n大豆を含む）、食塩',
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
    '米、食塩\n・開封後はお早めにお召し上がりください',
    '米、みそ（小麦・大豆を含む）、塩\n\n麦・大豆を含む）、塩/香料',
    '米、（一部に卵を念お）',
    '米\n色が変わることがありますが、問題ありません。',
    '原材料名 米\n栄養成分表示（1袋当たり',
  ])('is not raised for %j', (text) => {
    expect(analyzeLabel(text).warnings).toEqual([]);
  });
});

describe('the noIngredientList warning', () => {
  it.each([
    ['a nutrition table', '栄養成分表示 エネルギー 100kcal'],
    ['an English list', 'Ingredients: wheat flour, milk, eggs, BHT'],
    ['prose', '牛乳と卵をたっぷり使いました。'],
    ['misread text', '愚志 崎ど ク客 団が 稀の況 コぷ し時 必葛 さ念'],
  ])('is raised for %s', (_kind, text) => {
    expect(analyzeLabel(text).warnings).toEqual(['noIngredientList']);
  });

  it.each(['クランベリー', '名称 牛乳', '（一部に卵を含む）', '香料'])(
    'is not raised for %s',
    (text) => {
      expect(analyzeLabel(text).warnings).toEqual([]);
    },
  );
});

describe('the illegibleText warning', () => {
  it.each(['砂糖、〓〓粉、食塩/香料', '米、〓〓入りバター', '米/レシチン(大5畏絵)'])(
    'is raised for %s',
    (text) => {
      expect(analyzeLabel(text).warnings).toEqual(['illegibleText']);
    },
  );

  it.each(['米/レシチン(ひまわり)', '原材料名 米\n製造者 〓〓食品'])(
    'is not raised for %j',
    (text) => {
      expect(analyzeLabel(text).warnings).toEqual([]);
    },
  );
});
