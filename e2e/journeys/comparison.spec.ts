import { expect } from '@playwright/test';

import { test } from '../support/appFixture';
import { chooseScan, searchHistory } from '../support/historyActions';
import { analyzeTypedText } from '../support/scanActions';

test('a new scan is compared with an earlier one for each child', async ({ app }) => {
  const { page } = app;
  await app.launch({
    profiles: [
      { name: 'はると', avoidAllergenIds: ['milk'] },
      { name: 'ゆい', avoidWords: ['抹茶'] },
    ],
    scans: [
      { productName: 'ぶどうゼリー', rawText: '砂糖、ぶどう果汁／酸味料' },
      { productName: 'こめこクッキー', rawText: '米粉、砂糖、抹茶／膨張剤' },
    ],
  });

  await analyzeTypedText(app, '名称 ビスケット\n原材料名 小麦粉、砂糖、全粉乳／膨張剤');
  await app.pressButton('くらべる');
  await searchHistory(app, 'コメコ');
  await expect(app.getText('1件')).toBeVisible();
  await chooseScan(app, 'こめこクッキー');
  await app.pressButton('この2つをくらべる');

  await expect(
    app.getButton('乳、避けたいもの、1つ目：あり、2つ目：見つかりませんでした'),
  ).toBeVisible();
  await expect(app.getButton('膨張剤、1つ目：あり、2つ目：あり')).toBeVisible();

  await page.getByRole('radio', { name: 'ゆい' }).tap();
  await expect(app.getButton('2、こめこクッキー、避けたいもの 1件')).toBeVisible();
  await expect(app.getText('抹茶')).toBeVisible();

  await app.pressButton('戻る');
  await expect(page.getByRole('tab', { name: '履歴' })).toBeVisible();
});
