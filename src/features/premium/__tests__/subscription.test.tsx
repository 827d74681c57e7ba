import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { PREMIUM_ENTITLEMENT } from '@dev/seed/seedBilling';
import { createDeferred } from '@dev/testing/deferred';
import { advanceTime, setIsConnected } from '@dev/testing/deviceState';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { doubleTapButton, pressButton, pressControl } from '@dev/testing/userActions';

import { renderPremium, START_TRIAL } from './renderPremium';

const ACTIVE_TITLE = 'プレミアムをご利用中です';
const PENDING_NOTICE = '購入の承認を待っています';

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T09:41')));

describe('Subscribe', () => {
  it('starts the trial of the selected plan', async () => {
    await renderPremium();

    await pressControl('radio', /^月額/);
    await pressButton(START_TRIAL);

    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('月額')).toBeOnTheScreen();
    expect(screen.getByText('1月16日 9:41')).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const { billing } = await renderPremium();
    const purchaseSpy = jest.spyOn(billing, 'purchase');

    await doubleTapButton(START_TRIAL);

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('is busy until the store answers, also after reopening the screen', async () => {
    const { billing } = await renderPremium();
    jest.spyOn(billing, 'purchase').mockReturnValue(createDeferred().promise);
    await pressButton(START_TRIAL);

    await pressButton('閉じる');
    await pressButton('プレミアム');

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeBusy();
  });

  it('completes after the user leaves the screen', async () => {
    const { billing } = await renderPremium();
    billing.state.setState({ mode: 'paused' });
    await pressButton(START_TRIAL);
    await pressButton('閉じる');

    await act(async () => billing.state.setState({ mode: 'working' }));

    expect(screen.getByText('無料体験中')).toBeOnTheScreen();
  });

  it('shows no message when the user cancels', async () => {
    await renderPremium({ purchaseOutcome: 'canceled' });

    await pressButton(START_TRIAL);

    expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
    expect(screen.queryByText(/できませんでした|待っています/)).not.toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    await renderPremium({ purchaseOutcome: 'failed' });

    await pressButton(START_TRIAL);

    expect(screen.getByText('購入を完了できませんでした')).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const { billing } = await renderPremium({ purchaseOutcome: 'failed' });
    await pressButton(START_TRIAL);

    billing.state.setState({ purchaseOutcome: 'purchased' });
    await pressButton(START_TRIAL);

    expect(screen.getByText(ACTIVE_TITLE)).toBeOnTheScreen();
  });

  it('tracks the plan and the outcome', async () => {
    const { analyticsSink } = await renderPremium();

    await pressButton(START_TRIAL);

    expect(analyticsSink.queuedEvents).toEqual([
      { name: 'premiumOpened' },
      { name: 'purchaseFinished', plan: 'yearly', outcome: 'purchased' },
    ]);
  });
});

describe('a pending purchase', () => {
  async function startPendingPurchase() {
    const services = await renderPremium({ purchaseOutcome: 'pending' });
    await pressButton(START_TRIAL);
    return services;
  }

  it('grants nothing while it waits', async () => {
    await startPendingPurchase();

    await advanceTime(5000);

    expect(screen.getByText(PENDING_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByText(ACTIVE_TITLE)).not.toBeOnTheScreen();
  });

  it('activates Premium when it is approved while the app is open', async () => {
    const { billing } = await startPendingPurchase();
    await pressButton('閉じる');

    billing.approvePendingPurchase();
    await advanceTime(5000);

    expect(screen.getByText('無料体験中')).toBeOnTheScreen();
    expect(screen.queryByText(PENDING_NOTICE)).not.toBeOnTheScreen();
  });

  it('activates Premium when it is approved while the app is closed', async () => {
    const services = await startPendingPurchase();

    services.billing.approvePendingPurchase();
    await relaunchApp(services);

    expect(screen.queryByText(/^今日はあと/)).not.toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderPremium();

    await pressButton('購入を復元');

    expect(screen.getByText('復元できる購入が見つかりませんでした')).toBeOnTheScreen();
  });

  it.each(['failing', 'unavailable'])('reports a failure when the store is %s', async (mode) => {
    await renderPremium({ mode });

    await pressButton('購入を復元');

    expect(screen.getByText('購入を復元できませんでした')).toBeOnTheScreen();
  });
});

it.each([START_TRIAL, '購入を復元'])('%s needs a connection', async (buttonName) => {
  await renderPremium();
  setIsConnected(false);

  await pressButton(buttonName);

  expect(screen.getByText('インターネット接続が必要です')).toBeOnTheScreen();
});

describe('an active subscription', () => {
  async function openSubscriptionsPage() {
    await renderApp({ entitlement: PREMIUM_ENTITLEMENT });
    await pressButton('設定');
    await pressButton('詳細');
    await pressControl('link', /^プランの確認・解約/);
  }

  it('shows the end of its period, which holds whether or not it renews', async () => {
    await renderPremium({ trial: 'none' });

    await pressButton('プレミアムをはじめる');

    expect(screen.getByText('現在の期間の終了')).toBeOnTheScreen();
    expect(screen.getByText('2028年1月9日')).toBeOnTheScreen();
  });

  it("links to the subscriptions page of the platform's store", async () => {
    const expectedUrls = {
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    };
    jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

    await openSubscriptionsPage();

    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
  });

  it('says when that page cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler for the URL'));

    await openSubscriptionsPage();

    expect(screen.getByText('リンクを開けませんでした')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  const periodEnd = new Date('2027-01-16T09:41').toISOString();

  it.each([
    ['無料プラン', '今日はあと4回', undefined],
    ['無料体験中', '2027年1月16日まで', { ...PREMIUM_ENTITLEMENT, trialEndsAt: periodEnd }],
    ['プレミアム', '2027年1月16日まで', { ...PREMIUM_ENTITLEMENT, expiresAt: periodEnd }],
    ['プレミアム', '年額プラン', PREMIUM_ENTITLEMENT],
  ])('shows %s with %s', async (expectedTitle, expectedDetail, entitlement) => {
    await renderApp({ entitlement });

    await pressButton('設定');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  it('adds the time of the last check when offline', async () => {
    const checkedAt = new Date('2027-01-07T18:05').toISOString();
    setIsConnected(false);
    await renderApp({ entitlement: { ...PREMIUM_ENTITLEMENT, checkedAt } });

    await pressButton('設定');

    expect(screen.getByText('最終確認 1月7日 18:05')).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { billing } = await renderApp();
    billing.purchaseOnAnotherDevice('monthly');
    await pressButton('設定');

    await pressButton('購入を復元');

    expect(screen.getByText('購入を復元しました')).toBeOnTheScreen();
    expect(screen.getByText('月額プラン')).toBeOnTheScreen();
  });
});
