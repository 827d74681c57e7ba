import { createWorker, type Line, OEM, PSM, type Worker } from 'tesseract.js';

import { getRectCorners, type RecognizedLine } from '@/domain/recognition/recognizedLine';
import type { TextRecognizer } from '@/services/textRecognition/textRecognizer';

async function startWorker(): Promise<Worker> {
  const assetUrl = `${location.origin}/ocr`;
  const worker = await createWorker('jpn', OEM.LSTM_ONLY, {
    workerPath: `${assetUrl}/worker.min.js`,
    corePath: assetUrl,
    langPath: assetUrl,
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    preserve_interword_spaces: '1',
  });
  return worker;
}

function toRecognizedLine({ text, bbox: { x0, y0, x1, y1 } }: Line): RecognizedLine {
  return {
    text: text.replace(/[|\s]+/g, ' ').trim(),
    corners: getRectCorners({ x: x0, y: y0, width: x1 - x0, height: y1 - y0 }),
  };
}

export function createTesseractTextRecognizer(): TextRecognizer {
  let workerPromise: Promise<Worker> | undefined;
  return {
    async recognizeText(imageUri) {
      workerPromise ??= startWorker();
      const { data } = await (await workerPromise).recognize(imageUri, {}, { blocks: true });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      return paragraphs.flatMap(({ lines }) =>
        lines.filter(({ confidence }) => confidence > 40).map(toRecognizedLine),
      );
    },
  };
}
