import { act, fireEvent, screen } from '@testing-library/react-native';

import { EXHAUSTED_QUOTA } from '@dev/seed/seedBilling';
import { advanceTime } from '@dev/testing/deviceState';
import { renderProfileEditor } from '@dev/testing/profileActions';
import { renderApp } from '@dev/testing/renderApp';
import { renderResult } from '@dev/testing/resultActions';
import { pressButton } from '@dev/testing/userActions';

let timestamp = 0;

beforeEach(() => {
  timestamp += 1000;
});

/** By default the touch follows the previous one at the same position, as in a double tap. */
async function tapElement(element, { delayMs = 150, pageY = 700 } = {}) {
  timestamp += delayMs;
  fireEvent(element, 'pressIn', { nativeEvent: { pageX: 195, pageY, timestamp } });
  await act(async () => void fireEvent.press(element));
}

async function tapButton(name, options) {
  const [button] = await screen.findAllByRole('button', { name, disabled: false });
  await tapElement(button, options);
}

describe('after a tap on the locked shutter, a tap on Subscribe', () => {
  beforeEach(async () => {
    await renderApp({ quota: EXHAUSTED_QUOTA });
    await tapButton('ラベルを撮影');
  });

  it('starts no purchase as part of a double tap', async () => {
    await tapButton(/無料ではじめる/);

    expect(screen.queryByText('プレミアムをご利用中です')).not.toBeOnTheScreen();
  });

  it.each([{ delayMs: 400 }, { pageY: 724 }])('starts the purchase with %j', async (options) => {
    await tapButton(/無料ではじめる/, options);

    expect(screen.getByText('プレミアムをご利用中です')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('closes one screen', async () => {
    await renderResult('砂糖');
    await pressButton('文字を修正');

    await tapButton('戻る');
    await tapButton('戻る');

    expect(screen.getByRole('heading', { name: '結果' })).toBeOnTheScreen();
  });

  it('leaves a sheet open when the second tap lands on its scrim', async () => {
    await renderResult('砂糖／アドバンテーム');

    await tapButton('アドバンテーム');
    await tapElement(screen.getByTestId('sheet-scrim'));
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'アドバンテーム' })).toBeOnTheScreen();
  });

  it('adds an allergen to the avoid list without removing it again', async () => {
    await renderResult('全粉乳', { profiles: [{ name: 'はると' }] });
    await pressButton(/^乳、義務/);

    await tapButton(/^はるとの避けたいものに/);
    await tapButton(/^はるとの避けたいものに/);

    expect(screen.getByRole('radio', { name: /^はると、.*1件/ })).toBeOnTheScreen();
  });

  it('accepts one suggestion', async () => {
    await renderResult('砂糖／パブリカ色素、スクラロ一ヌ');

    await tapButton('直す');
    await tapButton('直す');

    expect(screen.getByText('砂糖／パプリカ色素、スクラロ一ヌ')).toBeOnTheScreen();
  });

  it('removes one chip from an avoid list', async () => {
    await renderProfileEditor({ avoidPurposes: ['colour', 'sweetener'] });

    await tapButton(/を外す$/);
    await tapButton(/を外す$/);

    expect(screen.getAllByRole('button', { name: /を外す$/ })).toHaveLength(1);
  });

  it('does not pass the analytics switch in onboarding', async () => {
    await renderApp({ settings: { hasCompletedOnboarding: false } });
    await pressButton('確認してつぎへ');

    await tapButton('あとで登録する');
    await tapButton('つづける');

    expect(screen.getByRole('switch')).toBeOnTheScreen();
  });

  it('types a separator twice', async () => {
    await renderApp();
    await pressButton('文字を入力');

    await tapButton('終わりかっこを入力');
    await tapButton('終わりかっこを入力');

    expect(screen.getByLabelText('原材料名')).toHaveDisplayValue('））');
  });
});
