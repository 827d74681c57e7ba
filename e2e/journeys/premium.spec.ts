import { expect, type Locator } from '@playwright/test';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';

import { type AppDriver, test } from '../support/appFixture';
import { controlFakeStore } from '../support/fakeStore';
import { analyzeTypedText, pressShutter } from '../support/scanActions';

function getCounter(app: AppDriver): Locator {
  return app.getButton(/^今日はあと/);
}

async function completeScan(app: AppDriver): Promise<void> {
  await analyzeTypedText(app, '砂糖、小麦粉／乳化剤');
  await app.pressButton('つづけてスキャン');
}

test('a user uses up the quota, subscribes, lets it expire and restores', async ({ app }) => {
  await app.launch();

  await test.step('the fifth scan opens Premium', async () => {
    for (const remainingCount of [4, 3, 2, 1]) {
      await expect(getCounter(app)).toHaveText(`今日はあと${remainingCount}回`);
      await completeScan(app);
    }
    await pressShutter(app);
    await expect(app.getButton('7日間無料ではじめる')).toBeEnabled();
  });

  await test.step('a subscription removes the limit', async () => {
    await app.pressButton('7日間無料ではじめる');
    await app.pressButton('完了');
    await completeScan(app);
    await expect(getCounter(app)).toBeHidden();
  });

  await test.step('an expiry brings the limit back', async () => {
    await controlFakeStore(app, 'Expire');
    await app.pressButton('設定');
    await expect(app.getText('無料プラン')).toBeVisible();
    await app.pressButton('戻る');
    await expect(getCounter(app)).toHaveText('今日はあと0回');
  });

  await test.step('Restore finds a purchase made on another device', async () => {
    await controlFakeStore(app, 'Buy on another device');
    await app.pressButton('プレミアムを見る');
    await app.pressButton('購入を復元');
    await expect(app.getText('プレミアムをご利用中です')).toBeVisible();
    await app.pressButton('完了');
    await expect(app.getButton('文字を入力')).toBeVisible();
    await expect(getCounter(app)).toBeHidden();
  });
});

test.describe('on a device whose time zone changes', () => {
  // Chromium accepts one override at a time, so the project's own is turned off.
  test.use({ timezoneId: '' });

  test('the counter follows the new local date', async ({ app, page }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await page.clock.install({ time: '2027-01-09T20:00:00Z' });
    await app.launch({ quota: { ...EXHAUSTED_QUOTA, lastDailyDate: '2027-01-09' } });
    await expect(getCounter(app)).toHaveText('今日はあと0回');

    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await page.clock.fastForward('01:00');

    await expect(getCounter(app)).toHaveText('今日はあと1回');
  });
});
