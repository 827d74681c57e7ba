import { expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('a child from onboarding is edited, kept over a reload and deleted', async ({ app }) => {
  const { page } = app;
  const childCard = page.getByRole('button', { name: /^はると.*kg/ });
  await app.launch({ settings: { hasCompletedOnboarding: false } });

  await test.step('onboarding, with tracking declined', async () => {
    await app.pressButton('確認してつぎへ');
    await page.getByLabel('なまえ').fill('はると');
    await page.getByLabel('体重（任意）').fill('１２．５');
    await page.getByRole('checkbox', { name: '乳' }).tap();
    await app.pressButton('登録してつぎへ');
    await expect(page.getByRole('switch')).toBeChecked();
    await app.pressButton('戻る');
    await app.pressButton('登録してつぎへ');
    page.once('dialog', (dialog) => void dialog.dismiss());
    await app.pressButton('つづける');
    await app.openTab('Profiles');
    await expect(childCard).toContainText('12.5 kg · 避けたいもの 1件');
  });

  await test.step('editing', async () => {
    await childCard.tap();
    await page.getByLabel('体重（任意）').fill('13kg');
    await app.pressButton('辞書から選ぶ');
    await page.getByRole('searchbox').pressSequentially('あどばん');
    await page.getByRole('checkbox', { name: 'アドバンテーム' }).tap();
    await app.pressButton('完了');
    await page.getByLabel('言葉を入力').fill('たらこ\nそば茶');
    await app.pressButton('閉じる');
    await app.pressButton('編集をつづける');
    await app.pressButton('保存');
    await expect(childCard).toContainText('13 kg · 避けたいもの 4件');
  });

  await test.step('reload', async () => {
    await page.reload();
    await app.openTab('Profiles');
    await expect(childCard).toContainText('乳たらこそば茶アドバンテーム');
  });

  await test.step('deletion', async () => {
    await childCard.tap();
    await app.pressButton('はるとを削除');
    await app.pressButton('削除する');
    await expect(app.getButton('家族を追加')).toBeVisible();
    await expect(childCard).toHaveCount(0);
  });
});
