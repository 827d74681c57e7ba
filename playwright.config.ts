import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

const APP_URL = 'http://localhost:8081';
const CAMERA_FEED_PATH = path.join(__dirname, 'e2e', 'support', 'cameraFeed.mjpeg');

const TIME_ZONE = 'Asia/Tokyo';
// Seeds are built in Node, whose "today" must be the browser's.
process.env.TZ = TIME_ZONE;

const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const screenshotProjects: Project[] = Object.entries(VIEWPORTS).flatMap(([layoutName, viewport]) =>
  ['ja', 'en'].map((locale) => ({
    name: `screenshots-${layoutName}-${locale}`,
    testDir: 'e2e/screenshots',
    // A live camera keeps a core busy, so only the tests that show it grant its permission.
    use: { viewport, locale, deviceScaleFactor: 2, permissions: [] },
  })),
);

export default defineConfig({
  // The first test also waits for Metro's first bundle.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORTS.regular,
    locale: 'ja',
    timezoneId: TIME_ZONE,
    hasTouch: true,
    isMobile: true,
    permissions: ['camera'],
    actionTimeout: 30_000,
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
      ],
    },
  },
  projects: [{ name: 'journeys', testDir: 'e2e/journeys' }, ...screenshotProjects],
  webServer: [
    {
      command: 'npm run dev:server',
      url: 'http://127.0.0.1:8000/health',
      env: {
        UVICORN_HOST: '127.0.0.1',
        UVICORN_PORT: '8000',
        DATABASE_URL: '',
        AI_TIMEOUT_SECONDS: '3',
      },
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npm run dev:app -- --localhost --port 8081',
      url: APP_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
