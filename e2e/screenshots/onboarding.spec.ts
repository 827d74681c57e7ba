import { devices, expect } from '@playwright/test';

import { test } from '../support/appFixture';

test('onboarding', async ({ app }) => {
  const { page, t } = app;
  await app.launch({ settings: { hasCompletedOnboarding: false } });
  await app.captureScreenshot('onboarding-welcome');
  await app.getText(t('onboarding.welcome.medical.title')).evaluate((row) => row.scrollIntoView());
  await app.captureScreenshot('onboarding-welcome-end');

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

  await page.evaluate(() => {
    Storage.prototype.setItem = (): never => {
      throw new Error('Injected write failure');
    };
  });
  await app.pressButton(t('onboarding.child.next'));
  await app.captureScreenshot('onboarding-child-save-failed');

  await app.pressButton(t('onboarding.child.skip'));
  await app.captureScreenshot('onboarding-child-skip');

  await app.pressButton(t('common.discard.confirm'));
  await expect(app.getButton(t('onboarding.privacy.next'))).toBeEnabled();
  await app.captureScreenshot('onboarding-privacy');
});

test.describe('on Android', () => {
  test.use({ userAgent: devices['Pixel 7'].userAgent });

  test('no tracking prompt', async ({ app }) => {
    await app.launch({ settings: { hasCompletedOnboarding: false } });
    await app.pressButton(app.t('onboarding.welcome.next'));
    await app.pressButton(app.t('onboarding.child.skip'));
    await app.getText(app.t('onboarding.privacy.titleWithoutPrompt')).waitFor();
    await app.captureScreenshot('onboarding-privacy-no-prompt');
  });
});
