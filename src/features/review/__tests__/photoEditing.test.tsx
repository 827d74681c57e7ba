import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setSmallWindow } from '@dev/testing/deviceState';
import { findRerenderedElements } from '@dev/testing/findRerenderedElements';
import { relaunchApp, renderApp } from '@dev/testing/renderApp';
import { editSavedScan, photographLabel, renderReview, scanLabel } from '@dev/testing/scanActions';
import { readStoredScans } from '@dev/testing/storedState';
import { enterText, pressButton, pressControl } from '@dev/testing/userActions';

const FIRST_TEXT = '名称 パン\n原材料名 小麦粉、砂糖、食塩';
const SECOND_TEXT = '全粉乳、卵／乳化剤、香料';
const CUT_OFF_TEXT = '原材料名 小麦粉、砂糖／香料、（一部に小麦・';
const NEW_TEXT = '原材料名 小麦粉、大豆、砂糖、食塩';

/** The photo is 1800 x 2400 pixels, drawn from (81.25, 20) to (268.75, 270) at 9.6 pixels a point. */
async function renderPickedPhoto() {
  const services = await renderApp();
  await pressButton('写真から');
  return services;
}

async function dragBottomRightCorner(translationX: number, translationY: number) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId('crop-gesture'), [
      { state: State.BEGAN, x: 268, y: 270 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: translationX / 2, translationY: translationY / 2 },
      { state: State.ACTIVE, translationX, translationY },
      { state: State.END },
    ]);
  });
}

async function readCropOfReread(services) {
  const transformImage = jest.spyOn(services.imageEditor, 'transformImage');
  await pressButton('範囲を再読み取り');
  return transformImage.mock.calls[0][1].crop;
}

describe('the crop box', () => {
  it('maps a dragged corner to pixels', async () => {
    const services = await renderPickedPhoto();

    await dragBottomRightCorner(-50, -100);

    expect(await readCropOfReread(services)).toEqual({ x: 0, y: 0, width: 1320, height: 1440 });
  });

  it('turns with the photo', async () => {
    const services = await renderPickedPhoto();
    await dragBottomRightCorner(-50, -100);

    await pressButton('写真を回転');

    expect(await readCropOfReread(services)).toEqual({ x: 960, y: 0, width: 1440, height: 1320 });
  });

  it('follows screen-reader actions', async () => {
    const services = await renderPickedPhoto();

    for (const actionName of ['shrink', 'moveLeft']) {
      await act(async () =>
        fireEvent(screen.getByLabelText('読み取る範囲'), 'accessibilityAction', {
          nativeEvent: { actionName },
        }),
      );
    }

    expect(await readCropOfReread(services)).toEqual({ x: 0, y: 120, width: 1620, height: 2160 });
  });

  it('is restored when the saved scan is edited', async () => {
    const services = await renderPickedPhoto();
    await dragBottomRightCorner(-50, -100);
    await pressButton('この内容で調べる');

    await pressButton('文字を修正');

    expect(await readCropOfReread(services)).toEqual({ x: 0, y: 0, width: 1320, height: 1440 });
  });
});

describe('rendering', () => {
  it('does not happen during or after a drag', async () => {
    await renderPickedPhoto();

    expect(await findRerenderedElements(() => dragBottomRightCorner(-50, -100))).toEqual([]);
  });

  it.each([
    ['写真から', '読み取った文字', ['View', 'TextInput']],
    ['文字を入力', '原材料名', ['View', 'Text', 'View', 'TextInput']],
    ['文字を入力', '商品名（任意）', ['View', 'Text', 'View', 'TextInput']],
  ])(
    'after %s, is limited to the field %s while typing',
    async (buttonName, fieldLabel, expected) => {
      await renderApp();
      await pressButton(buttonName);
      await enterText(fieldLabel, '砂');

      expect(await findRerenderedElements(() => enterText(fieldLabel, '砂糖'))).toEqual(expected);
    },
  );
});

it('shrinks the photo to its crop while the keyboard is open', async () => {
  const { keyboardVisibility } = await renderPickedPhoto();
  const field = screen.getByLabelText('読み取った文字');

  act(() => keyboardVisibility.setIsVisible(true));

  expect(screen.getByRole('img')).toHaveStyle({ height: 120 });
  expect(field).toBeOnTheScreen();
});

