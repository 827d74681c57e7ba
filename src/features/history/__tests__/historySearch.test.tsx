import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDeferred } from '@dev/testing/deferred';
import { renderHistory } from '@dev/testing/historyActions';
import { renderApp } from '@dev/testing/renderApp';
import { enterQuery, enterText, openTab } from '@dev/testing/userActions';

const SEARCH_FIELD = '商品名・原材料・添加物で検索';
const SCANS = [
  { productName: 'ビスケット', rawText: '小麦粉、砂糖／着色料（赤102）' },
  { productName: 'せんべい', rawText: '原材料名 うるち米、食塩\n着色料不使用' },
  { productName: 'ゼリー', rawText: '砂糖、ぶどう果汁／クチナシ色素、香料' },
  { productName: 'おかゆ', rawText: '精白米、しらす' },
  { productName: 'ウインナー', rawText: '豚肉、食塩／保存料（ソルビン酸）' },
];

function typeQuery(query: string) {
  return enterQuery(SEARCH_FIELD, query);
}

async function searchHistory(query: string) {
  const services = await renderHistory({ scans: SCANS });
  await typeQuery(query);
  return services;
}

function listVisibleNames() {
  return SCANS.map(({ productName }) => productName).filter((name) => screen.queryByText(name));
}

describe('acceptance check 10', () => {
  it('lists only the scans that contain a colouring for 着色料', async () => {
    await searchHistory('着色料');

    expect(listVisibleNames()).toEqual(['ビスケット', 'ゼリー']);
  });
});

it('shows the number of results', async () => {
  await searchHistory('着色料');

  expect(screen.getByRole('heading', { name: '2件' })).toBeOnTheScreen();
});

it('shows the words of the label that match', async () => {
  await searchHistory('着色料');

  expect(screen.getByText('…クチナシ色素、香料')).toBeOnTheScreen();
});

it('searches once for several quick keystrokes, and reports only the count', async () => {
  const services = await renderHistory({ scans: SCANS });

  await enterText(SEARCH_FIELD, 'し');
  await typeQuery('しらす');

  expect(services.analyticsSink.queuedEvents).toEqual([
    { name: 'historySearched', resultCount: 1 },
  ]);
});

it.each(['メロン', '{{query}}', '$t(common.me)'])(
  'repeats the query %s when nothing matches',
  async (query) => {
    await searchHistory(query);

    expect(screen.getByText(`「${query}」に一致する履歴はありません`)).toBeOnTheScreen();
  },
);

it('clears the search from the no-results state', async () => {
  await searchHistory('メロン');

  await act(async () => fireEvent.press(screen.getByText('検索をクリア')));

  expect(screen.getByLabelText(SEARCH_FIELD)).toHaveDisplayValue('');
  expect(listVisibleNames()).toHaveLength(5);
});

describe('while the history is loading', () => {
  async function searchDuringLoad(query: string) {
    const { keyValueStorage } = await renderApp({ scans: SCANS });
    const keys = createDeferred<string[]>();
    jest.spyOn(keyValueStorage, 'getAllKeys').mockReturnValue(keys.promise);
    await openTab('履歴');
    await typeQuery(query);
    return () => act(async () => keys.resolve([...keyValueStorage.entries.keys()]));
  }

  it('does not report that nothing matches', async () => {
    await searchDuringLoad('しらす');

    expect(screen.queryByText(/一致する履歴はありません/)).not.toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('applies the query to the scans that arrive', async () => {
    const finishLoad = await searchDuringLoad('しらす');

    await finishLoad();

    expect(listVisibleNames()).toEqual(['おかゆ']);
  });
});

describe('when only the newest scans have loaded', () => {
  async function searchPartialHistory(query: string, readOlderScans: () => Promise<never>) {
    const { keyValueStorage } = await renderHistory({
      scans: [...SCANS, ...Array(50).fill({ rawText: '食塩' })],
    });
    jest.spyOn(keyValueStorage, 'multiGet').mockImplementation(readOlderScans);
    jest.spyOn(keyValueStorage, 'getItem').mockImplementation(readOlderScans);
    await typeQuery(query);
  }

  it('says that the number of results is not final', async () => {
    await searchPartialHistory('しらす', () => createDeferred().promise);

    expect(screen.getByRole('heading', { name: '1件・検索中…' })).toBeOnTheScreen();
  });

  it('says that the results are partial after the rest fails to load', async () => {
    await searchPartialHistory('しらす', () => Promise.reject(new Error('Unavailable')));

    expect(screen.getByText(/表示しているのは一部です/)).toBeOnTheScreen();
  });

  it('reports that failure instead of no results', async () => {
    await searchPartialHistory('メロン', () => Promise.reject(new Error('Unavailable')));

    expect(screen.getByRole('heading', { name: '履歴を読み込めませんでした' })).toBeOnTheScreen();
  });
});
