export interface OcrModel {
  /** The same in @tesseract.js-data/jpn and in dev/public/ocr. */
  directoryName: string;
  minConfidence: number;
  minShortLineConfidence: number;
}

/** The two are about equally accurate but misread different characters. The first is overconfident. */
export const OCR_MODELS: OcrModel[] = [
  { directoryName: '4.0.0', minConfidence: 75, minShortLineConfidence: 90 },
  { directoryName: '4.0.0_best_int', minConfidence: 35, minShortLineConfidence: 75 },
];
