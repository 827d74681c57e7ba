import type { AppDriver } from './appFixture';

/** Opens the fake store's controls, presses these buttons in order, and closes the controls. */
export async function controlFakeStore(app: AppDriver, ...buttonNames: string[]): Promise<void> {
  await app.page.keyboard.press('Alt+B');
  const controls = app.page.getByRole('dialog', { name: 'Fake store' });
  for (const name of buttonNames) {
    await controls.getByRole('button', { name, exact: true }).tap();
  }
  // Close can cover the purchase button, and pressButton keeps the next press from being a double tap.
  await app.pressButton('Close');
}
