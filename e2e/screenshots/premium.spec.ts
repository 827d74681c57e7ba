import { type AppDriver, test } from '../support/appFixture';
import { controlFakeStore } from '../support/fakeStore';

async function reopenPremium(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('premium.title'));
}

test('purchase', async ({ app }) => {
  const startTrial = app.t('premium.startTrial.day', { count: 7 });
  await app.launch({
    profiles: [{ name: 'はると', avoidAllergenIds: ['milk'] }],
    scans: [
      {
        productName: 'いちごクリームビスケット',
        imageFileNames: ['strawberry-biscuit.jpg'],
        rawText: '小麦粉、砂糖、全粉乳、ゼラチン／乳化剤（大豆由来）、香料、着色料（赤102）',
      },
    ],
  });
  await app.pressButton(app.t('common.settings'));
  await app.pressButton(app.t('premium.title'));
  await app.captureScreenshot('premium');
  await app.page.getByRole('radio').last().tap();
  await app.getText(app.t('premium.freeTierNote')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('premium-monthly');

  await app.pressButton(app.t('premium.restoreShort'));
  await app.captureScreenshot('premium-nothing-to-restore');

  await controlFakeStore(app, 'paused', 'failed');
  await app.pressButton(startTrial);
  await app.captureScreenshot('premium-purchasing');
  await controlFakeStore(app, 'working');
  await app.captureScreenshot('premium-purchase-failed');

  await controlFakeStore(app, 'pending');
  await app.pressButton(startTrial);
  await app.captureScreenshot('premium-pending');

  await controlFakeStore(app, 'Approve pending purchase');
  await app.getText(app.t('premium.active.title')).waitFor();
  await app.captureScreenshot('premium-active-trial');
  await app.pressButton(app.t('common.done'));
  await app.captureScreenshot('subscription-trial');

  await controlFakeStore(app, 'End trial');
  await app.pressButton(app.t('premium.status.viewDetails'));
  await app.captureScreenshot('premium-active');
  await app.pressButton(app.t('common.done'));
  await app.pressButton(app.t('common.back'));
  await app.page.context().setOffline(true);
  await app.pressButton(app.t('common.settings'));
  await app.pressButton(app.t('premium.restore'));
  await app.captureScreenshot('subscription-offline');
});

test('plans', async ({ app }) => {
  await app.launch();
  await app.pressButton(app.t('common.settings'));
  await controlFakeStore(app, 'paused', 'none');
  await app.pressButton(app.t('premium.title'));
  await app.captureScreenshot('premium-loading');

  await controlFakeStore(app, 'working');
  await app.captureScreenshot('premium-no-trial');

  await controlFakeStore(app, 'unavailable');
  await reopenPremium(app);
  await app.captureScreenshot('premium-store-unavailable');

  await app.page.context().setOffline(true);
  await app.pressButton(app.t('premium.reloadPlans'));
  await app.captureScreenshot('premium-offline');

  await app.page.context().setOffline(false);
  await controlFakeStore(app, 'failing');
  await app.pressButton(app.t('premium.reloadPlans'));
  await app.captureScreenshot('premium-plans-failed');
  await app.pressButton(app.t('premium.restoreShort'));
  await app.captureScreenshot('premium-restore-failed');
});
