import { test } from '../support/appFixture';

test('settings', async ({ app }) => {
  const { page, t } = app;
  await app.launch();
  await app.openTab('Profiles');
  await app.pressButton(t('common.settings'));
  await app.captureScreenshot('settings');

  await page.getByText(t('common.appName')).last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('settings-bottom');

  await page.getByRole('button', { name: t('settings.theme') }).tap();
  await app.captureScreenshot('settings-theme');
  await app.pressButton(t('common.close'));

  await page.getByRole('button', { name: t('settings.language') }).tap();
  await app.captureScreenshot('settings-language');
});
