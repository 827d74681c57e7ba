import { expect } from '@playwright/test';

import { test } from '../support/appFixture';
import { deleteHistoryRow, getHistoryRow, searchHistory } from '../support/historyActions';
import { analyzeDraft, getTextField, scanSample } from '../support/scanActions';

test('a scan from a fresh install is kept, searched, edited and deleted offline', async ({
  app,
  context,
}) => {
  const { page } = app;
  const row = page.getByRole('button', { name: /、避けたいもの 1件、/ });
  await app.launch({ settings: { hasCompletedOnboarding: false } });

  await test.step('a child with a milk allergy', async () => {
    await app.pressButton('確認してつぎへ');
    await page.getByLabel('なまえ').fill('はると');
    await page.getByRole('checkbox', { name: '乳' }).tap();
    await app.pressButton('登録してつぎへ');
    page.once('dialog', (dialog) => void dialog.dismiss());
    await app.pressButton('つづける');
  });

  await test.step('a scan', async () => {
    await scanSample(app, 'strawberry-biscuit.jpg');
    await expect(page.getByRole('heading', { name: 'はるとの避けたいもの 1件' })).toBeVisible();
    await app.pressButton('つづけてスキャン');
    await page.waitForFunction(() =>
      Object.keys(localStorage).some((key) => key.startsWith('scan:')),
    );
  });

  await test.step('a reload', async () => {
    await page.reload();
    await app.openTab('History');
    await context.setOffline(true);
    await expect(row.locator('img')).toBeVisible();
  });

  await test.step('a search', async () => {
    await searchHistory(app, '保存料');
    await expect(app.getText('「保存料」に一致する履歴はありません')).toBeVisible();
    await searchHistory(app, 'ｾﾞﾗﾁﾝ');
    await expect(row).toContainText('ゼラチン');
  });

  await test.step('an edit', async () => {
    await row.tap();
    await app.pressButton('文字を修正');
    await getTextField(app).fill('名称 グミ\n原材料名 水あめ、ゼラチン');
    await analyzeDraft(app);
    await app.pressButton('戻る');
    await app.pressButton('検索をクリア');
    await expect(getHistoryRow(app, 'グミ')).toContainText('アレルゲン 1・添加物 0');
    await expect(row).toHaveCount(0);
  });

  await test.step('a deletion, undone and repeated', async () => {
    await deleteHistoryRow(app, 'グミ');
    await app.pressButton('元に戻す');
    await deleteHistoryRow(app, 'グミ');
    await expect(app.getText('まだスキャンがありません')).toBeVisible();
  });

  await test.step('a reload during the undo', async () => {
    await context.setOffline(false);
    await page.reload();
    await app.openTab('History');
    await expect(app.getText('まだスキャンがありません')).toBeVisible();
  });
});

test('a long history scrolls to its oldest scan', async ({ app }) => {
  const scans = Array.from({ length: 120 }, (_, index) => ({
    productName: `商品${index + 1}番`,
    rawText: '砂糖、食塩',
  }));
  await app.launch({ scans });
  await app.openTab('History');
  await getHistoryRow(app, '商品1番').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(getHistoryRow(app, '商品120番')).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
