import { fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setSmallWindow } from '@dev/testing/deviceState';
import { renderResult } from '@dev/testing/resultActions';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const LABEL_TEXT = '小麦粉、カシューナッツ／甘味料（アセスルファムK）';

describe('with 200% text', () => {
  beforeEach(async () => {
    setSmallWindow({ fontScale: 2 });
    await renderResult(LABEL_TEXT);
  });

  it("turns the header's action into an icon that keeps its name", () => {
    expect(screen.getByRole('button', { name: '文字を修正' })).not.toHaveTextContent('文字を修正');
  });

  it("stops the product's title at 130%", () => {
    expect(screen.getByRole('heading', { name: 'おやつ' })).toHaveProp(
      'maxFontSizeMultiplier',
      1.3,
    );
  });

  it.each(['小麦', 'アセスルファムカリウム'])(
    'scales the name %s fully, with no line limit',
    (name) => {
      expect(screen.getByText(name)).toHaveProp('maxFontSizeMultiplier', 2);
      expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
    },
  );
});

it.each([
  [false, 0.97],
  [true, 1],
])('with reduced motion %s, scales a pressed button to %d', async (isMotionReduced, scale) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await renderResult(LABEL_TEXT);
  const button = screen.getByRole('button', { name: '文字を修正' });

  fireEvent(button, 'pressIn', { nativeEvent: {} });

  expect(button).toHaveStyle({ opacity: 0.8, transform: [{ scale }] });
});
