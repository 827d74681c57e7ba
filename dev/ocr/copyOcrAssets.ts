/** Copies the browser preview's OCR engine and models out of node_modules, so that it needs no CDN. */
import { cpSync } from 'node:fs';
import path from 'node:path';

import { OCR_MODELS } from './ocrModels';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'public', 'ocr');

const ASSET_MODULE_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
];

for (const modulePath of ASSET_MODULE_PATHS) {
  cpSync(require.resolve(modulePath), path.join(OUTPUT_DIRECTORY, path.basename(modulePath)));
}
for (const { directoryName } of OCR_MODELS) {
  const modelPath = `${directoryName}/jpn.traineddata.gz`;
  cpSync(
    require.resolve(`@tesseract.js-data/jpn/${modelPath}`),
    path.join(OUTPUT_DIRECTORY, modelPath),
  );
}
