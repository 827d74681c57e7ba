import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { resumeCachedSubscription } from '@dev/billing/resumeCachedSubscription';
import { seedStorage, type StorageSeed } from '@dev/seed/seedStorage';

import { createTestServices, type TestServices } from './createTestServices';

interface RenderAppOptions extends StorageSeed {
  /** Replaces some of the default fakes. */
  services?: Partial<TestServices>;
}

async function launchApp(services: TestServices): Promise<void> {
  render(<App services={services} />);
  // The fakes resolve in microtasks, so one asynchronous `act` completes the startup.
  await act(async () => undefined);
}

/** Renders the whole app, in Japanese, on fakes and a seeded storage. */
export async function renderApp({
  services: serviceOverrides,
  ...seed
}: RenderAppOptions = {}): Promise<TestServices> {
  const services = { ...createTestServices(), ...serviceOverrides };
  await seedStorage(services.keyValueStorage, seed);
  await resumeCachedSubscription(services.billing, services.keyValueStorage);
  await launchApp(services);
  return services;
}

/** Closes the app and opens it again on the same storage. */
export async function relaunchApp(services: TestServices): Promise<void> {
  screen.unmount();
  await launchApp(services);
}
