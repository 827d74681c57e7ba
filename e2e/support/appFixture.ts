import path from 'node:path';

import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { selectLanguage } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';
import type { ColorScheme } from '@/theme/theme';
import { seedStorage, type StorageSeed } from '@dev/seed/seedStorage';
import { createMemoryStorage } from '@dev/testing/memoryStorage';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const BUNDLE_URL_PATTERN = /index\.tsx\.bundle/;
const LOCAL_URL_PATTERN = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1)[:/])/;
/** The app ignores a second tap at the same position within this time. */
const DOUBLE_TAP_INTERVAL_MS = 400;
const LONGEST_ANIMATION_MS = 500;

/** The app as a user drives it. */
export interface AppDriver {
  page: Page;
  /** Translates into the language of the running project. */
  t: TFunction;
  /** Opens the app on a seeded storage. A reload keeps whatever the app has stored since. */
  launch: (seed?: StorageSeed) => Promise<void>;
  /** The topmost visible button with this name. */
  getButton: (name: string | RegExp) => Locator;
  /** The topmost visible element with this text. */
  getText: (text: string | RegExp) => Locator;
  pressButton: (name: string | RegExp) => Promise<void>;
  openTab: (name: 'Scan' | 'History' | 'Profiles') => Promise<void>;
  /** Writes screenshots/LAYOUT-SCHEME-LOCALE/NAME.png. */
  captureScreenshot: (name: string) => Promise<void>;
}

/** The insets of a phone with a notch, or of a small one with a home button. */
async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) > 800;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

async function applyColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The media query's listeners run before the first frame, and React renders before the second.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function launchApp(page: Page, seed: StorageSeed): Promise<void> {
  const storage = createMemoryStorage();
  await seedStorage(storage, seed);
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [...storage.entries],
  );
  await emulateSafeArea(page);
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(BUNDLE_URL_PATTERN, { timeout: 0 }),
    page.goto('/'),
  ]);
  if (!bundleResponse.ok()) {
    throw new Error(`Metro could not build the bundle: ${await bundleResponse.text()}`);
  }
  await expect(page.getByRole('button').or(page.getByRole('tab')).first()).toBeVisible();
}

/** Also fails a test in which the page throws, or sends a request that leaves this computer. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page, context, locale }, runTest, testInfo) => {
    const t = createI18n(selectLanguage([locale ?? null])).t;
    const colorSchemeOrder: ColorScheme[] = ['light', 'dark'];
    const externalUrls: string[] = [];
    const pageErrors: Error[] = [];
    context.on('request', (request) => {
      if (!LOCAL_URL_PATTERN.test(request.url())) {
        externalUrls.push(request.url());
      }
    });
    page.on('pageerror', (error) => pageErrors.push(error));
    // Disconnects Fast Refresh, which would reload the page when a source file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    function getButton(name: string | RegExp): Locator {
      return page.getByRole('button', { name, exact: true }).last();
    }

    let lastPressTime = 0;

    async function pressButton(name: string | RegExp): Promise<void> {
      await page.waitForTimeout(Math.max(0, lastPressTime + DOUBLE_TAP_INTERVAL_MS - Date.now()));
      await getButton(name).tap();
      lastPressTime = Date.now();
    }

    await runTest({
      page,
      t,
      launch: (seed = {}) => launchApp(page, seed),
      getButton,
      getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
      pressButton,
      openTab: (name) =>
        page.getByRole('tab', { name: t(`common.tabs.${name}`), exact: true }).tap(),
      async captureScreenshot(name) {
        await page.waitForTimeout(LONGEST_ANIMATION_MS);
        for (const colorScheme of colorSchemeOrder) {
          await applyColorScheme(page, colorScheme);
          const variantName = testInfo.project.name.replace(
            /^screenshots-(.+)-(\w+)$/,
            `$1-${colorScheme}-$2`,
          );
          await page.screenshot({
            path: path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`),
            animations: 'disabled',
          });
        }
        // The next capture starts in the current color scheme, which saves a render.
        colorSchemeOrder.reverse();
      },
    });

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});
