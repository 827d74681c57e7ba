import { EXHAUSTED_QUOTA, PREMIUM_ENTITLEMENT } from '@dev/seed/seedBilling';

import { test } from '../support/appFixture';
import { overrideCameraPermission, overrideCameraStart } from '../support/cameraStates';
import { pickCorruptPhoto, pressShutter, waitForPreview } from '../support/scanActions';

test.use({ permissions: ['camera'] });

test('the live camera', async ({ app }) => {
  const { t, page } = app;
  await app.launch();
  await waitForPreview(app);
  await app.captureScreenshot('scan');

  await app.pressButton(t('scan.tips.title'));
  await app.captureScreenshot('scan-tips');
  await app.pressButton(t('scan.tips.dismiss'));

  await app.pressButton(t('scan.turnTorchOn'));
  await app.captureScreenshot('scan-torch-on');

  await pickCorruptPhoto(app);
  await app.getText(t('scan.photoUnreadable')).waitFor();
  await app.captureScreenshot('scan-unreadable-photo');
  await app.getText(t('scan.photoUnreadable')).waitFor({ state: 'hidden' });

  // An encoder that never calls back holds the capture in progress.
  await page.evaluate(() => {
    HTMLCanvasElement.prototype.toBlob = (): void => undefined;
  });
  await pressShutter(app);
  await app.captureScreenshot('scan-capturing');
});

test('an exhausted quota', async ({ app }) => {
  await app.launch({ quota: EXHAUSTED_QUOTA });
  await waitForPreview(app);
  await app.captureScreenshot('scan-quota-exhausted');

  await app.pressButton(app.t('premium.quota.remainingToday', { count: 0 }));
  await app.captureScreenshot('scan-quota-explanation');
});

test('a starting camera, with Premium', async ({ app }) => {
  await overrideCameraStart(app.page, 'pending');
  await app.launch({ entitlement: PREMIUM_ENTITLEMENT });
  await app.captureScreenshot('scan-starting-premium');
});

test('a camera error', async ({ app }) => {
  await overrideCameraStart(app.page, 'error');
  await app.launch();
  await app.getText(app.t('scan.camera.failed.title')).waitFor();
  await app.captureScreenshot('scan-camera-error');
});

for (const state of ['prompt', 'denied'] as const) {
  test(`the permission state ${state}`, async ({ app }) => {
    await overrideCameraPermission(app.page, state);
    await app.launch();
    await app.captureScreenshot(`scan-permission-${state}`);
  });
}
