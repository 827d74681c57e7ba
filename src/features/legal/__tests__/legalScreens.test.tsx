import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressControl } from '@dev/testing/userActions';

async function renderLegalScreen(rowName) {
  await renderApp();
  await pressButton('設定');
  await pressButton(rowName);
}

it('names the AI provider and its own retention in the privacy text', async () => {
  await renderLegalScreen('免責事項とプライバシー');

  expect(screen.getByText(/Example AIは、.*保管することがあります/)).toBeOnTheScreen();
});

it("discloses ML Kit's metrics in the privacy text", async () => {
  await renderLegalScreen('免責事項とプライバシー');

  expect(screen.getByText(/識別子をGoogleに送ります/)).toBeOnTheScreen();
});

it('states the automatic renewal in the terms', async () => {
  await renderLegalScreen('利用規約');

  expect(screen.getByText(/自動で更新されます/)).toBeOnTheScreen();
});

it("opens a credited body's site in the in-app browser", async () => {
  await renderLegalScreen('出典とライセンス');

  await pressControl('link', /消費者庁/);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://www.caa.go.jp/');
});
