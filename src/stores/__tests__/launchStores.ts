import type { Services } from '@/services/services';

import { createStores, loadStartupState } from '../createStores';

/** Starts a new process on `services` and opens the history. */
export async function launchStores(services: Services) {
  const stores = createStores(services);
  await loadStartupState(stores);
  await stores.scans.getState().cleanUpAfterLaunch();
  await stores.scans.getState().loadScans();
  return stores;
}
