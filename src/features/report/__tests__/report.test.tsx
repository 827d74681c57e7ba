import { screen, waitFor } from '@testing-library/react-native';

import { LabelApiError } from '@/api/labelApi';
import { setIsConnected } from '@dev/testing/deviceState';
import { renderReview } from '@dev/testing/scanActions';
import { doubleTapButton, enterText, pressButton } from '@dev/testing/userActions';

const READ_TEXT = '原材料名 小麦粉、砂糖、食塩／香料';

async function renderReport(readText = READ_TEXT) {
  const services = await renderReview(readText);
  await pressButton(/^このラベルを報告/);
  return services.labelApi;
}

it('sends the previewed crop and the read text, once on a double tap', async () => {
  const labelApi = await renderReport();
  const [previewSource] = screen.getByLabelText('送信する画像').props.source;

  await doubleTapButton('匿名で送信');

  expect(labelApi.reports).toEqual([{ imageUri: previewSource.uri, text: READ_TEXT }]);
  expect(screen.getByText('報告を送りました')).toBeOnTheScreen();
});

it('states that the report is deleted within 90 days', async () => {
  await renderReport();

  expect(screen.getByText(/読み取りの改善にだけ使い、90日以内に削除します。/)).toBeOnTheScreen();
});

it('sends an unreadable label with empty text', async () => {
  const labelApi = await renderReport('');

  await pressButton('匿名で送信');

  expect(labelApi.reports).toMatchObject([{ text: '' }]);
});

it("does not change the scan's text when the report's is edited", async () => {
  await renderReport();

  await enterText('いっしょに送る文字', '小麦粉');

  expect(screen.getByLabelText('読み取った文字')).toHaveDisplayValue(READ_TEXT);
});

it('needs a connection and sends nothing offline', async () => {
  const labelApi = await renderReport();
  setIsConnected(false);

  await pressButton('匿名で送信');

  expect(screen.getByText('インターネット接続が必要です')).toBeOnTheScreen();
  expect(labelApi.reports).toEqual([]);
});

it('keeps a failed draft for a retry after the sheet has closed', async () => {
  const labelApi = await renderReport();
  jest.spyOn(labelApi, 'sendReport').mockRejectedValueOnce(new LabelApiError('refused'));
  await enterText('いっしょに送る文字', '小麦粉');
  await pressButton('匿名で送信');
  await screen.findByText('送信できませんでした');
  await pressButton('キャンセル');
  await waitFor(() => expect(screen.queryByText('いっしょに送る文字')).not.toBeOnTheScreen());

  await pressButton('このラベルを報告');
  await pressButton('もう一度送信');

  expect(labelApi.reports).toMatchObject([{ text: '小麦粉' }]);
});

it('refuses more than 20,000 characters', async () => {
  await renderReport();

  await enterText('いっしょに送る文字', '卵'.repeat(20_001));

  expect(screen.getByRole('button', { name: '匿名で送信' })).toBeDisabled();
});

describe('Analyse with an edited, unsent report', () => {
  beforeEach(async () => {
    await renderReport();
    await enterText('いっしょに送る文字', '小麦粉');
    await pressButton('キャンセル');
    await pressButton('この内容で調べる');
    await screen.findByText('報告を送らずに調べますか？');
  });

  it('shows the result once confirmed', async () => {
    await pressButton('送らずに調べる');

    expect(await screen.findByRole('heading', { name: '結果' })).toBeOnTheScreen();
  });

  it('keeps the report when canceled', async () => {
    await pressButton('キャンセル');
    await pressButton('このラベルを報告');

    expect(await screen.findByLabelText('いっしょに送る文字')).toHaveDisplayValue('小麦粉');
  });
});
