import { screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA, PREMIUM_ENTITLEMENT } from '@dev/seed/seedBilling';
import { advanceTime, returnFromBackground, setIsConnected } from '@dev/testing/deviceState';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { photographLabel, scanLabel } from '@dev/testing/scanActions';
import { readStoredScans } from '@dev/testing/storedState';
import { pressButton } from '@dev/testing/userActions';

const LABEL_TEXT = '砂糖、小麦粉／乳化剤';
const NEXT_MORNING = new Date('2027-01-10T08:00');

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T23:50')));

function queryCounter() {
  return screen.queryByRole('button', { name: /^今日はあと/ });
}

async function completeScan(services) {
  await scanLabel(services, LABEL_TEXT);
  await screen.findByRole('button', { name: /^乳化剤/ });
  await pressButton('つづけてスキャン');
}

async function readCountedFlags(services) {
  return (await readStoredScans(services)).map((scan) => scan.countedAsQuota);
}

describe('acceptance check 1', () => {
  it('leaves one scan for today after three scans on a fresh install', async () => {
    const services = await renderApp();

    await completeScan(services);
    await completeScan(services);
    await completeScan(services);

    expect(queryCounter()).toHaveTextContent('今日はあと1回');
  });
});

describe('acceptance check 2', () => {
  it('opens Premium from the shutter and creates no scan when the free scans are used', async () => {
    const services = await renderApp({ quota: EXHAUSTED_QUOTA });

    await photographLabel(services, LABEL_TEXT);

    expect(screen.getByRole('heading', { name: 'プレミアム' })).toBeOnTheScreen();
    expect(await readCountedFlags(services)).toEqual([]);
  });
});

describe('acceptance check 3', () => {
  it('allows one scan after the date changes to the next day', async () => {
    const services = await renderApp({ quota: EXHAUSTED_QUOTA });
    jest.setSystemTime(NEXT_MORNING);
    await returnFromBackground();
    expect(queryCounter()).toHaveTextContent('今日はあと1回');

    await completeScan(services);

    expect(queryCounter()).toHaveTextContent('今日はあと0回');
  });
});

describe('acceptance check 11', () => {
  it('activates Premium and hides the counter after restoring a purchase from another device', async () => {
    const { billing } = await renderApp();
    billing.purchaseOnAnotherDevice('yearly');
    await pressButton('今日はあと4回');
    await pressButton('プレミアムを見る');

    await pressButton('購入を復元');

    expect(screen.getByText('プレミアムをご利用中です')).toBeOnTheScreen();
    await pressButton('完了');
    expect(screen.getByRole('button', { name: 'ラベルを撮影' })).toBeOnTheScreen();
    expect(queryCounter()).not.toBeOnTheScreen();
  });
});

describe('the counter', () => {
  it('resets at midnight while the app stays open', async () => {
    await renderApp({ quota: EXHAUSTED_QUOTA });

    await advanceTime(10 * 60 * 1000);

    expect(queryCounter()).toHaveTextContent('今日はあと1回');
  });

  it('explains what remains of each allowance', async () => {
    await renderApp({ quota: { lifetimeFreeUsed: 1 } });

    await pressButton('今日はあと3回');

    const [lifetimeCount, dailyCount] = await screen.findAllByText(/^あと\d回$/);
    expect(lifetimeCount).toHaveTextContent('あと2回');
    expect(dailyCount).toHaveTextContent('あと1回');
  });

  it('does not count a photo that is never analyzed', async () => {
    const services = await renderApp();

    await photographLabel(services, LABEL_TEXT);
    await relaunchApp(services);

    expect(queryCounter()).toHaveTextContent('今日はあと4回');
  });

  it('does not block a result when it cannot be stored', async () => {
    const services = await renderApp();
    services.keyValueStorage.shouldFailWrite = (key) => key === 'quota';

    await completeScan(services);

    expect(queryCounter()).toHaveTextContent('今日はあと3回');
  });
});

describe('with Premium', () => {
  it('does not count a scan', async () => {
    const services = await renderApp({ entitlement: PREMIUM_ENTITLEMENT });

    await completeScan(services);

    expect(await readCountedFlags(services)).toEqual([false]);
  });

  it('shows the counter again on a return to the foreground after the expiry', async () => {
    const { billing } = await renderApp({ entitlement: PREMIUM_ENTITLEMENT });

    billing.expireSubscription();
    await returnFromBackground();

    expect(queryCounter()).toHaveTextContent('今日はあと4回');
  });

  it('shows the counter again at the first launch after the expiry', async () => {
    const services = await renderApp({ entitlement: PREMIUM_ENTITLEMENT });

    services.billing.expireSubscription();
    await relaunchApp(services);

    expect(queryCounter()).toHaveTextContent('今日はあと4回');
  });

  it('keeps scanning offline on the cached entitlement', async () => {
    const services = await renderApp({ entitlement: PREMIUM_ENTITLEMENT, quota: EXHAUSTED_QUOTA });
    services.billing.expireSubscription();
    setIsConnected(false);
    await relaunchApp(services);

    await scanLabel(services, LABEL_TEXT);

    expect(screen.getByRole('heading', { name: '結果' })).toBeOnTheScreen();
  });
});
