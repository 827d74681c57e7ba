import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

it('follows a Japanese device', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'スキャン', selected: true })).toBeOnTheScreen();
});

it('uses English on a device in a language that the app lacks', async () => {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'fr' }]);

  await renderApp();

  expect(screen.getByRole('tab', { name: 'Scan' })).toBeOnTheScreen();
});

describe('when the storage cannot be read', () => {
  async function launchWithFailingStorage() {
    const services = await renderApp();
    services.keyValueStorage.shouldFailRead = () => true;
    jest.spyOn(console, 'error').mockImplementation();
    await relaunchApp(services);
    return services;
  }

  it('shows the error screen instead of a fresh install', async () => {
    await launchWithFailingStorage();

    expect(screen.getByText('画面を表示できませんでした')).toBeOnTheScreen();
  });

  it('starts with the stored state once a retry can read it', async () => {
    const services = await launchWithFailingStorage();
    services.keyValueStorage.shouldFailRead = () => false;

    await pressButton('もう一度開く');

    expect(await screen.findByRole('tab', { name: 'スキャン' })).toBeOnTheScreen();
  });
});
