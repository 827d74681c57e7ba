import type { StorageSeed } from '@dev/seed/seedStorage';

import type { TestServices } from './createTestServices';
import { openSavedScan } from './historyActions';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

/** From a camera screen to Review, with a photo that reads as `text`. */
export async function photographLabel(services: TestServices, text: string): Promise<void> {
  services.textRecognizer.text = text;
  await pressButton('ラベルを撮影');
}

/** Renders the app and opens Review with a photo that reads as `text`. */
export async function renderReview(text: string, seed: StorageSeed = {}): Promise<TestServices> {
  const services = await renderApp(seed);
  await photographLabel(services, text);
  return services;
}

/** From Scan to Result, with a photo that reads as `text`. */
export async function scanLabel(services: TestServices, text: string): Promise<void> {
  await photographLabel(services, text);
  await pressButton('この内容で調べる');
}

/** From any tab to Review of the saved scan with this name. */
export async function editSavedScan(productName: RegExp): Promise<void> {
  await openSavedScan(productName);
  await pressButton('文字を修正');
}
