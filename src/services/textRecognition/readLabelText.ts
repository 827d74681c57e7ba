import type { ImageFile } from '@/domain/image/imageFile';
import { isLabelText, isNoise, scoreLabelText } from '@/domain/recognition/labelTextScore';
import { orderTextLines } from '@/domain/recognition/orderTextLines';

import type { Services } from '../services';

type RecognitionServices = Pick<Services, 'textRecognizer' | 'imageEditor' | 'imageStore'>;

/** A pack lies on its side more often than upside down. */
const RETRY_ROTATIONS = [90, 270, 180] as const;

async function readText({ textRecognizer }: RecognitionServices, uri: string): Promise<string> {
  const text = orderTextLines(await textRecognizer.recognizeText(uri));
  return isNoise(text) ? '' : text;
}

async function readRotatedText(
  services: RecognitionServices,
  uri: string,
  rotationDegrees: (typeof RETRY_ROTATIONS)[number],
): Promise<string> {
  const rotatedImage = await services.imageEditor.transformImage(uri, { rotationDegrees });
  try {
    return await readText(services, rotatedImage.uri);
  } finally {
    services.imageStore.deleteTemporaryImage(rotatedImage.uri);
  }
}

/**
 * Returns the image's text in reading order, or an empty string when it has none. An image that
 * yields almost no label text is read again rotated, since ML Kit on iOS reads only upright text.
 */
export async function readLabelText(
  services: RecognitionServices,
  image: ImageFile,
): Promise<string> {
  let bestText = await readText(services, image.uri);
  for (const rotationDegrees of RETRY_ROTATIONS) {
    if (isLabelText(bestText)) {
      break;
    }
    // A failed retry leaves the earlier result valid.
    const text = await readRotatedText(services, image.uri, rotationDegrees).catch(() => '');
    if (bestText === '' || scoreLabelText(text) > scoreLabelText(bestText)) {
      bestText = text;
    }
  }
  return bestText;
}
