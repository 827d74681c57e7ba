import type { StorageSeed } from '@dev/seed/seedStorage';

import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { openTab, pressButton } from './userActions';

export async function renderHistory(seed: StorageSeed = {}): Promise<TestServices> {
  const services = await renderApp(seed);
  await openTab('履歴');
  return services;
}

/** From any tab to Result of the saved scan with this name. */
export async function openSavedScan(productName: RegExp): Promise<void> {
  await openTab(/履歴|History/);
  await pressButton(productName);
}
