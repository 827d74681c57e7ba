import type { Page } from '@playwright/test';

/** Call before the launch. `pending` never starts the camera, and `error` fails to. */
export async function overrideCameraStart(page: Page, outcome: 'pending' | 'error'): Promise<void> {
  await page.addInitScript((shouldFail) => {
    navigator.mediaDevices.getUserMedia = (): Promise<MediaStream> =>
      new Promise((_resolve, reject) => {
        if (shouldFail) {
          reject(new DOMException('Injected camera failure', 'NotReadableError'));
        }
      });
  }, outcome === 'error');
}

/** Call before the launch. */
export async function overrideCameraPermission(page: Page, state: PermissionState): Promise<void> {
  await page.addInitScript((value) => {
    Object.defineProperty(PermissionStatus.prototype, 'state', { value });
  }, state);
}
