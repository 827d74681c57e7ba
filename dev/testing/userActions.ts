import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './deviceState';

const SEARCH_DEBOUNCE_DELAY_MS = 200;

type AccessibleName = string | RegExp;

/** Waits for an enabled control, presses it, and lets the promises that it starts settle. */
export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // `fireEvent` returns the handler's promise, which is not awaited: a test may keep it pending.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: AccessibleName): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the field that has this label. */
export async function enterText(label: AccessibleName, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Both presses arrive before the app re-renders. */
export async function doubleTapButton(name: AccessibleName): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Types into a search field and waits until it reports the query. */
export async function enterQuery(label: AccessibleName, query: string): Promise<void> {
  await enterText(label, query);
  await advanceTime(SEARCH_DEBOUNCE_DELAY_MS);
}
