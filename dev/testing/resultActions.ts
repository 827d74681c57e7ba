import { screen } from '@testing-library/react-native';

import type { StorageSeed } from '@dev/seed/seedStorage';

import type { TestServices } from './createTestServices';
import { openSavedScan } from './historyActions';
import { renderApp } from './renderApp';

/** Opens the Result of a saved scan of `rawText`, named おやつ. The scans in `seed` are older ones. */
export async function renderResult(rawText: string, seed: StorageSeed = {}): Promise<TestServices> {
  const scans = [{ rawText, productName: 'おやつ' }, ...(seed.scans ?? [])];
  const services = await renderApp({ ...seed, scans });
  await openSavedScan(/^おやつ/);
  await screen.findByRole('heading', { name: 'おやつ' });
  return services;
}
