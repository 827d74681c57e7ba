import type { Locator } from '@playwright/test';

import type { AppDriver } from './appFixture';
import { dragByTouch } from './touch';

export function getHistoryRow(app: AppDriver, productName: string): Locator {
  return app.page.getByRole('button', { name: productName });
}

export async function searchHistory(app: AppDriver, query: string): Promise<void> {
  await app.page.getByRole('searchbox').fill(query);
}

/** Reveals the row's delete button. */
export async function swipeHistoryRow(app: AppDriver, productName: string): Promise<void> {
  await dragByTouch(getHistoryRow(app, productName), { x: 240, y: 40 }, { x: 100, y: 40 });
}

export async function deleteHistoryRow(app: AppDriver, productName: string): Promise<void> {
  await swipeHistoryRow(app, productName);
  // A click, because Chromium discards a tap that directly follows a fling.
  await app.getButton(app.t('common.delete')).click();
}

/** While History is choosing two scans. */
export async function chooseScan(app: AppDriver, productName: string): Promise<void> {
  await app.page.getByRole('checkbox', { name: productName }).tap();
}
