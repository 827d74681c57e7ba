import { expect } from '@playwright/test';

import { test } from '../support/appFixture';
import { analyzeTypedText } from '../support/scanActions';

test('own words and whole purposes are highlighted and counted, offline', async ({
  app,
  page,
  context,
}) => {
  await app.launch({ profiles: [{ name: 'はると', avoidAllergenIds: ['wheat'] }] });
  await context.setOffline(true);

  await app.openTab('Profiles');
  await app.pressButton(/はると/);
  await app.pressButton('用途で選ぶ');
  await page.getByRole('checkbox', { name: '着色料' }).tap();
  await app.pressButton('完了');
  await expect(app.getButton('完了')).toBeHidden();
  for (const word of ['へーぜるなっつ', '.*']) {
    await page.getByRole('textbox', { name: '言葉を入力' }).fill(word);
    await app.pressButton('追加');
  }
  await app.pressButton('保存');

  await app.openTab('Scan');
  await analyzeTypedText(app, '大麦、砂糖、ﾍｰｾﾞﾙﾅｯﾂ／香料、クチナシ色素');

  await expect(page.getByRole('heading', { name: 'はるとの避けたいもの 2件' })).toBeVisible();
  await expect(page.getByLabel('へーぜるなっつ、ﾍｰｾﾞﾙﾅｯﾂ、避けたいもの')).toBeVisible();
  await expect(app.getText(/^「大麦」は/)).toBeVisible();
  await app.pressButton('クチナシ色素、避けたいもの');
  await expect(app.getText('避けたいものの「着色料」にあたります')).toBeVisible();
});

test("a newborn's birth month brings the honey guidance and no intake guide", async ({
  app,
  page,
  context,
}) => {
  await page.clock.install({ time: '2027-01-15T12:00:00+09:00' });
  await app.launch();
  await context.setOffline(true);
  await analyzeTypedText(app, '小麦粉、はちみつ／甘味料（アドバンテーム）');
  await expect(app.getText('はちみつは1歳を過ぎてから')).toBeHidden();

  await app.pressButton('家族を追加');
  await page.getByRole('textbox', { name: 'なまえ' }).fill('ゆい');
  await page.getByRole('textbox', { name: '体重（任意）' }).fill('3.5');
  await app.pressButton(/生まれた月/);
  await page.getByRole('radio', { name: '2027年1月' }).tap();
  await app.pressButton('保存');

  await page.getByRole('radio', { name: 'ゆい' }).tap();
  await app.pressButton('アドバンテーム');
  await expect(app.getText('生後16週までは目安を表示しません')).toBeVisible();
  await app.pressButton('閉じる');

  await page.getByRole('radio', { name: 'わたし' }).tap();
  await expect(app.getText('1歳未満のご家族：ゆい')).toBeVisible();
  await expect(page.getByRole('link', { name: '厚生労働省' })).toBeVisible();
});

test('adding a weight returns to the same card', async ({ app, page }) => {
  await app.launch({ profiles: [{ name: 'はると' }] });
  await analyzeTypedText(app, '砂糖／甘味料（アドバンテーム）');

  await app.pressButton('アドバンテーム');
  await app.pressButton('体重を入力');
  await page.getByRole('textbox', { name: '体重（任意）' }).fill('１０');
  await app.pressButton('保存');

  await expect(app.getText('50 mg/日')).toBeVisible();
});
