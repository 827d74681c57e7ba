import { test } from '../support/appFixture';

test('onboarding', async ({ app }) => {
  const { page, t } = app;
  await app.launch({ settings: { hasCompletedOnboarding: false } });
  await app.captureScreenshot('onboarding-welcome');
  await page.getByLabel(t('onboarding.welcome.previewLabel')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('onboarding-preview');

  await app.pressButton(t('onboarding.welcome.next'));
  await app.pressButton(t('onboarding.child.next'));
  await app.captureScreenshot('onboarding-child-invalid');

  await page.getByLabel(t('profiles.fields.name')).fill('はると');
  await page.getByLabel(t('profiles.fields.weight')).fill('14.5');
  await page.getByRole('checkbox').nth(1).tap();
  await page.getByRole('checkbox').nth(3).tap();
  await app.captureScreenshot('onboarding-child');

  await app.pressButton(t('profiles.allergens.showOthers', { count: 20 }));
  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('onboarding-child-expanded');

  await app.pressButton(t('onboarding.child.next'));
  await app.captureScreenshot('onboarding-privacy');
});
