/** Copies the browser preview's OCR engine and model out of node_modules, so that it needs no CDN. */
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'public', 'ocr');

const ASSET_MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/jpn/4.0.0/jpn.traineddata.gz',
];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const modulePath of ASSET_MODULE_PATHS) {
  copyFileSync(require.resolve(modulePath), path.join(OUTPUT_DIRECTORY, path.basename(modulePath)));
}
