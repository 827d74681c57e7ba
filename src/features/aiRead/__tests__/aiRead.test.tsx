import { act, screen, waitFor } from '@testing-library/react-native';

import { LabelApiError } from '@/api/labelApi';
import { createDeferred } from '@dev/testing/deferred';
import { setIsConnected } from '@dev/testing/deviceState';
import { renderReview } from '@dev/testing/scanActions';
import { readStoredScans } from '@dev/testing/storedState';
import { doubleTapButton, enterText, pressButton } from '@dev/testing/userActions';

const READ_TEXT = '原材料名 小麦粉、砂糖、全粉乳、卵／香料';
const AI_TEXT = '砂糖、小麦粉/乳化剤';

let services;

beforeEach(async () => {
  services = await renderReview(READ_TEXT);
});

function getField() {
  return screen.getByLabelText('読み取った文字');
}

async function runAiRead() {
  await pressButton('AIで読み取る');
  await pressButton('送信して読み取る');
}

describe('acceptance check 8', () => {
  it('needs a connection and sends nothing in airplane mode', async () => {
    setIsConnected(false);

    await pressButton('AIで読み取る');

    expect(screen.getByText('インターネット接続が必要です')).toBeOnTheScreen();
    expect(services.labelApi.transcribedImageUris).toEqual([]);
  });
});

describe('acceptance check 9', () => {
  it('makes no request when the preview is canceled', async () => {
    await pressButton('AIで読み取る');

    await pressButton('キャンセル');
    await waitFor(() =>
      expect(screen.queryByText('この画像をAIに送りますか？')).not.toBeOnTheScreen(),
    );

    expect(services.labelApi.transcribedImageUris).toEqual([]);
  });
});

it('names the provider before sending', async () => {
  await pressButton('AIで読み取る');

  expect(screen.getByText('クラウドのAI（Example AI）が文字を書き起こします。')).toBeOnTheScreen();
});

it('sends the previewed file, once on a double tap', async () => {
  await pressButton('AIで読み取る');
  const [previewSource] = screen.getByLabelText('送信する画像').props.source;

  await doubleTapButton('送信して読み取る');

  expect(services.labelApi.transcribedImageUris).toEqual([previewSource.uri]);
});

it('deletes the sent file', async () => {
  await runAiRead();

  const [sentUri] = services.labelApi.transcribedImageUris;
  await waitFor(() => expect(services.imageStore.temporaryUris).not.toContain(sentUri));
});

it('saves the transcription and marks the scan', async () => {
  await runAiRead();

  await pressButton('この内容で調べる');

  expect(await readStoredScans(services)).toMatchObject([{ rawText: AI_TEXT, usedAi: true }]);
});

it('names the allergens that the transcription lacks', async () => {
  await runAiRead();

  expect(screen.getByText('前の文字にあった「乳、卵」が見つかりません')).toBeOnTheScreen();
});

it('asks about corrections before it shows the preview', async () => {
  await enterText('読み取った文字', '小麦粉');

  await pressButton('AIで読み取る');
  await pressButton('置きかえる');

  expect(await screen.findByText('この画像をAIに送りますか？')).toBeOnTheScreen();
});

it('sends nothing when the connection drops at the preview', async () => {
  await pressButton('AIで読み取る');
  setIsConnected(false);

  await pressButton('送信して読み取る');

  expect(screen.getByText('何も送っていません。文字は修正できます。')).toBeOnTheScreen();
  expect(services.labelApi.transcribedImageUris).toEqual([]);
});

it.each([
  ['unreachable', 'インターネット接続が必要です'],
  ['timeout', '読み取れませんでした。もう一度お試しください'],
  ['refused', '読み取れませんでした。もう一度お試しください'],
])('keeps the text and does not retry after the failure %s', async (reason, message) => {
  const transcribeImage = jest
    .spyOn(services.labelApi, 'transcribeImage')
    .mockRejectedValueOnce(new LabelApiError(reason));

  await runAiRead();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(transcribeImage).toHaveBeenCalledTimes(1);
  expect(getField()).toHaveDisplayValue(READ_TEXT);
});

describe('when canceled while sending', () => {
  let reply;
  let transcribeImage;

  beforeEach(async () => {
    reply = createDeferred();
    transcribeImage = jest
      .spyOn(services.labelApi, 'transcribeImage')
      .mockReturnValue(reply.promise);
    await runAiRead();
    await pressButton('キャンセル');
  });

  it('aborts the request', () => {
    const [, signal] = transcribeImage.mock.lastCall;

    expect(signal.aborted).toBe(true);
  });

  it('ignores a late reply', async () => {
    await act(async () => reply.resolve(AI_TEXT));

    expect(getField()).toHaveDisplayValue(READ_TEXT);
  });
});
