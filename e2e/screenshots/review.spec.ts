import { test } from '../support/appFixture';
import { openSavedScan } from '../support/resultActions';
import { getTextField, pickSample, pressShutter, waitForPreview } from '../support/scanActions';

const CORS_HEADERS = { 'access-control-allow-origin': '*' };

test.use({ permissions: ['camera'] });

test('reading', async ({ app }) => {
  // The recognizer waits for its files for as long as the route goes unanswered.
  await app.page.context().route('**/ocr/*.js', () => undefined);
  await app.launch();
  await pressShutter(app);
  await app.getText(app.t('review.reading')).waitFor();
  await app.captureScreenshot('review-reading');
});

test('a read label, AI read and a report', async ({ app }) => {
  const { t, page } = app;
  await app.launch();
  await pressShutter(app);
  await getTextField(app).waitFor();
  await app.captureScreenshot('review');

  await page.context().setOffline(true);
  await app.pressButton(t('aiRead.open'));
  await app.captureScreenshot('review-offline');
  await page.context().setOffline(false);

  await page.route('**/v1/ai-read', () => undefined);
  await app.pressButton(t('aiRead.open'));
  await app.getButton(t('aiRead.send')).waitFor();
  await app.captureScreenshot('ai-read');
  await app.pressButton(t('aiRead.send'));
  await app.captureScreenshot('ai-read-sending');
  await app.pressButton(t('common.cancel'));

  await page.route('**/v1/{ai-read,reports}', (route) =>
    route.fulfill({ status: 503, headers: CORS_HEADERS }),
  );
  await app.pressButton(t('aiRead.open'));
  await app.pressButton(t('aiRead.send'));
  await app.captureScreenshot('ai-read-failed');

  await page.route('**/v1/ai-read', (route) =>
    route.fulfill({ json: { text: '砂糖、小麦粉/乳化剤' }, headers: CORS_HEADERS }),
  );
  await app.pressButton(t('aiRead.open'));
  await app.pressButton(t('aiRead.send'));
  await app.getButton(t('review.lostAllergens.restore')).scrollIntoViewIfNeeded();
  await app.captureScreenshot('review-lost-allergens');
  await app.pressButton(t('review.lostAllergens.restore'));

  await app.pressButton(t('report.title'));
  await app.getButton(t('report.send')).waitFor();
  await app.captureScreenshot('report');
  await getTextField(app, t('report.text')).fill('砂糖、小麦粉／乳化剤');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('review.analyze'));
  await app.getText(t('report.unsent.title')).waitFor();
  await app.captureScreenshot('report-unsent');
  await app.pressButton(t('common.cancel'));

  await app.pressButton(t('report.title'));
  await app.pressButton(t('report.send'));
  await app.captureScreenshot('report-failed');
  await page.context().setOffline(true);
  await app.pressButton(t('report.sendAgain'));
  await app.captureScreenshot('report-offline');
  await page.context().setOffline(false);
  await page.route('**/v1/reports', (route) =>
    route.fulfill({ status: 201, json: { id: 'report-1' }, headers: CORS_HEADERS }),
  );
  await app.pressButton(t('report.sendAgain'));
  await app.captureScreenshot('report-sent');
  await app.getText(t('report.sent')).waitFor({ state: 'hidden' });

  await getTextField(app).fill('砂糖、'.repeat(7000));
  await app.captureScreenshot('review-too-long');
  await getTextField(app).fill('小麦粉、砂糖／香料');
  await app.pressButton(t('review.reread'));
  await app.captureScreenshot('review-replace-edits');
  await app.pressButton(t('common.cancel'));
  await app.pressButton(t('common.back'));
  await app.captureScreenshot('review-discard');
});

test('a photo without text', async ({ app }) => {
  await app.launch();
  await pickSample(app, 'blurred.jpg');
  await app.getText(app.t('review.unreadable.title')).waitFor();
  await app.captureScreenshot('review-unreadable');
});

test('a list across two photos', async ({ app }) => {
  const { t } = app;
  await app.launch();
  await pickSample(app, 'bottle-first-half.jpg');
  await getTextField(app).waitFor();
  await app.captureScreenshot('review-cut-off');

  await app.pressButton(t('common.addPhoto'));
  await waitForPreview(app);
  await app.captureScreenshot('add-photo');
  await pickSample(app, 'bottle-second-half.jpg');
  await getTextField(app, t('review.photos.text', { number: 2 })).waitFor();
  await app.captureScreenshot('review-two-photos');

  await app.pressButton(t('review.photos.remove'));
  await app.captureScreenshot('review-remove-photo');
});

test('typed text', async ({ app }) => {
  const { t } = app;
  await app.launch();
  await app.pressButton(t('scan.typeText'));
  await app.captureScreenshot('type-text-empty');

  await getTextField(app, t('review.typed.productName')).fill('ミルクパン');
  await getTextField(app, t('review.typed.ingredients')).fill('砂糖、小麦粉／乳化剤、無水ケイ酸');
  await app.captureScreenshot('type-text');
});

test('a saved scan whose image is missing', async ({ app }) => {
  await app.launch({
    scans: [
      {
        productName: 'ミルクパン',
        rawText: '小麦粉、牛乳／香料',
        source: 'camera',
        imageFileNames: ['missing.jpg'],
      },
    ],
  });
  await openSavedScan(app, 'ミルクパン');
  await app.pressButton(app.t('result.editText'));
  await getTextField(app).waitFor();
  await app.captureScreenshot('review-missing-photo');
});

test.describe('with the keyboard open', () => {
  test.use({ permissions: [] });

  test('a saved scan', async ({ app }) => {
    await app.launch({
      scans: [
        {
          productName: 'ぶどうゼリー',
          rawText: '砂糖（国内製造）、ぶどう果汁、りんご果汁、ゼラチン／ゲル化剤（増粘多糖類）',
          imageFileNames: ['grape-jelly.jpg'],
          imageCrops: [{ x: 60, y: 480, width: 1280, height: 490 }],
        },
      ],
    });
    await openSavedScan(app, 'ぶどうゼリー');
    await app.pressButton(app.t('result.editText'));
    await getTextField(app).focus();
    const sizeAboveKeyboard = await app.page.evaluate(() => ({
      width: innerWidth,
      height: Math.round(innerHeight * 0.6),
    }));
    await app.page.setViewportSize(sizeAboveKeyboard);
    await app.getButton(app.t('common.done')).waitFor();
    await app.captureScreenshot('review-keyboard');
  });
});
