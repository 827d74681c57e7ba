import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from './appFixture';

/** In a browser, expo-camera reports that it is ready before the video has its first frame. */
export async function waitForPreview(app: AppDriver): Promise<void> {
  await app.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function pressShutter(app: AppDriver): Promise<void> {
  await waitForPreview(app);
  await app.pressButton(app.t('scan.shutter'));
}

/** From a camera screen to Review. */
export async function pickSample(app: AppDriver, fileName: string): Promise<void> {
  await app.pressButton(app.t('scan.fromPhoto'));
  await app.pressButton(fileName);
}

export async function pickCorruptPhoto(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('scan.fromPhoto'));
  await app.page.locator('input[type=file]').setInputFiles({
    name: 'corrupt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a JPEG'),
  });
}

export function getTextField(app: AppDriver, name: string = app.t('common.readText')): Locator {
  return app.page.getByRole('textbox', { name, exact: true });
}

/** From Review to Result. */
export async function analyzeDraft(app: AppDriver): Promise<void> {
  await app.pressButton(app.t('review.analyze'));
  await expect(app.getText(app.t('common.checkActualLabel'))).toBeVisible();
}

export async function analyzeTypedText(app: AppDriver, text: string): Promise<void> {
  await app.pressButton(app.t('scan.typeText'));
  await getTextField(app, app.t('review.typed.ingredients')).fill(text);
  await analyzeDraft(app);
}

export async function scanWithCamera(app: AppDriver): Promise<void> {
  await pressShutter(app);
  await analyzeDraft(app);
}

export async function scanSample(app: AppDriver, fileName: string): Promise<void> {
  await pickSample(app, fileName);
  await analyzeDraft(app);
}
