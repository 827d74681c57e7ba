import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { buildProfile } from '@dev/seed/seedStorage';

import { findHoneyGuidance } from '../findHoneyGuidance';

const NOW = new Date('2027-01-09T12:00');
const INFANT = buildProfile({ name: 'ゆい', birthMonth: '2026-06' });
const TODDLER = buildProfile({ name: 'はると', birthMonth: '2024-06' });

function findGuidance(text, { productName = null, profiles = [INFANT] } = {}) {
  return findHoneyGuidance(analyzeLabel(text), productName, profiles, NOW);
}

it.each([
  'はちみつ',
  'ハチミツ',
  'ﾊﾁﾐﾂ',
  '八チミツ',
  '蜂蜜',
  'はち蜜',
  '蜂みつ',
  '精製はちみつ',
  'ハニーパウダー',
  '百花蜜',
  'れんげ蜜',
  'アカシア蜜',
  '巣蜜',
])('finds the ingredient %s', (printedText) => {
  expect(findGuidance(`砂糖、${printedText}、食塩`)).toMatchObject({ printedText });
});

it('finds honey that wraps across two lines', () => {
  expect(findGuidance('砂糖、はち\nみつ、食塩')).toMatchObject({ printedText: 'はちみつ' });
});

it.each(['糖蜜', '黒蜜', '蜜柑', 'ミツロウ', 'ハニーデューメロン', 'ﾊﾆｰﾌﾞｯｼｭ', 'はちみつ不使用'])(
  'does not take %s for honey',
  (printedText) => {
    expect(findGuidance(`名称 ${printedText}\n原材料名 砂糖、${printedText}`)).toBeNull();
  },
);

it('finds honey in the name on the label after the scan was renamed', () => {
  expect(findGuidance('名称 はちみつ飴\n原材料名 砂糖', { productName: 'おやつ' })).toMatchObject({
    printedText: 'はちみつ飴',
  });
});

it('finds honey in a product name that the user typed', () => {
  expect(findGuidance('砂糖', { productName: 'ハニートースト' })).toMatchObject({
    printedText: 'ハニートースト',
  });
});

it.each([
  '本品ははちみつを使用していますので、1歳未満の乳児には与えないでください。',
  'はちみつが入っています。',
])('finds honey that only the sentence %s names', (sentence) => {
  expect(findGuidance(`原材料名 米、たれ\n※${sentence}`)).toMatchObject({
    printedText: 'はちみつ',
  });
});

it.each(['はちみつを使用していません。', 'お好みではちみつをかけてください。'])(
  'ignores the sentence %s',
  (sentence) => {
    expect(findGuidance(`原材料名 米、たれ\n※${sentence}`)).toBeNull();
  },
);

it("ignores the manufacturer's name", () => {
  expect(findGuidance('原材料名 砂糖、水あめ\n製造者 ハニー製菓株式会社')).toBeNull();
});

it('names only the children who can be under 12 months', () => {
  expect(findGuidance('はちみつ', { profiles: [TODDLER, INFANT] }).infants).toEqual([INFANT]);
});

it('gives no guidance to a family without an infant', () => {
  expect(findGuidance('はちみつ', { profiles: [TODDLER] })).toBeNull();
});
