import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import type { RecognizedLine } from '@/domain/recognition/recognizedLine';
import type { TextRecognizer } from '@/services/textRecognition/textRecognizer';

import { cleanLineText } from './cleanLineText';
import { findLineImages } from './findLineImages';
import { loadBitmap, toPgmBlob } from './grayImage';

/** Bounds the time spent on a patterned background. The shortest lines are the ones left out. */
const MAX_LINE_COUNT = 120;

async function startWorker(): Promise<Worker> {
  const assetUrl = `${location.origin}/ocr`;
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('jpn', OEM.LSTM_ONLY, {
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: assetUrl,
      langPath: assetUrl,
      cacheMethod: 'none',
      // When the model cannot be loaded, createWorker calls this and never settles.
      errorHandler: reject,
    }).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    tessedit_do_invert: '0',
    preserve_interword_spaces: '1',
  });
  return worker;
}

/** Tesseract's own layout analysis expects a flat scan, so it gets one straightened line at a time. */
export function createTesseractTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeText(imageUri) {
      const lines: RecognizedLine[] = [];
      for (const lineImage of findLineImages(await loadBitmap(imageUri)).slice(0, MAX_LINE_COUNT)) {
        workerPromise ??= startWorker().catch((error: unknown) => {
          workerPromise = undefined;
          throw error;
        });
        const { data } = await (await workerPromise).recognize(toPgmBlob(lineImage));
        lines.push({ text: cleanLineText(data.text, data.confidence), corners: lineImage.corners });
      }
      return lines.filter(({ text }) => text !== '');
    },
  };
}
