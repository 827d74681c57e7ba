import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Keyboard } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createI18n } from '@/i18n/createI18n';
import { advanceTime } from '@dev/testing/deviceState';
import { FakeModal } from '@dev/testing/FakeModal';
import { pressButton } from '@dev/testing/userActions';

import { Button } from '../buttons/Button';
import { BottomSheet } from '../sheet/BottomSheet';

function TwoSheets({ onFirstClosed }) {
  const [openSheet, setOpenSheet] = useState('first');
  const closeSheet = () => setOpenSheet('none');
  return (
    <I18nextProvider i18n={createI18n('en')}>
      <NavigationContainer>
        <BottomSheet
          title="First"
          isOpen={openSheet === 'first'}
          onClose={closeSheet}
          onClosed={onFirstClosed}
        >
          <Button label="Next" onPress={() => setOpenSheet('second')} />
        </BottomSheet>
        <BottomSheet title="Second" isOpen={openSheet === 'second'} onClose={closeSheet} />
      </NavigationContainer>
    </I18nextProvider>
  );
}

async function finishAnimation() {
  await advanceTime(300);
}

async function dragSheet(translationY) {
  fireGestureHandler(getByGestureTestId('sheet-drag'), [
    { translationY: 0 },
    { translationY, velocityY: 0 },
  ]);
  await advanceTime(0);
}

it("closes on Android's back button", async () => {
  render(<TwoSheets />);

  fireEvent(screen.getByTestId('modal'), 'requestClose');
  await finishAnimation();

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('closes on a tap on the scrim', async () => {
  render(<TwoSheets />);

  fireEvent.press(screen.getByTestId('sheet-scrim'));
  await finishAnimation();

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('closes on a long drag', async () => {
  render(<TwoSheets />);

  await dragSheet(200);
  await finishAnimation();

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

it('stays open after a short drag', async () => {
  render(<TwoSheets />);

  await dragSheet(30);
  await finishAnimation();

  expect(screen.getByText('First')).toBeOnTheScreen();
});

it('does not present a second sheet while the first is closing', async () => {
  render(<TwoSheets />);

  await pressButton('Next');

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
});

it('presents the second sheet once the first has closed', async () => {
  render(<TwoSheets />);

  await pressButton('Next');
  await finishAnimation();

  expect(screen.getByTestId('modal')).toHaveTextContent('Second');
});

it('presents the second sheet even when the dismissal of the first is never reported', async () => {
  const modalSpy = jest
    .spyOn(jest.requireMock('react-native/Libraries/Modal/Modal'), 'default')
    .mockImplementation((props) => <FakeModal {...props} onDismiss={undefined} />);
  render(<TwoSheets />);

  await pressButton('Next');
  await finishAnimation();
  await advanceTime(1000);

  expect(screen.getByTestId('modal')).toHaveTextContent('Second');
  modalSpy.mockRestore();
});

it('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<TwoSheets />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('calls onClosed once after the sheet has left the screen', async () => {
  const onFirstClosed = jest.fn();
  render(<TwoSheets onFirstClosed={onFirstClosed} />);

  await pressButton('Next');
  await finishAnimation();

  expect(onFirstClosed).toHaveBeenCalledTimes(1);
});
