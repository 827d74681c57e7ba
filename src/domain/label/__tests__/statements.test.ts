import { analyzeLabel } from '../analyzeLabel';
import {
  getAdditiveTexts,
  getAllergenIds,
  getIngredientTexts,
  getMatchTypes,
} from './analysisQueries';

describe('precautionary statements', () => {
  it.each([
    '本品はえび・かにを含む製品と共通の設備で製造',
    '同一製造ラインでえび、かにを含む製品を製造しています',
    '本品製造工場では、えび、うに、かにを使用した製品を生産しています。',
    '原料の小魚はえび、かにが混ざる漁法でとっています',
    '原料の魚は、えび・かにを食べています。',
    'えび、かにの生息域で採取しています。',
    'えび.かにを使用した設備で製造',
    '貝には、えび、かにが共生しています。',
    'えびやかにが入っている場合があります',
    '本品製造工場ではえび、かに',
    '同じ油でえび、かにを揚げています',
    'コンタミネーション：えび・かに',
    '米\n・えび、かにを含む製品と共通の設備で製造',
    '工場では特定原材料のうちえび、かにを使用しています',
  ])('reads %s as precautionary', (statement) => {
    expect(getMatchTypes(statement)).toEqual({ shrimp: 'precautionary', crab: 'precautionary' });
  });

  it.each([
    ['first name', '内容量 5g\nえげ、かに、卵を使用した製品と共通の設備で製造'],
    ['last name', '本品製造工場ではかに・卵・え〓を含む製品を生産しています'],
    ['particle', '内容量 5g\nかに・卵さ含む製品を生産しています'],
  ])('stays precautionary with a misread %s', (_part, statement) => {
    expect(getMatchTypes(`原材料名 米\n${statement}`)).toEqual({
      crab: 'precautionary',
      egg: 'precautionary',
    });
  });

  it('leaves no part of the sentence in the list', () => {
    expect(getIngredientTexts('米、食塩\n同じラインでは、卵を含む製品を製造しています')).toEqual([
      '米',
      '食塩',
    ]);
  });

  it.each([
    '砂糖、卵本品は落花生を含む製品と共通の設備で製造',
    '砂糖、卵、落花生を含む製品と共通の設備で製造',
    '本品は落花生を含む製品と共通の設備で製造卵、砂糖',
    '砂糖、卵\n・落花生を含む製品と共通の設備で製造',
    'アレルギー物質 卵\n本品は落花生を含む製品と共通の設備で製造',
    '一部に卵を含む 同じ工場で落花生を使った製品を作っています',
  ])('keeps the adjoining list declared in %s', (text) => {
    expect(getMatchTypes(text)).toEqual({ egg: 'declared', peanut: 'precautionary' });
  });
});

describe('sentences that name a contained allergen', () => {
  it.each([
    '卵を使用しています。',
    '卵が入っています。',
    '本品には卵が含まれています。',
    '本品は卵を含んでおります。',
    '本品は卵を含有します。',
    '本品には卵由来の成分が含まれます。',
    '本品は卵を原料の一部に使用しています。',
    '本品は卵入りです。',
  ])('reads %s as declared', (sentence) => {
    expect(getMatchTypes(`原材料名 米\n内容量 10g\n${sentence}`)).toEqual({ egg: 'declared' });
  });

  it('reads the last item of a list typed as a sentence', () => {
    expect(getAllergenIds('原材料は小麦粉、卵、牛乳です')).toEqual(['wheat', 'egg', 'milk']);
  });
});

