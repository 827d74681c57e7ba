import { orderTextLines } from '@/domain/recognition/orderTextLines';

import type { ImageFile } from '../images/imageFile';
import type { Services } from '../services';

type RecognitionServices = Pick<Services, 'textRecognizer' | 'imageEditor' | 'imageStore'>;

/** Returns the image's text in reading order, or an empty string when it has none. */
export async function readLabelText(
  { textRecognizer }: RecognitionServices,
  image: ImageFile,
): Promise<string> {
  return orderTextLines(await textRecognizer.recognizeText(image.uri));
}
