import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test.beforeEach(async ({ app, context }) => {
  await app.launch({ profiles: [{ name: 'はると' }] });
  await app.openTab('Profiles');
  await context.setOffline(true);
  await app.pressButton('辞書');
});

test('an additive is looked up offline, given a guide and avoided', async ({ app }) => {
  const { page } = app;
  await page.getByRole('searchbox').fill('INS 969');
  await app.pressButton(/^アドバンテーム/);

  await app.pressButton('体重を入力');
  await expect(page.getByLabel('体重（任意）')).toBeFocused();
  await page.keyboard.type('10');
  await app.pressButton('保存');
  await expect(page.getByRole('dialog')).toContainText(/50\s*mg\/日/);

  await app.pressButton(/はるとの避けたいもの/);
  await app.pressButton('閉じる');
  await app.pressButton('戻る');
  await expect(app.getButton(/^はると/)).toContainText('アドバンテーム');
});

test('a long list scrolls to its last row', async ({ app }) => {
  const { page } = app;
  await page.getByRole('radio', { name: '着色料' }).tap();
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getButton(/^ローガンベリー色素/)).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});
