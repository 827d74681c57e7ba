import { act, fireEvent, screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';
import { createDeferred } from '@dev/testing/deferred';
import { renderHistory } from '@dev/testing/historyActions';
import { renderApp } from '@dev/testing/renderApp';
import { renderResult } from '@dev/testing/resultActions';
import { editSavedScan, photographLabel, scanLabel } from '@dev/testing/scanActions';
import { enterText, pressButton } from '@dev/testing/userActions';

const WHEAT_TEXT = '原材料名 小麦粉、砂糖、食塩／香料';
const CUT_OFF_TEXT = '原材料名 小麦粉、砂糖／香料、（一部に小麦・';
const SAVED_SCAN = { productName: 'パン', rawText: WHEAT_TEXT };

describe('a saved scan', () => {
  it('can be corrected when no scan is left', async () => {
    await renderApp({ scans: [SAVED_SCAN], quota: EXHAUSTED_QUOTA });
    await editSavedScan(/^パン/);

    await enterText('原材料名', '小麦粉、全粉乳');
    await pressButton('この内容で調べる');

    expect(screen.getByRole('button', { name: '乳、義務、全粉乳' })).toBeOnTheScreen();
  });

  it('keeps its text editable when its image is missing', async () => {
    await renderApp({ scans: [{ ...SAVED_SCAN, imageFileNames: ['missing.jpg'] }] });

    await editSavedScan(/^パン/);

    expect(screen.getByText('保存した写真を開けませんでした')).toBeOnTheScreen();
    expect(screen.getByLabelText('読み取った文字')).toHaveDisplayValue(WHEAT_TEXT);
  });

  it('says that it cannot be opened after its deletion', async () => {
    await renderHistory({ scans: [SAVED_SCAN] });
    const row = await screen.findByRole('button', { name: /^パン/ });
    await pressButton(/^パン/);

    await act(async () => {
      row.props.onAccessibilityAction({ nativeEvent: { actionName: 'delete' } });
      fireEvent.press(screen.getByRole('button', { name: '文字を修正' }));
    });

    expect(screen.getByText('このスキャンを開けませんでした')).toBeOnTheScreen();
  });
});

describe("while a saved scan's photo is loading", () => {
  let services;
  let finishLoading;

  beforeEach(async () => {
    services = await renderApp();
    await scanLabel(services, WHEAT_TEXT);
    const { transformImage } = services.imageEditor;
    const loading = createDeferred();
    jest
      .spyOn(services.imageEditor, 'transformImage')
      .mockImplementation((...args) => loading.promise.then(() => transformImage(...args)));
    finishLoading = () => act(async () => loading.resolve());
    await pressButton('文字を修正');
  });

  it('shows the text only once the photo has loaded', async () => {
    expect(screen.getByRole('heading', { name: '読み取りの確認' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('読み取った文字')).not.toBeOnTheScreen();

    await finishLoading();

    expect(screen.getByLabelText('読み取った文字')).toHaveDisplayValue(WHEAT_TEXT);
  });

  it('leaves no temporary file when the user goes back', async () => {
    await pressButton('戻る');

    await finishLoading();

    expect(services.imageStore.temporaryUris.size).toBe(0);
  });
});

it('deletes an added photo, not the typed text that was focused last', async () => {
  const services = await renderResult(CUT_OFF_TEXT);
  await pressButton('写真を追加');
  await photographLabel(services, '卵・乳成分を含む）');
  fireEvent(screen.getByLabelText('入力した文字'), 'focus');

  await pressButton('この写真を削除');
  await pressButton(/^削除/);

  expect(await screen.findByLabelText('原材料名')).toHaveDisplayValue(CUT_OFF_TEXT);
});
