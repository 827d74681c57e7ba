import { screen } from '@testing-library/react-native';

import { createDeferred } from '@dev/testing/deferred';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, openTab, pressButton } from '@dev/testing/userActions';

it("shows Premium's example before the older scans have been read", async () => {
  const { keyValueStorage } = await renderApp({
    scans: Array(60).fill({ productName: 'えびせん', rawText: '米、えび' }),
  });
  keyValueStorage.multiGet = jest
    .fn(() => createDeferred().promise)
    .mockImplementationOnce(keyValueStorage.multiGet);

  await pressButton('設定');
  await pressButton('プレミアム');

  expect(await screen.findByText('えびせん')).toBeOnTheScreen();
});

describe('during the re-analysis after an update', () => {
  beforeEach(async () => {
    const { keyValueStorage } = await renderApp({
      scans: ['ガム', 'ラムネ'].map((productName) => ({
        productName,
        rawText: 'ぶどう糖／甘味料（アドバンテーム）',
        analysisVersion: 'old',
      })),
    });
    // The re-analysis ends only when its summaries are stored.
    keyValueStorage.multiSet = () => createDeferred().promise;
    await openTab('履歴');
  });

  it("lists the user's other scans on a card", async () => {
    await pressButton(/^ガム/);
    await pressButton('アドバンテーム');

    expect(await screen.findByRole('button', { name: 'ラムネ' })).toBeOnTheScreen();
  });

  it("marks a search's result count as partial", async () => {
    await enterText('商品名・原材料・添加物で検索', 'ラムネ');

    expect(await screen.findByRole('heading', { name: '1件・検索中…' })).toBeOnTheScreen();
  });
});