it.each(['写真から', '文字を入力'])(
  "after %s, hides Analyse above a narrow window's keyboard",
  async (buttonName) => {
    setSmallWindow({ fontScale: 1 });
    const { keyboardVisibility } = await renderApp();
    await pressButton(buttonName);

    act(() => keyboardVisibility.setIsVisible(true));

    expect(screen.queryByRole('button', { name: 'この内容で調べる' })).not.toBeOnTheScreen();
  },
);

it('shows a read list without the line breaks of the pack', async () => {
  await renderReview('原材料名 砂糖、全粉\n乳、食塩');

  expect(screen.getByLabelText('読み取った文字')).toHaveDisplayValue('原材料名 砂糖、全粉乳、食塩');
});

it('updates the warnings when the keyboard closes without a blur', async () => {
  const { keyboardVisibility } = await renderPickedPhoto();
  act(() => keyboardVisibility.setIsVisible(true));
  await enterText('読み取った文字', CUT_OFF_TEXT);

  act(() => keyboardVisibility.setIsVisible(false));

  expect(screen.getByText('文字が途中で切れているようです')).toBeOnTheScreen();
});

describe('with another photo', () => {
  async function renderTwoPhotos(secondText = SECOND_TEXT) {
    const services = await renderReview(FIRST_TEXT);
    await pressButton('写真を追加');
    await photographLabel(services, secondText);
    return services;
  }

  it('the text is appended after a blank line, in one scan with one charge', async () => {
    const services = await renderTwoPhotos();

    await pressButton('この内容で調べる');
    await pressButton('戻る');

    expect(await readStoredScans(services)).toMatchObject([
      {
        rawText: `${FIRST_TEXT}\n\n${SECOND_TEXT}`,
        imageFileNames: [expect.any(String), expect.any(String)],
      },
    ]);
    expect(screen.getByRole('button', { name: '今日はあと3回' })).toBeOnTheScreen();
  });

  it("an AI read of one photo keeps the other's corrected text", async () => {
    await renderTwoPhotos();
    await enterText('写真2の文字', '卵\n\nえび');

    await pressControl('radio', '写真1');
    await pressButton('AIで読み取る');
    await pressButton('送信して読み取る');

    expect(screen.getByLabelText('写真1の文字')).toHaveProp('value', '砂糖、小麦粉/乳化剤');
    expect(screen.getByLabelText('写真2の文字')).toHaveProp('value', '卵\n\nえび');
  });

  it("Re-read area on the saved scan keeps the other photo's corrected text", async () => {
    const services = await renderTwoPhotos();
    await enterText('写真1の文字', `${FIRST_TEXT}\n\nえび`);
    await pressButton('この内容で調べる');
    await relaunchApp(services);
    await editSavedScan(/^パン/);
    services.textRecognizer.text = NEW_TEXT;

    await pressControl('radio', '写真2');
    await pressButton('範囲を再読み取り');

    expect(screen.getByLabelText('写真1の文字')).toHaveDisplayValue(/食塩\s+えび$/);
    expect(screen.getByLabelText('写真2の文字')).toHaveDisplayValue(NEW_TEXT);
  });

  it('the first can still be analyzed when the second is unreadable', async () => {
    await renderTwoPhotos('');

    await pressButton('この内容で調べる');

    expect(screen.getByRole('button', { name: '小麦、義務、小麦粉' })).toBeOnTheScreen();
  });

  it('deleting it leaves the first photo and its text', async () => {
    await renderTwoPhotos();

    await pressButton('この写真を削除');
    await pressButton('削除');

    await waitFor(() =>
      expect(screen.getByLabelText('読み取った文字')).toHaveProp('value', FIRST_TEXT),
    );
  });

  it('the cut-off warning on Result leads to the camera and back to the same scan', async () => {
    const services = await renderApp();
    await scanLabel(services, CUT_OFF_TEXT);

    await pressButton('写真を追加');
    await scanLabel(services, '香料、（一部に小麦・卵を含む）');

    expect(screen.getByRole('button', { name: /^卵、義務/ })).toBeOnTheScreen();
    expect(await readStoredScans(services)).toHaveLength(1);
  });
});
