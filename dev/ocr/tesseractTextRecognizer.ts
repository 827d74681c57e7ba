import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';

import type { RecognizedLine } from '@/domain/recognition/recognizedLine';
import type { TextRecognizer } from '@/services/textRecognition/textRecognizer';

import { cleanLineText } from './cleanLineText';
import { findLineImages } from './findLineImages';
import { loadBitmap, toPgmBlob } from './grayImage';
import { mergeReadings } from './mergeReadings';
import { OCR_MODELS, type OcrModel } from './ocrModels';

/** Bounds the time spent on a patterned background. The shortest lines are the ones left out. */
const MAX_LINE_COUNT = 120;

async function startWorker({ directoryName }: OcrModel): Promise<Worker> {
  const assetUrl = `${location.origin}/ocr`;
  const worker = await new Promise<Worker>((resolve, reject) => {
    createWorker('jpn', OEM.LSTM_ONLY, {
      workerPath: `${assetUrl}/worker.min.js`,
      corePath: assetUrl,
      langPath: `${assetUrl}/${directoryName}`,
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
  const workerPromises = new Map<OcrModel, Promise<Worker>>();

  async function readLine(image: Blob, model: OcrModel): Promise<string> {
    const workerPromise = workerPromises.get(model) ?? startWorker(model);
    workerPromises.set(model, workerPromise);
    // The next scan tries a failed start again.
    workerPromise.catch(() => workerPromises.delete(model));
    const { data } = await (await workerPromise).recognize(image);
    return cleanLineText(data.text, data.confidence, model);
  }

  return {
    async recognizeText(imageUri) {
      const lines: RecognizedLine[] = [];
      for (const lineImage of findLineImages(await loadBitmap(imageUri)).slice(0, MAX_LINE_COUNT)) {
        const image = toPgmBlob(lineImage);
        const readings = await Promise.all(OCR_MODELS.map((model) => readLine(image, model)));
        lines.push({ text: mergeReadings(readings), corners: lineImage.corners });
      }
      return lines.filter(({ text }) => text !== '');
    },
  };
}
