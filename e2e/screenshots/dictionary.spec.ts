import { test } from '../support/appFixture';

test('dictionary', async ({ app }) => {
  const { page, t } = app;
  await app.launch();
  await app.openTab('Profiles');
  await app.pressButton(t('dictionary.title'));
  await app.captureScreenshot('dictionary');

  await page.getByRole('radio', { name: t('dictionary.filters.allergen') }).tap();
  await app.captureScreenshot('dictionary-allergens');

  await page.getByRole('searchbox').fill('からめる');
  await app.captureScreenshot('dictionary-no-results-in-filter');

  await page.getByRole('radio', { name: t('dictionary.filters.all'), exact: true }).tap();
  await app.captureScreenshot('dictionary-search');

  await page.getByRole('searchbox').fill('たらこ');
  await app.captureScreenshot('dictionary-no-results');
});
