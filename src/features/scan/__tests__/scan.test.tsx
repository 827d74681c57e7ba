import { act, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';
import { createDeferred } from '@dev/testing/deferred';
import { advanceTime, changeAppState, returnFromBackground } from '@dev/testing/deviceState';
import { fakeCamera } from '@dev/testing/fakeCamera';
import { renderApp } from '@dev/testing/renderApp';
import { doubleTapButton, openTab, pressButton } from '@dev/testing/userActions';

function queryPreview() {
  return screen.queryByTestId('camera-preview', { includeHiddenElements: true });
}

function getStatusBarStyles() {
  return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
}

describe('the camera', () => {
  it('stops when another tab opens', async () => {
    await renderApp();

    await openTab('履歴');

    expect(queryPreview()).not.toBeOnTheScreen();
  });

  it('stops while the app is in the background', async () => {
    await renderApp();

    await changeAppState('background');

    expect(queryPreview()).not.toBeOnTheScreen();
  });

  it('makes the status bar light only while it is focused', async () => {
    await renderApp();
    expect(getStatusBarStyles()).toEqual(['dark-content', 'light-content']);

    await openTab('履歴');

    expect(getStatusBarStyles()).toEqual(['dark-content']);
  });

  it('disables the shutter until it has started again', async () => {
    await renderApp();
    await changeAppState('background');
    fakeCamera.mountOutcome = 'pending';

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'ラベルを撮影' })).toBeDisabled();
  });

  it('turns the torch on', async () => {
    await renderApp();

    await pressButton('ライトをつける');

    expect(queryPreview()).toHaveProp('enableTorch', true);
  });

  it('starts on a retry after an error', async () => {
    fakeCamera.mountOutcome = 'error';
    await renderApp();
    await screen.findByText('カメラを起動できませんでした');
    fakeCamera.mountOutcome = 'ready';

    await pressButton('もう一度試す');

    expect(screen.getByRole('button', { name: 'ラベルを撮影' })).toBeEnabled();
  });
});

it('opens the photo tips', async () => {
  await renderApp();

  await pressButton('きれいに読み取るコツ');

  expect(await screen.findByText('光の反射を避ける')).toBeOnTheScreen();
});

it('closes the photo tips when a capture opens Review over them', async () => {
  const capture = createDeferred();
  fakeCamera.takePicture = () => capture.promise;
  await renderApp();
  await pressButton('ラベルを撮影');
  await pressButton('きれいに読み取るコツ');

  await act(async () => capture.resolve({ uri: 'file:///cache/capture.jpg' }));
  await advanceTime(300);

  expect(screen.queryByTestId('modal', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

describe('the camera permission', () => {
  it('is requested after an explanation', async () => {
    fakeCamera.permissionStatus = 'undetermined';
    await renderApp();
    await screen.findByText('ラベルをカメラで読み取ります');

    await pressButton('つづける');

    expect(queryPreview()).toBeOnTheScreen();
  });

  it('is not requested again right after a refusal', async () => {
    fakeCamera.permissionStatus = 'undetermined';
    fakeCamera.promptAnswer = 'denied';
    fakeCamera.canAskAgain = true;
    await renderApp();

    await pressButton('つづける');

    expect(screen.getByRole('button', { name: '設定を開く' })).toBeOnTheScreen();
  });

  describe('when denied', () => {
    beforeEach(() => {
      fakeCamera.permissionStatus = 'denied';
    });

    it('leads to the system settings', async () => {
      const openSystemSettings = jest.fn(async () => undefined);
      await renderApp({ services: { openSystemSettings } });

      await pressButton('設定を開く');

      expect(openSystemSettings).toHaveBeenCalledTimes(1);
    });

    it('is requested again on Android, where a one-time grant expires', async () => {
      fakeCamera.canAskAgain = true;

      await renderApp();

      const expectedName = Platform.select({ android: 'つづける', ios: '設定を開く' });
      expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
    });

    it('is read again on the return from the system settings', async () => {
      await renderApp();
      await changeAppState('background');
      fakeCamera.permissionStatus = 'granted';

      await changeAppState('active');

      expect(queryPreview()).toBeOnTheScreen();
    });

    it('still allows reading a photo', async () => {
      await renderApp();

      await pressButton('写真から');

      expect(await screen.findByDisplayValue(/小麦粉、砂糖/)).toBeOnTheScreen();
    });
  });
});

describe('the shutter', () => {
  it('takes one picture on a double tap', async () => {
    fakeCamera.takePicture = jest.fn(fakeCamera.takePicture);
    await renderApp();

    await doubleTapButton('ラベルを撮影');

    expect(fakeCamera.takePicture).toHaveBeenCalledTimes(1);
  });

  it('deletes the original capture', async () => {
    const services = await renderApp();
    const deleteTemporaryImage = jest.spyOn(services.imageStore, 'deleteTemporaryImage');

    await pressButton('ラベルを撮影');

    expect(deleteTemporaryImage).toHaveBeenCalledWith('file:///cache/capture.jpg');
  });

  it('reports a failed capture', async () => {
    fakeCamera.takePicture = () => Promise.reject(new Error('Injected capture failure'));
    await renderApp();

    await pressButton('ラベルを撮影');

    expect(screen.getByText('撮影できませんでした。もう一度お試しください')).toBeOnTheScreen();
  });

  it('is enabled again after the camera stops during a capture that never settles', async () => {
    fakeCamera.takePicture = () => createDeferred().promise;
    await renderApp();
    await pressButton('ラベルを撮影');

    await returnFromBackground();

    expect(screen.getByRole('button', { name: 'ラベルを撮影' })).toBeEnabled();
  });

  it('drops a capture that finishes after the user has left', async () => {
    const capture = createDeferred();
    fakeCamera.takePicture = () => capture.promise;
    const services = await renderApp();
    await pressButton('ラベルを撮影');
    await openTab('履歴');

    await act(async () => capture.resolve({ uri: 'file:///cache/capture.jpg' }));

    expect(screen.queryByText('読み取りの確認')).not.toBeOnTheScreen();
    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });
});

describe('From photo', () => {
  it('downsizes the photo, then reads all of it', async () => {
    const services = await renderApp();
    const transformImage = jest.spyOn(services.imageEditor, 'transformImage');

    await pressButton('写真から');

    expect(transformImage.mock.calls.slice(0, 2).map(([, transform]) => transform)).toEqual([
      { maxEdgeLength: 2400 },
      { crop: { x: 0, y: 0, width: 1800, height: 2400 }, maxEdgeLength: 2000 },
    ]);
  });

  it('shows no error after a canceled picker', async () => {
    await renderApp({ services: { pickPhoto: async () => null } });

    await pressButton('写真から');

    expect(screen.getByRole('button', { name: 'ラベルを撮影' })).toBeEnabled();
    expect(screen.queryByText('写真を開けませんでした')).not.toBeOnTheScreen();
  });

  it('reports a corrupt image', async () => {
    const services = await renderApp();
    jest
      .spyOn(services.imageEditor, 'transformImage')
      .mockRejectedValue(new Error('Injected decoding failure'));

    await pressButton('写真から');

    expect(screen.getByText('写真を開けませんでした')).toBeOnTheScreen();
  });
});

it.each(['写真から', '文字を入力'])(
  'opens Premium from %s when no scan is left',
  async (buttonName) => {
    await renderApp({ quota: EXHAUSTED_QUOTA });

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: 'プレミアム' })).toBeOnTheScreen();
  },
);
