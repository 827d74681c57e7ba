import { analyzeLabel } from '../analyzeLabel';
import { getAdditiveIds, getAdditiveTexts, getUnmatchedTexts } from './analysisQueries';

describe('additive names', () => {
  it('matches 無水ケイ酸 as silicon dioxide', () => {
    expect(getAdditiveIds('砂糖、小麦粉/乳化剤、無水ケイ酸')).toEqual([
      'emulsifier',
      'silicon_dioxide',
    ]);
  });

  it.each([
    'アスパルテーム・L-フェニルアラニン化合物',
    '2,3-ジメチルピラジン',
    'V.B12',
    '調味料（アミノ酸等）',
  ])('keeps the punctuation inside %s', (name) => {
    expect(getAdditiveTexts(`砂糖/${name}`)).toEqual([name]);
  });

  it.each([
    ['食用赤色102号', 'red_102'],
    ['レモン香料', 'flavouring'],
    ['ひまわり由来レシチン', 'lecithin'],
    ['ビートレッド色素', 'beet_red'],
    ['びたみんC', 'vitamin_c'],
    ['-グリシン', 'glycine'],
  ])('resolves the spelling %s to %s', (name, expectedId) => {
    expect(getAdditiveIds(`砂糖/${name}`)).toEqual([expectedId]);
  });

  it.each(['クエン酸リチウム', 'ピコリン酸Na', 'ヒドロキシエチルセルロース'])(
    'does not match a shorter name inside the unlisted %s',
    (name) => {
      expect(getAdditiveIds(`砂糖/${name}`)).toEqual([]);
    },
  );

  it('reads a bare number as another color of the same hue', () => {
    expect(getAdditiveIds('砂糖/着色料(赤102,106)')).toEqual(['red_102', 'red_106']);
  });

  it.each([
    ['消泡剤', 'antifoaming_agent'],
    ['こんにゃく用凝固剤', 'konjac_coagulant'],
  ])('gives the bare use %s its own entry', (name, expectedId) => {
    expect(getAdditiveIds(`大豆/${name}`)).toEqual([expectedId]);
  });

  it('reports one match with every range for an entry that is printed twice', () => {
    expect(analyzeLabel('米/V.C、ビタミンC').additives).toMatchObject([
      {
        matchedText: 'V.C',
        ranges: [
          { start: 2, end: 5 },
          { start: 6, end: 11 },
        ],
      },
    ]);
  });
});

describe('brackets after an additive', () => {
  it.each([
    ['着色料（カラメル、赤102）', ['カラメル', '赤102']],
    ['着色料：カラメル', ['カラメル']],
    ['酸味料（クエン酸）', ['クエン酸']],
    ['リン酸塩（Na、K）', ['リン酸塩']],
    ['調味料（アミノ酸等：大豆由来）', ['調味料']],
    ['乳化剤（大豆由来）', ['乳化剤']],
    ['水酸化Ca（こんにゃく用凝固剤）', ['水酸化Ca']],
    ['凝固剤（塩化Mg（にがり））', ['塩化Mg']],
  ])('reads %s as %j with nothing left over', (text, expectedTexts) => {
    expect(getAdditiveTexts(text)).toEqual(expectedTexts);
    expect(getUnmatchedTexts(text)).toEqual([]);
  });

  it('groups a substance by the printed use', () => {
    expect(analyzeLabel('米/V.B2、着色料(V.B2)').additives).toMatchObject([
      { entryId: 'vitamin_b2', purpose: 'colour', useEntryIds: ['colour'] },
    ]);
  });

  it('groups a substance by its main use when none is printed', () => {
    expect(analyzeLabel('米/ソルビン酸K').additives).toMatchObject([
      { purpose: 'preservative', useEntryIds: [] },
    ]);
  });

  it('gives an unknown substance the entry of its use', () => {
    expect(analyzeLabel('米/保存料(ミホンシン)')).toMatchObject({
      additives: [{ entryId: 'preservative', matchedText: 'ミホンシン' }],
      unmatchedTokens: [{ text: '米' }, { text: 'ミホンシン' }],
    });
  });

  it('applies the use of an unclosed bracket to its first item only', () => {
    const { additives } = analyzeLabel('米/甘味料(ステビア、アナトー色素');

    expect(additives.map(({ purpose }) => purpose)).toEqual(['sweetener', 'colour']);
  });
});

describe('names that are also foods', () => {
  it.each(['香辛料', 'ゼラチン', '寒天', 'カラメル', '酒精', '調味料'])(
    'reads %s before the slash as a food',
    (name) => {
      expect(getAdditiveTexts(`砂糖、${name}/香料`)).toEqual(['香料']);
    },
  );

  it.each([
    ['a slash', '米、砂糖／酸味料、香辛料'],
    ['a line break', '米、砂糖\n酸味料、香辛料'],
    ['an additive row', '原材料名 米、砂糖\n添加物 酸味料、香辛料'],
    ['a slash misread as ノ', '米、砂糖ノ酸味料、香辛料'],
    ['a slash misread as 1', '米、砂糖1酸味料、香辛料'],
  ])('reads 香辛料 after %s as an additive', (_layout, text) => {
    expect(getAdditiveTexts(text)).toEqual(['酸味料', '香辛料']);
  });

  it('reads 香辛料 between additives as one in a list with no slash', () => {
    expect(getAdditiveTexts('米、ゼラチン、酸味料、香辛料、香料')).toEqual([
      '酸味料',
      '香辛料',
      '香料',
    ]);
  });

  it('reads 酒精 as an additive in a list with no slash', () => {
    expect(getAdditiveTexts('大豆、米、食塩、酒精')).toEqual(['酒精']);
  });

  it.each([
    ['a part heading', '【めん】小麦粉／かんすい【スープ】ゼラチン、みそ／酒精'],
    ['a part name with a colon', 'めん：小麦粉／かんすい、スープ：ゼラチン／酒精'],
    ['its bracket', 'めん（小麦粉／かんすい）、ゼラチン／酒精'],
    ['a collective declaration', '小麦粉／かんすい、（一部に小麦を含む）ゼラチン／酒精'],
    ['a second heading', '原材料名 小麦粉／かんすい\n原材料名 ゼラチン／酒精'],
  ])('ends the additive section at %s', (_boundary, text) => {
    expect(getAdditiveTexts(text)).toEqual(['かんすい', '酒精']);
  });

  it('does not take a fraction for the slash', () => {
    expect(getAdditiveTexts('1/2濃縮ぶどう、ゼラチン')).toEqual([]);
  });
});

describe('lost separators', () => {
  it.each([
    ['米、食塩乳化剤', ['乳化剤']],
    ['米/香料●乳化剤', ['香料', '乳化剤']],
    ['米/乳化剤.V.C.香料', ['乳化剤', 'V.C', '香料']],
    ['米/着色料(カラメルカロチノイド)', ['カラメル', 'カロチノイド']],
    ['米/調味料(アミ\n香料', ['調味料', '香料']],
    ['米/カロテン香料', ['カロテン', '香料']],
    ['米、そば粉トレハロース、酸味料', ['トレハロース', '酸味料']],
    ['米/調味料アミノ酸等)、リン酸塩Na', ['調味料', 'リン酸塩']],
  ])('splits %s into %j', (text, expectedTexts) => {
    expect(getAdditiveTexts(text)).toEqual(expectedTexts);
  });

  it.each(['発酵\n調味料', '乳酸\n発酵豆乳', 'たん白\n酵素分解物'])(
    'does not split the wrapped food %j',
    (food) => {
      expect(getAdditiveTexts(`米、${food}、食塩`)).toEqual([]);
    },
  );
});
