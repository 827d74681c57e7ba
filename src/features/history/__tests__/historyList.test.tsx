import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { addCorruptScan } from '@dev/testing/corruptScan';
import { createDeferred } from '@dev/testing/deferred';
import { advanceTime, changeAppState } from '@dev/testing/deviceState';
import { renderHistory } from '@dev/testing/historyActions';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { scanLabel } from '@dev/testing/scanActions';
import { readStoredScans } from '@dev/testing/storedState';
import { openTab, pressButton, pressControl } from '@dev/testing/userActions';

const BISCUIT = {
  productName: 'ビスケット',
  rawText: '小麦粉、全粉乳／香料',
  imageFileNames: ['biscuit.jpg'],
};
const JELLY = { productName: 'ゼリー', rawText: '砂糖／酸味料' };

function queryRow(name: RegExp) {
  return screen.queryByRole('button', { name });
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T12:00')));

describe('the list', () => {
  function buildDatedSeeds(...localTimes: string[]) {
    return localTimes.map((localTime) => ({
      ...JELLY,
      createdAt: new Date(localTime).toISOString(),
    }));
  }

  function listHeadings() {
    return screen.getAllByRole('heading').map((heading) => heading.props.children);
  }

  it('leads to Scan when it is empty', async () => {
    await renderHistory();

    await pressButton('スキャンする');

    expect(screen.getByRole('tab', { name: 'スキャン', selected: true })).toBeOnTheScreen();
  });

  it('has no search field when it is empty', async () => {
    await renderHistory();

    expect(screen.getByText('まだスキャンがありません')).toBeOnTheScreen();
    expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  });

  it('groups scans by day', async () => {
    await renderHistory({
      scans: buildDatedSeeds(
        '2027-01-09T09:41',
        '2027-01-09T09:36',
        '2027-01-08T17:20',
        '2027-01-05T10:00',
        '2026-12-24T10:00',
      ),
    });

    expect(listHeadings()).toEqual(['履歴', '今日', '昨日', '1月5日', '2026年12月24日']);
  });

  it('renames the days when the date changes', async () => {
    await renderHistory({ scans: buildDatedSeeds('2027-01-09T09:41') });

    jest.setSystemTime(new Date('2027-01-10T08:00'));
    await changeAppState('active');

    expect(listHeadings()).toEqual(['履歴', '昨日']);
  });

  it('shows the counts of a scan without a name', async () => {
    await renderHistory({ scans: [{ rawText: BISCUIT.rawText }] });

    expect(queryRow(/^名前のないラベル、アレルゲン 2・添加物 1/)).toBeOnTheScreen();
  });

  it('words a count of no allergens as not found', async () => {
    await renderHistory({ scans: [{ rawText: '砂糖／香料' }] });

    expect(queryRow(/アレルゲン見つからず・添加物 1/)).toBeOnTheScreen();
  });

  it('counts the hits of the profile that is chosen in the menu', async () => {
    await renderHistory({
      scans: [BISCUIT],
      profiles: [
        { name: 'はると', avoidAllergenIds: ['milk'] },
        { name: 'ゆい', avoidWords: ['小麦'], avoidPurposes: ['flavouring'] },
      ],
    });
    expect(queryRow(/^ビスケット、避けたいもの 1件/)).toBeOnTheScreen();

    await pressButton('はるとの避けたいもの');
    await pressControl('radio', 'ゆい');

    expect(
      await screen.findByRole('button', { name: /^ビスケット、避けたいもの 2件/ }),
    ).toBeOnTheScreen();
  });

  it('adds a page at its end', async () => {
    await renderHistory({ scans: Array(60).fill(JELLY) });
    await advanceTime(100);
    const list = screen.UNSAFE_getByType(FlashList);
    expect(list.props.data.at(-1).scan.id).toBe('scan-50');

    await act(async () => list.props.onEndReached());

    expect(list.props.data.at(-1).scan.id).toBe('scan-60');
  });

  it('opens the Result of a row', async () => {
    await renderHistory({ scans: [BISCUIT] });

    await pressButton(/^ビスケット/);

    expect(screen.getByRole('heading', { name: '結果' })).toBeOnTheScreen();
  });

  it('opens the dictionary', async () => {
    await renderHistory();

    await pressButton('辞書を開く');

    expect(screen.getByRole('heading', { name: '辞書' })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function renderHistoryWithImage() {
    const services = await renderHistory({ scans: [BISCUIT, JELLY] });
    services.imageStore.fileNames.add('biscuit.jpg');
    return services;
  }

  async function deleteWithScreenReader(name: RegExp, actionCount = 1) {
    const row = screen.getByRole('button', { name });
    await act(async () => {
      for (let index = 0; index < actionCount; index++) {
        fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
      }
    });
  }

  it('deletes a scan with the button that a swipe reveals', async () => {
    const services = await renderHistoryWithImage();
    await act(async () =>
      screen.UNSAFE_getAllByType(Swipeable)[0].props.onSwipeableOpenStartDrag(),
    );

    await pressButton('削除');

    expect(queryRow(/^ビスケット/)).not.toBeOnTheScreen();
    expect(await readStoredScans(services)).toMatchObject([{ productName: 'ゼリー' }]);
  });

  it('deletes the image when the snackbar closes', async () => {
    const services = await renderHistoryWithImage();
    await deleteWithScreenReader(/^ビスケット/);
    expect([...services.imageStore.fileNames]).toEqual(['biscuit.jpg']);

    await advanceTime(5000);

    expect([...services.imageStore.fileNames]).toEqual([]);
  });

  it('keeps offering the undo while a screen reader navigates to it', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await renderHistoryWithImage();
    await deleteWithScreenReader(/^ビスケット/);

    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: '元に戻す' })).toBeOnTheScreen();
  });

  it('deletes the image when the app is closed during the undo', async () => {
    const services = await renderHistoryWithImage();
    await deleteWithScreenReader(/^ビスケット/);

    await relaunchApp(services);

    expect([...services.imageStore.fileNames]).toEqual([]);
  });

  it.each([1, 2])('can be undone after %i taps', async (tapCount) => {
    await renderHistoryWithImage();
    await deleteWithScreenReader(/^ビスケット/, tapCount);

    await pressButton('元に戻す');

    expect(queryRow(/^ビスケット/)).toBeOnTheScreen();
  });

  it('keeps the row and says so when the storage fails', async () => {
    const services = await renderHistoryWithImage();
    services.keyValueStorage.shouldFailWrite = () => true;

    await deleteWithScreenReader(/^ビスケット/);

    expect(screen.getByText('削除できませんでした。もう一度お試しください')).toBeOnTheScreen();
    expect(queryRow(/^ビスケット/)).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  async function renderUnreadableHistory() {
    const services = await renderApp({ scans: [BISCUIT] });
    services.keyValueStorage.shouldFailRead = () => true;
    await openTab('履歴');
    services.keyValueStorage.shouldFailRead = () => false;
  }

  async function renderHistoryAfterFailedSave() {
    const services = await renderApp();
    services.keyValueStorage.shouldFailWrite = (key) => key.startsWith('scan:');
    await scanLabel(services, '名称 ゼリー\n原材料名 砂糖／酸味料');
    await pressButton('つづけてスキャン');
    await openTab('履歴');
    services.keyValueStorage.shouldFailWrite = () => false;
    return services;
  }

  it('shows skeletons while the history loads', async () => {
    const services = await renderApp({ scans: [BISCUIT] });
    jest.spyOn(services.keyValueStorage, 'getAllKeys').mockReturnValue(createDeferred().promise);

    await openTab('履歴');

    expect(screen.getByRole('progressbar', { name: '読み込み中' })).toBeOnTheScreen();
  });

  it('reports a failed load instead of an empty history', async () => {
    await renderUnreadableHistory();

    expect(screen.getByText('履歴を読み込めませんでした')).toBeOnTheScreen();
  });

  it('lists the scans after a retry of the load', async () => {
    await renderUnreadableHistory();

    await pressButton('もう一度試す');

    expect(queryRow(/^ビスケット/)).toBeOnTheScreen();
  });

  it('reports an unreadable record above the other scans', async () => {
    const services = await renderApp({ scans: [BISCUIT] });
    addCorruptScan(services.keyValueStorage);

    await openTab('履歴');

    expect(screen.getByText('読み込めない履歴が1件あります')).toBeOnTheScreen();
    expect(queryRow(/^ビスケット/)).toBeOnTheScreen();
  });

  it('marks the row of a scan that could not be saved', async () => {
    await renderHistoryAfterFailedSave();

    expect(queryRow(/^ゼリー.*保存できていません$/)).toBeOnTheScreen();
  });

  it('saves that scan at a retry', async () => {
    const services = await renderHistoryAfterFailedSave();

    await pressButton('もう一度保存');

    expect(screen.queryByText(/保存できていな|保存できていません/)).not.toBeOnTheScreen();
    expect(await readStoredScans(services)).toHaveLength(1);
  });
});
