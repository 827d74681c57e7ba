import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDeferred } from '@dev/testing/deferred';
import { openSavedScan } from '@dev/testing/historyActions';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { renderResult } from '@dev/testing/resultActions';
import { scanLabel } from '@dev/testing/scanActions';
import { enterText, openTab, pressButton } from '@dev/testing/userActions';

import { ResultScreen } from '../screens/ResultScreen';

describe('acceptance check 5', () => {
  beforeEach(async () => {
    await scanLabel(await renderApp(), '砂糖、小麦粉/乳化剤、無水ケイ酸');
  });

  it("marks the emulsifier's card as collective", async () => {
    await pressButton('乳化剤、一括名');

    expect(screen.getByText('いくつかの物質をまとめて表示できる名前です')).toBeOnTheScreen();
  });

  it('matches silicic anhydride and not sulfur dioxide', () => {
    expect(screen.getByRole('button', { name: '二酸化ケイ素、無水ケイ酸' })).toBeOnTheScreen();
    expect(screen.queryByText(/二酸化硫黄/)).not.toBeOnTheScreen();
  });

  it('shows wheat as a mandatory allergen, with the words behind it', () => {
    expect(screen.getByRole('button', { name: '小麦、義務、小麦粉' })).toBeOnTheScreen();
  });
});

it.each([
  ['米、カスタード', '卵、原材料から推定、カスタード'],
  ['米、（一部に小表を含む）', '小麦、読み違いの可能性、小表'],
  ['米\n本品は落花生を含む製品と共通の設備で製造', '落花生、同じ設備で製造、注意書き'],
])('gives the reason for the indirect allergen in %j', async (text, name) => {
  await renderResult(text);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('keeps both sections when they are empty', async () => {
  await renderResult('さつまいも');

  expect(screen.getAllByText('読み取った文字からは見つかりませんでした')).toHaveLength(2);
});

it('hides the section for unmatched words when there are none', async () => {
  await renderResult('小麦粉／乳化剤');

  expect(screen.queryByText('辞書にない語')).not.toBeOnTheScreen();
});

it('keeps the Japanese name as printed in English', async () => {
  await renderResult('砂糖／着色料（赤102）', { settings: { language: 'en' } });

  expect(screen.getByRole('button', { name: /^Red No. 102/ })).toHaveTextContent(/赤102/);
});

describe('did you mean', () => {
  it('does not apply a suggestion without a tap', async () => {
    await renderResult('砂糖／パブリカ色素');

    expect(screen.getByText('「パブリカ色素」は「パプリカ色素」ですか？')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: '着色料' })).not.toBeOnTheScreen();
  });

  it('stores the fix after one tap', async () => {
    const services = await renderResult('砂糖／パブリカ色素');

    await pressButton('直す');
    await relaunchApp(services);
    await openSavedScan(/^おやつ/);

    expect(screen.getByText('砂糖／パプリカ色素')).toBeOnTheScreen();
  });

  it('undoes the fix', async () => {
    await renderResult('砂糖／パブリカ色素');
    await pressButton('直す');

    await pressButton('元に戻す');

    expect(screen.getByText('砂糖／パブリカ色素')).toBeOnTheScreen();
  });

  it('does not undo a later edit along with the fix', async () => {
    await renderResult('砂糖／パブリカ色素');
    await pressButton('直す');
    await pressButton('文字を修正');
    await enterText('原材料名', '砂糖、卵／パプリカ色素');
    await pressButton('この内容で調べる');

    await pressButton('元に戻す');

    expect(screen.getByText('砂糖、卵／パプリカ色素')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  beforeEach(async () => {
    await renderResult('砂糖');
    await pressButton('名前を変更');
    await enterText('商品名', ' {{name}}のラムネ ');
  });

  it('shows the saved name as typed, less the outer spaces', async () => {
    await pressButton('保存');

    expect(screen.getByRole('heading', { name: '{{name}}のラムネ' })).toBeOnTheScreen();
  });

  it('keeps the name on cancel', async () => {
    await pressButton('キャンセル');

    expect(screen.getByRole('heading', { name: 'おやつ' })).toBeOnTheScreen();
  });

  it('keeps the typed text after a tap on the scrim', async () => {
    await act(async () => fireEvent.press(screen.getByTestId('sheet-scrim')));
    await pressButton('名前を変更');

    expect(screen.getByLabelText('商品名')).toHaveDisplayValue(' {{name}}のラムネ ');
  });
});

describe('when the scan cannot be saved', () => {
  async function scanWithFullStorage() {
    const services = await renderApp();
    services.keyValueStorage.shouldFailWrite = () => true;
    await scanLabel(services, '名称 クッキー\n原材料名 小麦粉、砂糖');
    return services;
  }

  it('says so above the result', async () => {
    await scanWithFullStorage();

    expect(await screen.findByText('履歴に保存できませんでした')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '小麦、義務、小麦粉' })).toBeOnTheScreen();
  });

  it('saves it on a retry', async () => {
    const services = await scanWithFullStorage();
    services.keyValueStorage.shouldFailWrite = () => false;

    await pressButton('もう一度試す');
    await relaunchApp(services);
    await openTab('履歴');

    expect(await screen.findByRole('button', { name: /^クッキー/ })).toBeOnTheScreen();
  });
});

describe('a scan that is not in memory', () => {
  /** No control opens such a scan, so this changes the route of an open Result. */
  async function openScanById(scanId, prepareStorage = () => undefined) {
    const services = await renderApp({ scans: [{ rawText: '砂糖', productName: 'ラムネ' }] });
    await scanLabel(services, '小麦粉、食塩');
    prepareStorage(services.keyValueStorage);
    const { navigation } = screen.UNSAFE_getByType(ResultScreen).props;
    await act(async () => navigation.setParams({ scanId }));
    return services;
  }

  it('shows a skeleton and no count while it loads', async () => {
    await openScanById('scan-1', (storage) => {
      storage.getAllKeys = () => createDeferred().promise;
    });

    expect(screen.getByRole('progressbar', { name: '読み込み中' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('loads on a retry after a failed read', async () => {
    const services = await openScanById('scan-1', (storage) => {
      storage.shouldFailRead = () => true;
    });
    await screen.findByText('結果を読み込めませんでした');
    services.keyValueStorage.shouldFailRead = () => false;

    await pressButton('もう一度試す');

    expect(await screen.findByRole('heading', { name: 'ラムネ' })).toBeOnTheScreen();
  });

  it('leads to History when it does not exist', async () => {
    await openScanById('deleted-scan');

    await pressButton('履歴を見る');

    expect(screen.getByRole('tab', { name: '履歴', selected: true })).toBeOnTheScreen();
  });
});

describe('leaving the result', () => {
  it('opens the text for editing', async () => {
    await renderResult('砂糖、小麦粉');

    await pressButton('文字を修正');

    expect(await screen.findByDisplayValue('砂糖、小麦粉')).toBeOnTheScreen();
  });

  it('returns to the camera for another scan', async () => {
    await renderResult('砂糖');

    await pressButton('つづけてスキャン');

    expect(screen.getByRole('tab', { name: 'スキャン', selected: true })).toBeOnTheScreen();
  });
});
