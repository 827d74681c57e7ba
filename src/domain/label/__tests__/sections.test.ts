import { analyzeLabel } from '../analyzeLabel';
import {
  getAdditiveTexts,
  getAllergenIds,
  getIngredientTexts,
  getMatchTypes,
  getUnmatchedTexts,
} from './analysisQueries';

describe('other fields', () => {
  it.each([
    '保存方法 直射日光をさけ',
    '製造者 ○○乳業',
    '販売者 株式会社 桃山 鳥取県鳥取市牛町1-2',
    '栄養成分表示 エネルギー 10kcal、ビタミンC 10mg、カフェイン 3mg',
    '栄養成分表示\nナイアシン\nビタミンB1\nビタミンB2\nビタミンC',
    '内容量 1個\n外装 OPP',
    '作り方 キャベツ、豚肉、卵を加えて炒めてください。',
    '牛乳と混ぜてお召し上がりください。',
    '乳児用規格適用食品\n5ヵ月頃から\nやわらかいから食べやすい',
  ])('finds nothing in the row %j', (row) => {
    expect(analyzeLabel(`原材料名 米\n${row}`)).toMatchObject({
      additives: [],
      allergens: [],
      ingredients: [{ text: '米' }],
      warnings: [],
    });
  });
});

describe('headings', () => {
  it.each([
    '原材料名',
    '原材料名：',
    '●原材料名/',
    '【原材料名】',
    '原 材 料 名 ',
    '原材料 ',
    '材料:',
  ])('removes %j from the list', (heading) => {
    expect(getIngredientTexts(`${heading}はちみつ、ゼラチン`)).toEqual(['はちみつ', 'ゼラチン']);
  });

  it('does not take 漬け原材料 for a heading', () => {
    expect(getIngredientTexts('大根、漬け原材料（食塩）')).toEqual(['大根', '漬け原材料', '食塩']);
  });
});

describe('the product name', () => {
  it.each([
    ['名称 米菓\n原材料名 米', '米菓'],
    ['品名：米菓 原材料名：米', '米菓'],
    ['商品名 しお\nせんべい\n原材料名 米', 'しおせんべい'],
    ['名称 米菓\n米、食塩', '米菓'],
    ['米、食塩', null],
  ])('is read from %j', (text, expectedName) => {
    expect(analyzeLabel(text).productName).toBe(expectedName);
  });

  it('is the list of a pack that has none', () => {
    expect(analyzeLabel('名称 きな粉\n内容量 100g')).toMatchObject({
      ingredients: [{ text: 'きな粉' }],
      allergens: [{ allergenId: 'soybean', matchType: 'declared' }],
    });
  });

  it('only implies an allergen that the list lacks', () => {
    expect(getMatchTypes('名称 牛丼の素\n原材料名 たまねぎ、砂糖')).toEqual({ beef: 'implied' });
  });
});

describe('rows out of order', () => {
  it.each([
    ['a heading in the middle', '小麦粉、砂糖、\n原材料名 全卵/乳化剤'],
    ['a heading inside a word', '小\n原材料名 麦粉、全卵/乳化剤'],
    ['a list under the name', '名称 焼菓子\n小麦粉、砂糖、全\n原材料名 卵/乳化剤'],
    ['a row in the middle', '原材料名 小麦粉\n内容量 100g\n全卵/乳化剤'],
    ['a row inside the last word', '原材料名 小麦粉、全卵/乳化\n内容量 100g\n剤'],
    [
      'a nutrition table in the middle',
      '原材料名 小麦粉、\n栄養成分表示\nビタミンC 3mg\n全卵/乳化剤',
    ],
    ['a sentence in the middle', '小麦粉、\nお早めにお召し上がりください\n全卵/乳化剤'],
    [
      'a declaration after 保存方法',
      '原材料名 小麦粉/乳化剤\n保存方法 直射日光をさけて保存（一部に卵を含む）',
    ],
    ['all headings before all values', '名称\n原材料名\n内容量\n焼菓子\n小麦粉、全卵/乳化剤\n100g'],
  ])('loses nothing to %s', (_layout, text) => {
    expect(getAllergenIds(text)).toEqual(['wheat', 'egg']);
    expect(getAdditiveTexts(text)).toEqual(['乳化剤']);
  });

  it('finds a single ingredient after a column of headings', () => {
    expect(getAllergenIds('名称\n原材料名\n内容量\nいり豆\n落花生\n100g')).toEqual(['peanut']);
  });

  it.each(['砂糖、全粉乳よく振ってください', '要冷蔵全粉乳、砂糖'])(
    'keeps an ingredient glued to a sentence in %s',
    (text) => {
      expect(getAllergenIds(text)).toEqual(['milk']);
    },
  );
});

describe('the text of a second photo', () => {
  it.each([
    [
      'overlaps the first',
      '小麦粉、えび/着色料(カラ',
      'えび/着色料(カラメル)、香辛料、(一部に卵を含む)',
    ],
    ['starts among the additives', '小麦粉、えび/着色料(カラメル)、香', '香辛料、(一部に卵を含む)'],
    [
      'follows another field',
      '原材料名 小麦粉\n製造者 見本食品',
      'えび/着色料(カラメル)、香辛料、(一部に卵を含む)',
    ],
    [
      'follows an unclosed bracket',
      '衣(小麦粉、',
      'えび/着色料(カラメル)、香辛料、(一部に卵を含む)',
    ],
    ['finishes the declaration', '小麦粉、えび/着色料(カラメル)、香辛料、(一部に', '卵を含む)'],
  ])('gives the whole result when it %s', (_layout, firstText, secondText) => {
    const text = `${firstText}\n\n${secondText}`;

    expect(getAllergenIds(text)).toEqual(['wheat', 'shrimp', 'egg']);
    expect(getAdditiveTexts(text)).toEqual(['カラメル', '香辛料']);
    expect(analyzeLabel(text).warnings).toEqual([]);
  });
});

describe('tokens', () => {
  it('lists the items at every depth', () => {
    expect(
      getIngredientTexts('たれ(みそ(米)、はちみつ)/保存料(ソルビン酸K)、(一部に大豆を含む)'),
    ).toEqual(['たれ', 'みそ', '米', 'はちみつ', '保存料', 'ソルビン酸K', '大豆']);
  });

  it.each([
    '国内製造',
    'カナダ又は国産',
    '長野県',
    '輸入、5%未満',
    '分別生産流通管理済み',
    '日本：遺伝子組換えでない',
    'その他',
  ])('does not list the note %s', (note) => {
    expect(getIngredientTexts(`小麦粉（${note}）`)).toEqual(['小麦粉']);
  });

  it.each(['はちみつ中国産', 'キヌア ペルー産'])(
    'lists %s, whose origin has no bracket',
    (item) => {
      expect(getIngredientTexts(`米、${item}`)).toEqual(['米', item]);
    },
  );

  it('lists each unmatched name once', () => {
    expect(getUnmatchedTexts('あん(砂糖、小豆)、砂糖、卵/香料')).toEqual(['あん', '砂糖', '小豆']);
  });
});
