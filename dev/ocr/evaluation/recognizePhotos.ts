/**
 * Usage: npm run --silent recognize -- PHOTOS.jsonl
 *
 * Reads `{"id","file"}` lines, where `file` is relative to PHOTOS.jsonl, and prints each line with
 * `text` set to what the browser preview reads in the photo. `npm run evaluate` takes the output.
 */
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type Browser, chromium, type Page } from '@playwright/test';
import { build } from 'esbuild';
import { z } from 'zod';

import playwrightConfig from '../../../playwright.config';
import { runJsonLinesCommand } from '../../../scripts/cli/runJsonLinesCommand';

const PUBLIC_DIRECTORY = path.join(__dirname, '..', '..', 'public');
/** Every request is answered from disk, so nothing listens here. */
const ORIGIN = 'http://localhost';

const photoDirectory = path.dirname(
  path.resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? ''),
);

const photoRowSchema = z.looseObject({
  file: z.string().refine((file) => existsSync(path.resolve(photoDirectory, file)), {
    error: ({ input }) => `${String(input)} does not exist`,
  }),
});

async function openRecognitionPage(browser: Browser): Promise<Page> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'recognitionPage.ts')],
    bundle: true,
    write: false,
  });
  const context = await browser.newContext();
  await context.route(`${ORIGIN}/`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '' }),
  );
  await context.route(`${ORIGIN}/ocr/**`, (route, request) =>
    route.fulfill({ path: path.join(PUBLIC_DIRECTORY, new URL(request.url()).pathname) }),
  );
  const page = await context.newPage();
  await page.goto(ORIGIN);
  await page.addScriptTag({ content: outputFiles[0]?.text });
  return page;
}

async function recognizePhotos(rows: z.infer<typeof photoRowSchema>[]): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  try {
    const page = await openRecognitionPage(browser);
    for (const row of rows) {
      const dataUri = `data:;base64,${readFileSync(path.resolve(photoDirectory, row.file), 'base64')}`;
      const startTime = Date.now();
      const text = await page
        .evaluate((uri) => window.readPhotoText(uri), dataUri)
        .catch((error: unknown) => {
          throw new Error(`file=${row.file} could not be recognized: ${String(error)}`);
        });
      console.log(JSON.stringify({ ...row, text, durationMs: Date.now() - startTime }));
    }
  } finally {
    await browser.close();
  }
}

runJsonLinesCommand('recognize --', photoRowSchema, (rows) => {
  recognizePhotos(rows).catch((error: unknown) => {
    console.error(String(error));
    process.exitCode = 1;
  });
});
