import { expect } from '@playwright/test';

import type { AppDriver } from './appFixture';

/** From any tab to the Result of a saved scan. */
export async function openSavedScan(app: AppDriver, productName: string): Promise<void> {
  await app.openTab('History');
  await app.page.getByRole('button', { name: productName }).first().tap();
  await expect(app.getButton(app.t('result.editText'))).toBeVisible();
}
