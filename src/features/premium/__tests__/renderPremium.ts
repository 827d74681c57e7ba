import { createTestServices } from '@dev/testing/createTestServices';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

export const START_TRIAL = '7日間無料ではじめる';

/** Launches the app with the fake store in `billingState`, and opens Premium from Settings. */
export async function renderPremium(billingState = {}, seed = {}) {
  const services = createTestServices();
  services.billing.state.setState(billingState);
  await renderApp({ services, ...seed });
  await pressButton('設定');
  await pressButton('プレミアム');
  return services;
}
