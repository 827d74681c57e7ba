import { fireEvent, screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA, PREMIUM_ENTITLEMENT } from '@dev/seed/seedBilling';
import { createDeferred } from '@dev/testing/deferred';
import { returnFromBackground } from '@dev/testing/deviceState';
import { renderApp } from '@dev/testing/renderApp';
import { renderReview, scanLabel } from '@dev/testing/scanActions';
import { readStoredScans } from '@dev/testing/storedState';
import { performSystemBack } from '@dev/testing/systemBack';
import { doubleTapButton, enterText, pressButton } from '@dev/testing/userActions';

const MILK_TEXT = '原材料名 小麦粉、砂糖、全粉乳、食塩／香料';
const WHEAT_TEXT = '原材料名 小麦粉、砂糖、食塩／香料';
const CUT_OFF_TEXT = '原材料名 小麦粉、砂糖／香料、（一部に小麦・';

function getField() {
  return screen.getByLabelText('読み取った文字');
}

function getAnalyzeButton() {
  return screen.getByRole('button', { name: 'この内容で調べる' });
}

describe('Analyse', () => {
  it('makes one scan and one charge on a double tap', async () => {
    const services = await renderReview(MILK_TEXT);

    await doubleTapButton('この内容で調べる');
    await pressButton('戻る');

    expect(await readStoredScans(services)).toMatchObject([
      { source: 'camera', rawText: MILK_TEXT, editedText: null },
    ]);
    expect(screen.getByRole('button', { name: '今日はあと3回' })).toBeOnTheScreen();
  });

  it('stores the photo and leaves no temporary image', async () => {
    const { imageStore } = await renderReview(MILK_TEXT);

    await pressButton('この内容で調べる');

    expect(imageStore.fileNames.size).toBe(1);
    expect(imageStore.temporaryUris.size).toBe(0);
  });

  it('opens Premium over the draft when Premium has expired since the capture', async () => {
    const services = await renderReview(MILK_TEXT, {
      quota: EXHAUSTED_QUOTA,
      entitlement: PREMIUM_ENTITLEMENT,
    });
    services.billing.expireSubscription();
    await returnFromBackground();

    await pressButton('この内容で調べる');
    await pressButton('閉じる');

    expect(getField()).toHaveDisplayValue(MILK_TEXT);
  });

  it('is disabled during a read', async () => {
    const services = await renderReview(MILK_TEXT);
    jest.spyOn(services.textRecognizer, 'recognizeText').mockReturnValue(createDeferred().promise);

    await pressButton('範囲を再読み取り');

    expect(getAnalyzeButton()).toBeDisabled();
  });

  it('is disabled for blank text', async () => {
    await renderReview(MILK_TEXT);

    await enterText('読み取った文字', '　\n');

    expect(getAnalyzeButton()).toBeDisabled();
  });

  it('refuses more than 20,000 characters with a message', async () => {
    await renderReview(MILK_TEXT);

    await enterText('読み取った文字', '卵'.repeat(20_001));

    expect(screen.getByText('20,000文字以内にしてください（現在20,001文字）')).toBeOnTheScreen();
    expect(getAnalyzeButton()).toBeDisabled();
  });
});

describe('acceptance check 4', () => {
  it('updates the result after Re-read area and an edit, with the quota unchanged', async () => {
    const services = await renderApp();
    await scanLabel(services, WHEAT_TEXT);
    await pressButton('文字を修正');
    services.textRecognizer.text = MILK_TEXT;

    await pressButton('範囲を再読み取り');
    await enterText('読み取った文字', `${getField().props.value}、乳化剤`);
    await pressButton('この内容で調べる');

    expect(screen.getByRole('button', { name: '乳、義務、全粉乳' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '乳化剤、一括名' })).toBeOnTheScreen();
    await pressButton('戻る');
    expect(screen.getByRole('button', { name: '今日はあと3回' })).toBeOnTheScreen();
  });
});

