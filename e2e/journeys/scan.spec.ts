import { expect } from '@playwright/test';

import { test } from '../support/appFixture';
import {
  analyzeDraft,
  getTextField,
  pickSample,
  pressShutter,
  scanWithCamera,
} from '../support/scanActions';
import { dragByTouch } from '../support/touch';

test('two taps lead from the camera to a result, and a third to a card', async ({ app }) => {
  await app.launch();

  await scanWithCamera(app);
  await expect(app.getButton(/^小麦、義務/)).toBeVisible();
  await app.pressButton(/^乳化剤、一括名/);

  await expect(
    app.page.getByRole('dialog').getByRole('heading', { name: '乳化剤', exact: true }),
  ).toBeVisible();
});

test('Re-read area reads only what the dragged crop box encloses', async ({ app }) => {
  await app.launch();
  await pressShutter(app);
  await expect(getTextField(app)).toHaveValue(/落花生/);

  // From the box's bottom edge to just below the ingredient list.
  await dragByTouch(
    app.page.getByRole('img', { name: '読み取る範囲' }),
    { x: 175, y: 248 },
    { x: 175, y: 161 },
  );
  await app.pressButton('範囲を再読み取り');

  await expect(app.getText('前の文字にあった「落花生」が見つかりません')).toBeVisible();
  await expect(getTextField(app)).toHaveValue(/小麦粉/);
});

test('a second photo completes a cut-off list as one scan', async ({ app }) => {
  const cutOffWarning = app.getText('文字が途中で切れているようです');
  await app.launch();
  await pickSample(app, 'bottle-first-half.jpg');
  await analyzeDraft(app);
  await expect(cutOffWarning).toBeVisible();

  await app.pressButton('写真を追加');
  await pickSample(app, 'bottle-second-half.jpg');
  await analyzeDraft(app);

  await expect(app.getButton(/^りんご、推奨/)).toBeVisible();
  await expect(cutOffWarning).toBeHidden();
  await app.pressButton('戻る');
  await expect(app.getButton('今日はあと3回')).toBeVisible();
});
