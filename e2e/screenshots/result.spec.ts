import type { Profile } from '@/domain/profile/profile';

import { type AppDriver, test } from '../support/appFixture';
import { openSavedScan } from '../support/resultActions';
import { dragByTouch } from '../support/touch';

const BISCUIT = {
  productName: 'いちごクリームビスケット',
  imageFileNames: ['strawberry-biscuit.jpg'],
  rawText:
    '小麦粉（国内製造）、砂糖、ショートニング、全\n粉乳、カスタード、いちご粉末、ゼラチン、食塩\n／乳化剤（大豆由来）、香料、着色料（赤102、\nクチナシ）、甘味料（ステビア）\n本品は落花生を含む製品と共通の設備で製造しています。',
};
const CRACKER = {
  productName: 'やさいせんべい',
  imageFileNames: ['vegetable-cracker.jpg'],
  rawText: 'うるち米、大豆油、すりごま、食塩／調味料（アミノ酸）、酸化防止剤（ビタミンE）',
};
const FORTY_ADDITIVES = {
  productName: '北海道産じゃがいもと三種のチーズを使ったごろごろ具材の贅沢グラタンコロッケ弁当大',
  rawText:
    'ご飯、鶏肉、豚肉、小麦粉、卵、チーズ、えび、カシューナッツ、まつたけ、キウイフルーツ、ゼラチン、しょうゆ／調味料（アミノ酸等）、pH調整剤、グリシン、酢酸Na、加工でん粉、増粘多糖類、トレハロース、ソルビトール、リン酸塩（Na）、乳化剤、香料、酸味料、膨張剤、酵素、かんすい、酒精、重曹、炭酸Ca、カゼインNa、香辛料抽出物、着色料（カラメル、カロチノイド、紅麹、クチナシ、赤102、黄4、青1）、甘味料（ステビア、スクラロース、アセスルファムK、アスパルテーム・L-フェニルアラニン化合物）、保存料（ソルビン酸K、安息香酸Na）、酸化防止剤（V.C、V.E）、発色剤（亜硝酸Na）、増粘剤（キサンタンガム）、ナイアシン、ビタミンB1、無水ケイ酸',
};
const HARUTO: Partial<Profile> = {
  name: 'はると',
  weightKg: 14.5,
  avoidAllergenIds: ['milk'],
  avoidAdditiveIds: ['red_102'],
};
const YUI: Partial<Profile> = { name: 'ゆい', avoidAllergenIds: ['egg'] };

async function captureSection(app: AppDriver, heading: string, name: string): Promise<void> {
  await app.page
    .getByRole('heading', { name: heading, exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
  await app.captureScreenshot(name);
}

async function selectProfile(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('radio', { name }).first().tap();
}

async function switchScan(app: AppDriver, productName: string): Promise<void> {
  await app.pressButton(app.t('common.back'));
  await openSavedScan(app, productName);
}

test('hits, no hits and failures', async ({ app }) => {
  const { t } = app;
  await app.launch({
    profiles: [HARUTO, YUI],
    scans: [
      BISCUIT,
      CRACKER,
      {
        productName: 'ミニウインナー',
        imageFileNames: ['mini-sausage.jpg'],
        rawText: '豚肉、食塩／パブリカ色素、保存料（ソルビン酸K）、（一部に小表・〓〓〓・乳成分・',
      },
    ],
  });
  await openSavedScan(app, BISCUIT.productName);
  await app.captureScreenshot('result-hits');
  await selectProfile(app, 'ゆい');
  await app.captureScreenshot('result-implied-hit');
  await selectProfile(app, t('common.me'));
  await app.captureScreenshot('result-empty-avoid-list');
  await selectProfile(app, 'はると');
  await captureSection(app, t('result.additives.title'), 'result-additives');
  await captureSection(app, t('common.readText'), 'result-read-text');

  await switchScan(app, 'ミニウインナー');
  await app.captureScreenshot('result-warnings');
  await captureSection(app, t('result.allergens.title'), 'result-uncertain-allergen');
  await captureSection(app, t('result.unmatched.title'), 'result-did-you-mean');

  await switchScan(app, CRACKER.productName);
  await app.captureScreenshot('result-no-hits');
  await app.pressButton(t('result.rename'));
  await app.page.getByRole('textbox', { name: t('result.productName') }).fill('おやつのせんべい');
  await app.captureScreenshot('result-rename');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = (): never => {
      throw new Error('Injected write failure');
    };
  });
  await app.pressButton(t('common.save'));
  await app.captureScreenshot('result-save-failed');
});

test('own words, notes and notices', async ({ app }) => {
  await app.launch({
    profiles: [
      {
        name: 'はると',
        avoidAllergenIds: ['wheat'],
        avoidAdditiveIds: ['caramel_4', 'lecithin'],
        avoidWords: ['ヘーゼルナッツ'],
      },
      { name: 'ゆい', birthMonth: new Date().toISOString().slice(0, 7) },
    ],
    scans: [
      {
        productName: 'グラノーラ',
        rawText: '大麦、砂糖、ヘーゼルナッツペースト／乳化剤、カラメル色素',
      },
      { productName: 'カステラ', rawText: '卵、砂糖、小麦粉、はちみつ／膨張剤' },
      { productName: 'ラムネ', rawText: '栄養成分表示 エネルギー 100kcal' },
      { productName: 'ボーロ', rawText: '砂糖、〓〓粉、食塩／香料' },
    ],
  });
  await openSavedScan(app, 'グラノーラ');
  await app.captureScreenshot('result-own-words');
  await captureSection(app, app.t('result.allergens.title'), 'result-possible-hit');
  await switchScan(app, 'カステラ');
  await app.captureScreenshot('result-honey');
  await switchScan(app, 'ラムネ');
  await app.captureScreenshot('result-no-ingredient-list');
  await switchScan(app, 'ボーロ');
  await app.captureScreenshot('result-illegible-text');
});

test('eight profiles, a long name and forty additives', async ({ app }) => {
  const otherNames = ['そうた', 'Alexandria-Josephine', 'おばあちゃん', 'りん', 'パパ'];
  await app.launch({
    profiles: [
      { ...HARUTO, avoidAllergenIds: ['milk', 'gelatin', 'soybean'], avoidPurposes: ['sweetener'] },
      YUI,
      ...otherNames.map((name) => ({ name })),
    ],
    scans: [FORTY_ADDITIVES],
  });
  await openSavedScan(app, FORTY_ADDITIVES.productName);
  await app.captureScreenshot('result-large-family');
  await captureSection(app, app.t('result.allergens.title'), 'result-many-allergens');
  await captureSection(app, app.t('result.additives.title'), 'result-many-additives');
});

test('no name, no image, nothing found and no family', async ({ app }) => {
  await app.launch({ scans: [{ rawText: 'さつまいも（国産）' }] });
  await openSavedScan(app, app.t('common.unnamedLabel'));
  await app.captureScreenshot('result-nothing-found');

  // No user can delete a scan while it is open, so this clicks the covered History screen's button.
  await app.pressButton(app.t('common.back'));
  const row = app.page.getByRole('button', { name: app.t('common.unnamedLabel') });
  await dragByTouch(row, { x: 240, y: 40 }, { x: 100, y: 40 });
  await row.dispatchEvent('click');
  await app.getButton(app.t('result.editText')).waitFor();
  await app.page.getByText(app.t('common.delete'), { exact: true }).dispatchEvent('click');
  await app.getText(app.t('result.missing.title')).waitFor();
  await app.captureScreenshot('result-missing');
});
