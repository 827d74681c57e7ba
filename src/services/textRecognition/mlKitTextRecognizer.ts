import TextRecognition, {
  type TextLine,
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';

import { getRectCorners, type RecognizedLine } from '@/domain/recognition/recognizedLine';

import type { TextRecognizer } from './textRecognizer';

/** A line without a position is kept: its text can name an allergen. */
const UNKNOWN_FRAME = { left: 0, top: 0, width: 0, height: 0 };

function toRecognizedLine({ text, cornerPoints, frame = UNKNOWN_FRAME }: TextLine): RecognizedLine {
  const { left, top, width, height } = frame;
  return { text, corners: cornerPoints ?? getRectCorners({ x: left, y: top, width, height }) };
}

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // On iOS the wrapper passes a nil image on to ML Kit, which raises a native exception.
    if (!new File(imageUri).exists) {
      throw new Error(`imageUri=${imageUri} does not exist`);
    }
    const { blocks } = await TextRecognition.recognize(imageUri, TextRecognitionScript.JAPANESE);
    return blocks.flatMap(({ lines }) => lines.map(toRecognizedLine));
  },
};
