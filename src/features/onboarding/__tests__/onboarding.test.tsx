import { screen } from '@testing-library/react-native';

import type { TestServices } from '@dev/testing/createTestServices';
import { createDeferred } from '@dev/testing/deferred';
import { createFakeTrackingPermission } from '@dev/testing/fakeTrackingPermission';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { readStoredProfiles, readStoredSettings } from '@dev/testing/storedState';
import { performSystemBack } from '@dev/testing/systemBack';
import { enterText, pressButton, pressControl } from '@dev/testing/userActions';

function renderWelcomeStep(overrides: Partial<TestServices> = {}) {
  return renderApp({
    services: overrides,
    settings: { hasCompletedOnboarding: false },
  });
}

async function renderChildStep(overrides?: Partial<TestServices>) {
  const services = await renderWelcomeStep(overrides);
  await pressButton('確認してつぎへ');
  return services;
}

async function renderPrivacyStep(overrides?: Partial<TestServices>) {
  const services = await renderChildStep(overrides);
  await pressButton('あとで登録する');
  return services;
}

async function registerChild(name: string) {
  await enterText('なまえ', name);
  await pressButton('登録してつぎへ');
}

function queryScanTab() {
  return screen.queryByRole('tab', { name: 'スキャン', selected: true });
}

describe('the welcome step', () => {
  it('shows the medical disclaimer', async () => {
    await renderWelcomeStep();

    expect(screen.getByText('医療上の助言はしません')).toBeOnTheScreen();
  });

  it('flags the milk that the analyzer finds in the example', async () => {
    await renderWelcomeStep();

    expect(screen.getByLabelText('乳、避けたいもの')).toBeOnTheScreen();
  });

  it('opens the full privacy text', async () => {
    await renderWelcomeStep();

    await pressButton('免責事項とプライバシー');

    expect(screen.getByRole('heading', { name: '免責事項とプライバシー' })).toBeOnTheScreen();
  });
});

describe('the child step', () => {
  it('stores the name, weight and allergens', async () => {
    const services = await renderChildStep();

    await enterText('体重（任意）', '12,5');
    await pressControl('checkbox', '乳');
    await pressButton('そのほかの20品目');
    await pressControl('checkbox', 'ごま');
    await registerChild('はると');

    expect(await readStoredProfiles(services)).toMatchObject([
      { name: 'はると', weightKg: 12.5, avoidAllergenIds: ['milk', 'sesame'] },
    ]);
  });

  it('selects the child', async () => {
    const services = await renderChildStep();

    await registerChild('はると');

    const [child] = await readStoredProfiles(services);
    expect(await readStoredSettings(services)).toMatchObject({ selectedProfileId: child?.id });
  });

  it('applies the weight rule of the editor', async () => {
    await renderChildStep();

    await enterText('体重（任意）', '0.5');
    await registerChild('はると');

    expect(screen.getByText('体重は1〜200 kg、小数第1位までで入力してください')).toBeOnTheScreen();
  });

  it('shows an error notice when the write fails', async () => {
    const services = await renderChildStep();
    services.keyValueStorage.shouldFailWrite = () => true;

    await registerChild('はると');

    expect(screen.getByText('保存できませんでした')).toBeOnTheScreen();
  });

  it('stores no child when the user confirms skipping a filled form', async () => {
    const services = await renderChildStep();
    await enterText('なまえ', 'はると');

    await pressButton('あとで登録する');
    await pressButton('破棄する');
    await pressButton('つづける');

    expect(await readStoredProfiles(services)).toEqual([]);
  });

  it('keeps the input after going back and forward', async () => {
    await renderChildStep();
    await enterText('なまえ', 'はると');

    await performSystemBack();
    await pressButton('確認してつぎへ');

    expect(screen.getByLabelText('なまえ')).toHaveDisplayValue('はると');
  });

  it('updates the same child after going back from the last step', async () => {
    const services = await renderChildStep();
    await registerChild('はると');

    await performSystemBack();
    await registerChild('はるき');

    expect(await readStoredProfiles(services)).toMatchObject([{ name: 'はるき' }]);
  });

  it('updates the same child after the app was closed on the last step', async () => {
    const services = await renderChildStep();
    await pressControl('checkbox', '乳');
    await registerChild('はると');

    await relaunchApp(services);
    await pressButton('確認してつぎへ');
    await registerChild('はるき');

    expect(await readStoredProfiles(services)).toMatchObject([
      { name: 'はるき', avoidAllergenIds: ['milk'] },
    ]);
  });
});

describe('the privacy step', () => {
  it.each(['granted', 'denied'] as const)(
    'completes with the tracking status %s',
    async (answer) => {
      const services = await renderPrivacyStep({
        trackingPermission: createFakeTrackingPermission(answer),
      });

      await pressButton('つづける');

      expect(await readStoredSettings(services)).toMatchObject({
        hasCompletedOnboarding: true,
        trackingStatus: answer,
      });
    },
  );

  it('does not open Scan while the prompt is showing', async () => {
    await renderPrivacyStep({
      trackingPermission: {
        ...createFakeTrackingPermission('denied'),
        requestPermission: () => createDeferred().promise,
      },
    });

    await pressButton('つづける');

    expect(queryScanTab()).not.toBeOnTheScreen();
  });

  it('opens Scan when the prompt fails', async () => {
    await renderPrivacyStep({
      trackingPermission: {
        ...createFakeTrackingPermission('denied'),
        requestPermission: () => Promise.reject(new Error('Injected prompt failure')),
      },
    });

    await pressButton('つづける');

    expect(queryScanTab()).toBeOnTheScreen();
  });

  it('opens Scan when the settings cannot be stored', async () => {
    const services = await renderPrivacyStep();
    services.keyValueStorage.shouldFailWrite = () => true;

    await pressButton('つづける');

    expect(queryScanTab()).toBeOnTheScreen();
  });

  it('does not mention tracking where there is no prompt', async () => {
    await renderPrivacyStep({ trackingPermission: null });

    expect(screen.queryByText(/トラッキング/)).not.toBeOnTheScreen();
  });

  it('is not shown again after a relaunch', async () => {
    const services = await renderPrivacyStep({ trackingPermission: null });
    await pressButton('つづける');

    await relaunchApp(services);

    expect(queryScanTab()).toBeOnTheScreen();
  });

  it('reports the completion as the first event', async () => {
    const { analyticsSink } = await renderPrivacyStep();

    await pressButton('つづける');

    expect(analyticsSink.queuedEvents).toEqual([{ name: 'onboardingCompleted' }]);
  });

  it('reports nothing when the switch is turned off', async () => {
    const { analyticsSink } = await renderPrivacyStep();
    const enqueueEvent = jest.spyOn(analyticsSink, 'enqueueEvent');

    await pressControl('switch', /匿名の利用状況を送る/);
    await pressButton('つづける');

    expect(enqueueEvent).not.toHaveBeenCalled();
  });
});