describe('free-from claims', () => {
  it.each([
    '卵・乳不使用',
    '卵、乳は使用していません',
    'この商品は卵・乳・小麦を使わずに作りました',
    '小麦、卵は含まれていません',
    '小麦フリー',
    '卵が入っていません',
    '卵由来の成分を原料に配合しておりません',
    '特定原材料8品目（卵、乳、小麦、えび、かに、そば、落花生、くるみ）不使用',
    '保存料、着色料は使用しておりません',
    '香料無添加',
    '無香料・無着色',
    '保存料ゼロ',
    'はちみつ不使用',
  ])('finds nothing in %s', (text) => {
    expect(analyzeLabel(text)).toMatchObject({
      allergens: [],
      additives: [],
      ingredients: [],
      warnings: ['noIngredientList'],
    });
  });

  it.each([
    ['食塩不使用バター', ['milk']],
    ['砂糖、全粉乳卵・えび不使用', ['milk']],
    ['砂糖、卵、乳不使用', ['egg']],
    ['原材料名 大豆、小麦、卵不使用', ['soybean', 'wheat']],
    ['大豆、小麦\n卵、乳は使用していません', ['soybean', 'wheat']],
    ['大豆、小麦、保存料不使用', ['soybean', 'wheat']],
    ['小麦粉・バター・保存料不使用', ['wheat', 'milk']],
    ['ゆで卵、砂糖、保存料不使用', ['egg']],
    ['砂糖、バター 無添加ジャム', ['milk']],
    ['砂糖、卵 フリーズドライいちご', ['egg']],
    ['砂糖、卵\n\nを使用していません', ['egg']],
    ['原材料名 くるみ・食塩不使用', ['walnut']],
    ['卵黄\n卵不使用', ['egg']],
    ['砂糖、ごま 保存料不使用', ['sesame']],
    ['米 さば 香料は使用していません', ['mackerel']],
    ['砂糖、卵\n・乳・小麦は使用していません', ['egg']],
  ])('keeps the allergens of the list in %j', (text, expectedIds) => {
    expect(getAllergenIds(text)).toEqual(expectedIds);
  });

  it('keeps the additives of the list', () => {
    expect(getAdditiveTexts('米/香料 保存料・着色料は使用していません')).toEqual(['香料']);
  });
});

describe('summaries and grids', () => {
  const GRID = 'えび かに くるみ 小麦 そば 卵 乳 落花生';

  it.each(['アレルギー物質（28品目中） ごま・さば', '本品に含まれるアレルゲン\nごま さば'])(
    'reads the summary %j as declared',
    (summary) => {
      expect(getMatchTypes(`原材料名 米\n${summary}`)).toEqual({
        sesame: 'declared',
        mackerel: 'declared',
      });
    },
  );

  it('reads the marks that a colon ties to their names', () => {
    expect(getAllergenIds('アレルゲン 卵：○ 乳：× 小麦：○')).toEqual(['egg', 'wheat']);
  });

  it('finds nothing in a scope note', () => {
    expect(analyzeLabel('アレルゲン表示は特定原材料8品目が対象です')).toMatchObject({
      allergens: [],
      unmatchedTokens: [],
      warnings: ['noIngredientList'],
    });
  });

  it.each([
    ['under a heading', `原材料名 米、ごま\nアレルギー物質\n${GRID}`],
    ['directly after the list', `米、ごま\n${GRID}`],
    ['with marks', '米、ごま\n卵● 乳○ 小麦● えび○ かに○ そば○ 落花生○'],
    ['with crosses', '原材料名 米、ごま\nアレルゲン 卵 ○ 乳 × 小麦 ○'],
    ['without its heading', '原材料名 米、ごま\n内容量 10g\nあわび いか いくら キウイフルーツ'],
    ['with scattered cells', `いか バナナ\n原材料名 米、ごま\n内容量 10g\n${GRID}`],
    ['with dropped cells', '原材料名 米、ごま\nアレルギー物質\nかに そば 落花生 くるみ'],
    [
      'that names the scope',
      '原材料名 米、ごま\n特定原材料（卵・乳・小麦・えび・かに・そば・落花生）が対象',
    ],
  ])('warns of a grid %s and reports only the list', (_layout, text) => {
    expect(analyzeLabel(text)).toMatchObject({
      allergens: [{ allergenId: 'sesame' }],
      warnings: ['allergenGrid'],
    });
  });

  it.each([GRID.replaceAll(' ', '、'), `原材料名 ${GRID}`, `（一部に${GRID}を含む）`])(
    'does not take %s for a grid',
    (text) => {
      expect(getAllergenIds(text)).toHaveLength(8);
    },
  );
});

it.each([
  'アレルゲン 卵：あり 乳：なし 小麦：あり',
  'アレルゲン 卵：有 乳：無 小麦：有',
  'アレルゲン 卵あり 乳なし 小麦あり',
  'アレルギー物質 卵 あり 小麦 あり 乳 なし',
  '原材料名 米、食塩\nアレルギー物質 卵あり、小麦あり、乳なし',
])('reports only the names marked as contained in %s', (text) => {
  expect(getAllergenIds(text)).toEqual(['egg', 'wheat']);
});

it('does not take a pear and the あり of another word for marks', () => {
  expect(getAllergenIds('りんご 訳あり なし もも バナナ')).toEqual(['apple', 'peach', 'banana']);
});
