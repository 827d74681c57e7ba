import { type AppDriver, test } from '../support/appFixture';
import { openSavedScan } from '../support/resultActions';

const JELLY = {
  productName: 'ぶどうゼリー',
  imageFileNames: ['grape-jelly.jpg'],
  rawText:
    '砂糖、全粉乳、カスタード／乳化剤、香料、着色料（赤102、カラメル、アナトー）、保存料（安息香酸Na）、増粘剤（キサンタンガム）、グリシン、（一部に乳成分を含む）',
};

async function captureCard(app: AppDriver, itemName: RegExp, name: string): Promise<void> {
  await app.pressButton(itemName);
  await app.captureScreenshot(name);
}

async function captureCardEnd(app: AppDriver, name: string): Promise<void> {
  await app.page
    .getByRole('heading', { name: app.t('cards.sources') })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.captureScreenshot(name);
}

test('cards', async ({ app }) => {
  const closeCard = (): Promise<void> => app.pressButton(app.t('common.close'));
  await app.launch({
    profiles: [
      { name: 'はると', weightKg: 14.5, avoidAdditiveIds: ['red_102', 'caramel_4'] },
      { name: 'ゆい', weightKg: 4.2, birthMonth: new Date().toISOString().slice(0, 7) },
    ],
    scans: [
      JELLY,
      {
        productName: 'いちごクリームビスケット',
        imageFileNames: ['strawberry-biscuit.jpg'],
        rawText: '小麦粉、バター／着色料（赤102）',
      },
    ],
  });
  await openSavedScan(app, JELLY.productName);

  const scrolledCards = {
    'card-additive': /102/,
    'card-group-adi': /安息香酸/,
    'card-class': /カラメル/,
    'card-components': /アナトー/,
    'card-allergen': /全粉乳/,
  };
  for (const [name, itemName] of Object.entries(scrolledCards)) {
    await captureCard(app, itemName, name);
    await captureCardEnd(app, `${name}-end`);
    await closeCard();
  }

  await app.pressButton(/102/);
  await app.getButton(/いちごクリームビスケット/).scrollIntoViewIfNeeded();
  await app.captureScreenshot('card-own-scans');
  await app.page.context().setOffline(true);
  await app.page.getByRole('link').last().tap();
  await app.captureScreenshot('card-link-offline');
  await app.getText(app.t('common.needsConnection')).waitFor({ state: 'hidden' });
  await closeCard();

  await captureCard(app, /キサンタン/, 'card-adi-not-specified');
  await closeCard();
  await captureCard(app, /グリシン/, 'card-no-adi');
  await closeCard();
  await captureCard(app, /乳化剤/, 'card-collective');
  await captureCard(app, /脂肪酸エステル|レシチン|サポニン|ステロール/, 'card-member');
  await closeCard();

  await app.page.getByRole('radio').first().tap();
  await captureCard(app, /102/, 'card-no-weight');
  await closeCard();
  await app.page.getByRole('radio', { name: 'ゆい' }).tap();
  await captureCard(app, /102/, 'card-under-16-weeks');
});
