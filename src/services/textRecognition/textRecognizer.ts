import type { RecognizedLine } from '@/domain/recognition/recognizedLine';

export interface TextRecognizer {
  /** Returns the lines in no particular order. */
  recognizeText: (imageUri: string) => Promise<RecognizedLine[]>;
}
