import { expect } from '@playwright/test';

import { type AppDriver, test } from '../support/appFixture';
import { getDevServerState, setDevServerModes } from '../support/devServer';
import { analyzeDraft, getTextField, pickSample } from '../support/scanActions';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await pickSample(app, 'blurred.jpg');
  await expect(app.getText('ラベルを読み取れませんでした')).toBeVisible();
});

test.afterEach(({ request }) =>
  setDevServerModes(request, { aiReadMode: 'success', reportStoreMode: 'success' }),
);

/** Returns the response's status. */
async function sendAiRead(app: AppDriver): Promise<number> {
  await app.pressButton(/^AIで読み取る/);
  const [response] = await Promise.all([
    app.page.waitForResponse('**/v1/ai-read'),
    app.pressButton('送信して読み取る'),
  ]);
  return response.status();
}

test('AI read sends nothing offline or when canceled', async ({ app, context, request }) => {
  const { aiCallCount } = await getDevServerState(request);

  await context.setOffline(true);
  await app.pressButton(/^AIで読み取る/);
  await expect(app.getText('インターネット接続が必要です')).toBeVisible();
  await context.setOffline(false);
  await app.pressButton(/^AIで読み取る/);
  await app.pressButton('キャンセル');
  await expect(app.getText('この画像をAIに送りますか？')).toBeHidden();

  expect(await getDevServerState(request)).toMatchObject({ aiCallCount });
});

test('AI read reaches a result after a refusal and a timeout', async ({ app, request }) => {
  const { aiCallCount } = await getDevServerState(request);
  const failureNotice = app.getText('読み取れませんでした。もう一度お試しください');

  await setDevServerModes(request, { aiReadMode: 'unavailable' });
  expect(await sendAiRead(app)).toBe(503);
  await expect(failureNotice).toBeVisible();

  await setDevServerModes(request, { aiReadMode: 'timeout' });
  expect(await sendAiRead(app)).toBe(504);
  await expect(failureNotice).toBeVisible();

  await setDevServerModes(request, { aiReadMode: 'success' });
  expect(await sendAiRead(app)).toBe(200);
  await expect(getTextField(app)).toHaveValue('砂糖、小麦粉/乳化剤');
  await analyzeDraft(app);

  await expect(app.getButton('小麦、義務、小麦粉')).toBeVisible();
  expect(await getDevServerState(request)).toMatchObject({ aiCallCount: aiCallCount + 3 });
});

test('a failed report keeps its draft and is stored on the retry', async ({ app, request }) => {
  const { reportCount } = await getDevServerState(request);
  const reportField = getTextField(app, 'いっしょに送る文字');

  await setDevServerModes(request, { reportStoreMode: 'unavailable' });
  await app.pressButton(/^このラベルを報告/);
  await reportField.fill('小麦粉、砂糖');
  await app.pressButton('匿名で送信');
  await expect(app.getText('送信できませんでした')).toBeVisible();
  await app.pressButton('キャンセル');

  await setDevServerModes(request, { reportStoreMode: 'success' });
  await app.pressButton(/^このラベルを報告/);
  await expect(reportField).toHaveValue('小麦粉、砂糖');
  await app.pressButton('もう一度送信');

  await expect(app.getText('報告を送りました')).toBeVisible();
  expect(await getDevServerState(request)).toMatchObject({ reportCount: reportCount + 1 });
});