describe('an unreadable label', () => {
  it('is reported when the recognizer fails', async () => {
    const services = await renderApp();
    jest
      .spyOn(services.textRecognizer, 'recognizeText')
      .mockRejectedValue(new Error('Injected failure'));

    await pressButton('ラベルを撮影');

    expect(screen.getByRole('heading', { name: 'ラベルを読み取れませんでした' })).toBeOnTheScreen();
  });

  it('can be typed beside its photo', async () => {
    const services = await renderReview('');

    await pressButton(/^文字を入力/);
    await enterText('読み取った文字', WHEAT_TEXT);
    await pressButton('この内容で調べる');

    expect(await readStoredScans(services)).toMatchObject([
      { source: 'camera', editedText: WHEAT_TEXT },
    ]);
  });
});

describe('Re-read area', () => {
  async function rereadAs(text: string) {
    const services = await renderReview(MILK_TEXT);
    services.textRecognizer.text = text;
    await pressButton('範囲を再読み取り');
  }

  it('keeps the text when it finds none', async () => {
    await rereadAs('');

    expect(screen.getByText('ラベルを読み取れませんでした')).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue(MILK_TEXT);
  });

  it('offers the earlier text back when an allergen is lost', async () => {
    await rereadAs(WHEAT_TEXT);
    expect(screen.getByText('前の文字にあった「乳」が見つかりません')).toBeOnTheScreen();

    await pressButton('前の文字に戻す');

    expect(getField()).toHaveDisplayValue(MILK_TEXT);
  });

  it('replaces corrections only after a confirmation', async () => {
    await renderReview(MILK_TEXT);
    await enterText('読み取った文字', WHEAT_TEXT);

    await pressButton('範囲を再読み取り');
    expect(getField()).toHaveDisplayValue(WHEAT_TEXT);
    await pressButton('置きかえる');

    expect(await screen.findByDisplayValue(MILK_TEXT)).toBeOnTheScreen();
  });
});

describe('the cut-off warning', () => {
  it('appears after a read', async () => {
    await renderReview(CUT_OFF_TEXT);

    expect(screen.getByText('文字が途中で切れているようです')).toBeOnTheScreen();
  });

  it('waits until the user stops typing', async () => {
    await renderReview(MILK_TEXT);

    await enterText('読み取った文字', CUT_OFF_TEXT);
    expect(screen.queryByText('文字が途中で切れているようです')).not.toBeOnTheScreen();
    fireEvent(getField(), 'blur');

    expect(screen.getByText('文字が途中で切れているようです')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('deletes an unedited capture without charging the quota', async () => {
    const services = await renderReview(MILK_TEXT);

    await pressButton('戻る');

    expect(screen.getByRole('button', { name: '今日はあと4回' })).toBeOnTheScreen();
    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it("keeps corrections when the system's back is canceled", async () => {
    await renderReview(MILK_TEXT);
    await enterText('読み取った文字', WHEAT_TEXT);

    await performSystemBack();
    await pressButton('編集をつづける');

    expect(getField()).toHaveDisplayValue(WHEAT_TEXT);
  });

  it('returns to Scan once the user discards typed text', async () => {
    await renderApp();
    await pressButton('文字を入力');
    await enterText('原材料名', '砂糖');

    await pressButton('戻る');
    await pressButton('破棄する');

    expect(await screen.findByRole('button', { name: 'ラベルを撮影' })).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  it('is saved as a manual scan under its product name', async () => {
    const services = await renderApp();
    await pressButton('文字を入力');

    await enterText('商品名（任意）', 'ミルクパン');
    await enterText('原材料名', MILK_TEXT);
    await pressButton('この内容で調べる');

    expect(await readStoredScans(services)).toMatchObject([
      { source: 'manual', productName: 'ミルクパン', rawText: MILK_TEXT, countedAsQuota: true },
    ]);
  });

  it('inserts a separator after the text typed since the last one', async () => {
    await renderApp();
    await pressButton('文字を入力');

    await pressButton('始めかっこを入力');
    await enterText('原材料名', '（赤102');
    await pressButton('終わりかっこを入力');

    expect(screen.getByLabelText('原材料名')).toHaveDisplayValue('（赤102）');
  });

  it('inserts separators at the caret', async () => {
    await renderApp();
    await pressButton('文字を入力');
    await enterText('原材料名', '着色料、香料');
    const field = screen.getByLabelText('原材料名');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });

    await pressButton('始めかっこを入力');
    await pressButton('終わりかっこを入力');

    expect(field).toHaveDisplayValue('着色料（）、香料');
  });
});
