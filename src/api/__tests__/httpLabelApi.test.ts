import axios, { AxiosError, CanceledError } from 'axios';

import { DICTIONARY_VERSION } from '@/domain/dictionary/version';

import { createHttpLabelApi } from '../httpLabelApi';

const IMAGE_URI = 'file:///cache/crop.jpg';

const transport = jest.fn();

function transcribeImage(signal = new AbortController().signal) {
  return createHttpLabelApi('https://api.example').transcribeImage(IMAGE_URI, signal);
}

function sendReport(text) {
  return createHttpLabelApi('https://api.example').sendReport(
    { imageUri: IMAGE_URI, text },
    new AbortController().signal,
  );
}

function getSentRequest() {
  return transport.mock.calls[0][0];
}

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new CanceledError())),
  );
}

beforeEach(() => {
  axios.defaults.adapter = transport.mockResolvedValue({
    status: 200,
    data: { text: '砂糖', id: 'report-1' },
  });
});

it('returns the transcription', async () => {
  expect(await transcribeImage()).toBe('砂糖');
});

it("posts only the crop and the dictionary version, in React Native's form parts", async () => {
  await transcribeImage();

  expect(getSentRequest().url).toBe('/v1/ai-read');
  expect(getSentRequest().data.getParts()).toMatchObject([
    { fieldName: 'image', uri: IMAGE_URI, name: 'crop.jpg', type: 'image/jpeg' },
    { fieldName: 'dictionaryVersion', string: DICTIONARY_VERSION },
  ]);
});

it.each(['砂糖、小麦粉', ''])('posts a report with the text %j', async (text) => {
  await sendReport(text);

  expect(getSentRequest().url).toBe('/v1/reports');
  expect(getSentRequest().data.getAll('text')).toEqual([text]);
});

it('sends no cookie', async () => {
  await sendReport('');

  expect(getSentRequest().withCredentials).toBe(false);
});

it.each([
  ['unreachable', new AxiosError('Network Error')],
  ['refused', new AxiosError('Unavailable', undefined, undefined, undefined, { status: 503 })],
])('fails as %s without a retry', async (reason, error) => {
  transport.mockRejectedValue(error);

  await expect(transcribeImage()).rejects.toMatchObject({ reason });
  expect(transport).toHaveBeenCalledTimes(1);
});

it('fails as timeout after 20 seconds', async () => {
  transport.mockImplementation(waitForAbort);
  const failure = transcribeImage().catch((error) => error);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await failure).toMatchObject({ reason: 'timeout' });
});

it('fails as canceled when the caller aborts', async () => {
  transport.mockImplementation(waitForAbort);
  const controller = new AbortController();
  const failure = transcribeImage(controller.signal).catch((error) => error);
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();

  expect(await failure).toMatchObject({ reason: 'canceled' });
});

it('sends nothing when the caller has already aborted', async () => {
  await expect(transcribeImage(AbortSignal.abort())).rejects.toMatchObject({ reason: 'canceled' });
  expect(transport).not.toHaveBeenCalled();
});

it("does not take a proxy's page for a stored report", async () => {
  transport.mockResolvedValue({ status: 200, data: '<html>Sign in to Wi-Fi</html>' });

  await expect(sendReport('')).rejects.toMatchObject({ reason: 'refused' });
});
