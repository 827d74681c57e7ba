import { screen } from '@testing-library/react-native';

import type { Settings, TrackingStatus } from '@/domain/settings/settings';
import type { TestServices } from '@dev/testing/createTestServices';
import { changeAppState } from '@dev/testing/deviceState';
import { renderApp } from '@dev/testing/renderApp';
import { scanLabel } from '@dev/testing/scanActions';
import { readStoredSettings } from '@dev/testing/storedState';
import { openTab, pressButton, pressControl } from '@dev/testing/userActions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '9.8.7' } }));

async function renderSettings(overrides: Partial<TestServices> = {}, settings?: Partial<Settings>) {
  const services = await renderApp({
    services: overrides,
    settings,
  });
  await openTab('家族');
  await pressButton('設定');
  return services;
}

it('applies the dark theme at once', async () => {
  await renderSettings();

  await pressButton(/テーマ/);
  await pressControl('radio', 'ダーク');

  expect(screen.getByRole('heading', { name: '設定' })).toHaveStyle({ color: '#F4F1E9' });
});

it('applies a language at once', async () => {
  await renderSettings();

  await pressButton(/言語/);
  await pressControl('radio', 'English');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('says when a change cannot be stored', async () => {
  const services = await renderSettings();
  services.keyValueStorage.shouldFailWrite = () => true;

  await pressControl('switch', /匿名の利用状況を送る/);

  expect(
    screen.getByText('設定を保存できませんでした。アプリを閉じると元に戻ります'),
  ).toBeOnTheScreen();
});

describe('the analytics switch', () => {
  it.each([
    ['off', true, 0],
    ['on', false, 2],
  ])(
    'applies to the next scan after it is turned %s',
    async (_state, analyticsEnabled, expectedEventCount) => {
      const services = await renderSettings({}, { analyticsEnabled });
      await pressControl('switch', /匿名の利用状況を送る/);
      await pressButton('戻る');
      await openTab('スキャン');

      await scanLabel(services, '砂糖、小麦粉/乳化剤');

      expect(services.analyticsSink.queuedEvents).toHaveLength(expectedEventCount);
    },
  );
});

describe('tracking', () => {
  function createPermission(status: TrackingStatus) {
    return { getStatus: jest.fn(async () => status), requestPermission: async () => status };
  }

  function getTrackingRow() {
    return screen.getByRole('button', { name: /トラッキング/ });
  }

  it('has no row where there is no prompt', async () => {
    await renderSettings({ trackingPermission: null });

    expect(screen.queryByText('トラッキング')).not.toBeOnTheScreen();
  });

  it('shows the prompt when the user has not been asked', async () => {
    await renderSettings();

    await pressButton(/トラッキング/);

    expect(getTrackingRow()).toHaveTextContent('トラッキング許可しない');
  });

  it('opens the system settings once the user has answered', async () => {
    const openSystemSettings = jest.fn(async () => undefined);
    await renderSettings({ openSystemSettings, trackingPermission: createPermission('denied') });

    await pressButton(/トラッキング/);

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('says when the system settings cannot be opened', async () => {
    await renderSettings({
      openSystemSettings: () => Promise.reject(new Error('Injected failure')),
      trackingPermission: createPermission('denied'),
    });

    await pressButton(/トラッキング/);

    expect(screen.getByText('設定を開けませんでした')).toBeOnTheScreen();
  });

  it('stores a status that changed while the app was in the background', async () => {
    const trackingPermission = createPermission('denied');
    const services = await renderSettings({ trackingPermission });

    await changeAppState('background');
    trackingPermission.getStatus.mockResolvedValue('granted');
    await changeAppState('active');

    expect(await readStoredSettings(services)).toMatchObject({ trackingStatus: 'granted' });
  });

  it('shows the stored status when the system does not answer', async () => {
    const trackingPermission = createPermission('denied');
    trackingPermission.getStatus.mockRejectedValue(new Error('Injected failure'));

    await renderSettings({ trackingPermission }, { trackingStatus: 'granted' });

    expect(getTrackingRow()).toHaveTextContent('トラッキング許可');
  });
});

it('says that the history is stored only on this phone', async () => {
  await renderSettings();

  expect(screen.getByText(/履歴と家族の情報は、この端末にだけ保存されます/)).toBeOnTheScreen();
});

it.each([
  ['免責事項とプライバシー', '免責事項とプライバシー'],
  ['利用規約', '利用規約'],
  ['出典とライセンス', '出典とライセンス'],
  ['辞書を見る', '辞書'],
])('opens the screen of the row %s', async (rowName, headingName) => {
  await renderSettings();

  await pressButton(rowName);

  expect(screen.getByRole('heading', { name: headingName })).toBeOnTheScreen();
});

it('shows the dictionary version and its count of listed additives', async () => {
  await renderSettings();

  expect(screen.getByText(/^\d{4}\.\d{2} · 添加物833品目$/)).toBeOnTheScreen();
});

it('shows the version of the build', async () => {
  await renderSettings();

  expect(screen.getByText('ラベルみっけ 9.8.7')).toBeOnTheScreen();
});
