import { analyzeLabel } from '../analyzeLabel';
import { getAdditiveTexts, getAllergenIds } from './analysisQueries';

describe('a lost bracket', () => {
  it.each(['米/保存料ソルビン酸K)', '米/保存料「ソルビン酸K)', '米 保存料 ソルビン酸K'])(
    'leaves one additive in %s',
    (text) => {
      expect(getAdditiveTexts(text)).toEqual(['ソルビン酸K']);
    },
  );

  it('does not pass a purpose on beyond the next use', () => {
    expect(analyzeLabel('米/甘味料(ステビア、香料、紅麹色素)').additives).toMatchObject([
      { purpose: 'sweetener' },
      { purpose: 'flavouring' },
      { purpose: 'colour' },
    ]);
  });
});

describe('a lost slash', () => {
  it.each(['濃縮りんご酸味料', 'りんご酸化防止剤(ビタミンC)'])('keeps the apple of %s', (text) => {
    expect(getAllergenIds(text)).toEqual(['apple']);
  });

  it('does not make an additive of alcohol that a food follows in its bracket', () => {
    expect(getAdditiveTexts('米、発酵調味料(糖類、アルコール、食塩)')).toEqual([]);
  });

  it('leaves 調味料 an additive although its subgroup is misread', () => {
    expect(getAdditiveTexts('米、食塩、調味料(アミノ醇策)')).toEqual(['調味料']);
  });

  it('is not quoted when a dash replaces it', () => {
    expect(getAdditiveTexts('米(国産) - グリセリン')).toEqual(['グリセリン']);
  });
});
