import { expect } from '@playwright/test';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type { StorageSeed } from '@dev/seed/seedStorage';

import { type AppDriver, test } from '../support/appFixture';
import { chooseScan, searchHistory, swipeHistoryRow } from '../support/historyActions';
import { openSavedScan } from '../support/resultActions';

const LONG_NAME =
  '北海道産じゃがいもと三種のチーズを使ったごろごろ具材の贅沢グラタンコロッケ弁当大';

function getTimestamp(daysAgo: number, hours: number, minutes: number): string {
  return set(subDays(new Date(), daysAgo), { hours, minutes }).toISOString();
}

const FAMILY_SEED: StorageSeed = {
  profiles: [
    { name: 'はると', avoidAllergenIds: ['milk'], avoidAdditiveIds: ['red_102', 'sodium_nitrite'] },
    {
      name: 'ゆい',
      avoidAllergenIds: ['wheat', 'egg', 'peanut'],
      avoidAdditiveIds: ['caramel_4'],
      avoidPurposes: ['sweetener'],
      avoidWords: ['いちご', 'たらこ'],
    },
  ],
  scans: [
    {
      productName: 'いちごクリームビスケット',
      createdAt: getTimestamp(0, 9, 41),
      imageFileNames: ['strawberry-biscuit.jpg'],
      rawText:
        '小麦粉、砂糖、全粉乳、カスタード、いちご粉末、ゼラチン／乳化剤（大豆由来）、香料、着色料（赤102、クチナシ）、甘味料（ステビア）\n本品は落花生を含む製品と共通の設備で製造しています。',
    },
    {
      productName: 'やさいせんべい',
      createdAt: getTimestamp(0, 9, 36),
      imageFileNames: ['vegetable-cracker.jpg'],
      rawText: 'うるち米、大豆油、すりごま、食塩／調味料（アミノ酸）、乳化剤',
    },
    {
      productName: 'ぶどうゼリー',
      createdAt: getTimestamp(1, 17, 20),
      imageFileNames: ['grape-jelly.jpg'],
      rawText: '砂糖、ぶどう果汁／酸味料、香料、クチナシ色素',
    },
    {
      productName: LONG_NAME,
      createdAt: getTimestamp(1, 17, 12),
      imageFileNames: ['mini-sausage.jpg'],
      rawText:
        'じゃがいも、チーズ、たらこ／カラメル色素、発色剤（亜硝酸Na）、増粘剤（カルボキシメチルセルロースナトリウム）、（一部に小表・乳成分・',
    },
    { createdAt: getTimestamp(4, 12, 5), rawText: '精白米、食塩' },
  ],
};

async function captureTable(
  app: AppDriver,
  table: 'allergen' | 'word' | 'additive',
): Promise<void> {
  await app
    .getText(app.t(`comparison.tables.${table}`))
    .evaluate((heading) => heading.scrollIntoView());
  await app.captureScreenshot(`comparison-${table}-table`);
}

test('the list, search and deletion', async ({ app }) => {
  const { t } = app;
  await app.launch(FAMILY_SEED);
  await app.openTab('History');
  await app.captureScreenshot('history-list');

  await app.pressButton(t('history.profileMenu.label', { name: 'はると' }));
  await app.captureScreenshot('history-profile-menu');
  await app.pressButton(t('common.close'));
  await expect(app.page.getByRole('radio')).toHaveCount(0);

  await searchHistory(app, 'メロン');
  await expect(app.getText(t('history.search.noResultsHint'))).toBeVisible();
  await app.captureScreenshot('history-no-results');
  await searchHistory(app, '着色料');
  await expect(app.getText(t('history.search.resultCount', { count: 3 }))).toBeVisible();
  await app.captureScreenshot('history-search');

  await app.pressButton(t('common.clearSearch'));
  await swipeHistoryRow(app, 'やさいせんべい');
  await app.captureScreenshot('history-swipe');
  await app.page.evaluate(() => {
    Storage.prototype.setItem = (): never => {
      throw new Error('The storage is full');
    };
  });
  await app.pressButton(t('common.delete'));
  await app.captureScreenshot('history-undo');
  await app.pressButton(t('common.undo'));
  await app.captureScreenshot('history-save-failed');
});

test('empty, with an unreadable record', async ({ app }) => {
  await app.launch();
  await app.openTab('History');
  await app.captureScreenshot('history-empty');

  await app.page.evaluate(() => localStorage.setItem('scan:corrupt', '{'));
  await app.page.reload();
  await app.openTab('History');
  await app.captureScreenshot('history-unreadable');
});

test('load error and loading', async ({ app }) => {
  await app.launch(FAMILY_SEED);
  await app.page.evaluate(() => {
    Object.assign(Storage.prototype, { getItem: () => Promise.reject(new Error('Unavailable')) });
  });
  await app.openTab('History');
  await app.captureScreenshot('history-load-failed');

  await app.page.evaluate(() => {
    Object.assign(Storage.prototype, { getItem: () => new Promise(() => undefined) });
  });
  await app.pressButton(app.t('common.retry'));
  await app.captureScreenshot('history-loading');
});

test('choosing with only one scan', async ({ app }) => {
  await app.launch({ scans: FAMILY_SEED.scans?.slice(0, 1) });
  await openSavedScan(app, 'いちごクリームビスケット');
  await app.pressButton(app.t('common.compare'));
  await app.captureScreenshot('history-choosing-needs-another');
});

test('choosing and comparing', async ({ app }) => {
  const { t } = app;
  async function compareAgain(firstName: string, secondName: string): Promise<void> {
    await app.pressButton(t('common.back'));
    await app.pressButton(t('common.compare'));
    await chooseScan(app, firstName);
    await chooseScan(app, secondName);
    await app.pressButton(t('history.selection.confirm'));
  }
  await app.launch(FAMILY_SEED);
  await app.openTab('History');

  await app.pressButton(t('common.compare'));
  await chooseScan(app, 'いちごクリームビスケット');
  await app.captureScreenshot('history-choosing-one');
  await chooseScan(app, 'やさいせんべい');
  await app.captureScreenshot('history-choosing-two');
  await app.pressButton(t('history.selection.confirm'));
  await app.captureScreenshot('comparison');

  await compareAgain('いちごクリームビスケット', LONG_NAME);
  await app.page.getByRole('radio', { name: 'ゆい' }).tap();
  await app.captureScreenshot('comparison-warnings');
  await captureTable(app, 'allergen');
  await captureTable(app, 'word');
  await captureTable(app, 'additive');

  await compareAgain('ぶどうゼリー', t('common.unnamedLabel'));
  await app.page
    .getByRole('radio', { name: t('common.me') })
    .first()
    .tap();
  await app.captureScreenshot('comparison-nothing-avoided');
});
