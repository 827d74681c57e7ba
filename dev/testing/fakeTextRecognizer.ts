import { getRectCorners, type RecognizedLine } from '@/domain/recognition/recognizedLine';
import type { TextRecognizer } from '@/services/textRecognition/textRecognizer';

const CHARACTER_SIZE = 30;
const LINE_PITCH = 40;

export interface FakeTextRecognizer extends TextRecognizer {
  /** What every image reads as. */
  text: string;
}

/** Lays `text` out as left-aligned horizontal lines. */
export function toRecognizedLines(text: string): RecognizedLine[] {
  const lineTexts = text.split('\n').filter((lineText) => lineText !== '');
  return lineTexts.map((lineText, index) => ({
    text: lineText,
    corners: getRectCorners({
      x: 0,
      y: index * LINE_PITCH,
      width: lineText.length * CHARACTER_SIZE,
      height: CHARACTER_SIZE,
    }),
  }));
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  const recognizer: FakeTextRecognizer = {
    text: '原材料名 小麦粉、砂糖、全粉乳、食塩／乳化剤、香料',
    recognizeText: async () => toRecognizedLines(recognizer.text),
  };
  return recognizer;
}
