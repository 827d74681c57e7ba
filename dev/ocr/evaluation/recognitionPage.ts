/** Runs in Chromium: exposes the app's `readLabelText`, with the dev recognizer, to the script. */
import {
  type ImageEditor,
  JPEG_QUALITY,
  MAX_CROP_EDGE_LENGTH,
} from '@/services/images/imageEditor';
import { readLabelText } from '@/services/textRecognition/readLabelText';
import { createBrowserImageStore } from '@dev/browser/browserImageStore';

import { loadBitmap } from '../grayImage';
import { createTesseractTextRecognizer } from '../tesseractTextRecognizer';

declare global {
  interface Window {
    readPhotoText: (uri: string) => Promise<string>;
  }
}

/** Scales and rotates as the app's editor does, which itself loads only inside an Expo bundle. */
const imageEditor: ImageEditor = {
  async transformImage(uri, { rotationDegrees = 0, maxEdgeLength = Infinity }) {
    const bitmap = await loadBitmap(uri);
    const scale = Math.min(1, maxEdgeLength / Math.max(bitmap.width, bitmap.height));
    const isQuarterTurn = rotationDegrees % 180 !== 0;
    const width = Math.round(scale * (isQuarterTurn ? bitmap.height : bitmap.width));
    const height = Math.round(scale * (isQuarterTurn ? bitmap.width : bitmap.height));
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context?.setTransform(
      new DOMMatrix()
        .translate(width / 2, height / 2)
        .rotate(rotationDegrees)
        .scale(scale),
    );
    context?.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(blob), width, height };
  },
};

const textRecognizer = createTesseractTextRecognizer();

window.readPhotoText = async (uri) =>
  readLabelText(
    { textRecognizer, imageEditor, imageStore: await createBrowserImageStore() },
    await imageEditor.transformImage(uri, { maxEdgeLength: MAX_CROP_EDGE_LENGTH }),
  );
