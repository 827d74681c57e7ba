import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import type { Rect, Size } from '@/domain/image/geometry';

import type { ImageEditor, ImageTransform } from './imageEditor';

const JPEG_QUALITY = 0.85;

/** The native crop needs whole pixels, and its own bounds check omits the right and bottom edges. */
function toPixelRect(rect: Rect, imageSize: Size): Rect {
  const x = Math.min(Math.max(Math.round(rect.x), 0), imageSize.width - 1);
  const y = Math.min(Math.max(Math.round(rect.y), 0), imageSize.height - 1);
  const right = Math.min(Math.round(rect.x + rect.width), imageSize.width);
  const bottom = Math.min(Math.round(rect.y + rect.height), imageSize.height);
  return { x, y, width: Math.max(right - x, 1), height: Math.max(bottom - y, 1) };
}

function scheduleTransform(
  context: ImageManipulatorContext,
  imageSize: Size,
  { crop, rotationDegrees, maxEdgeLength = Infinity }: ImageTransform,
): void {
  const cropRect = crop && toPixelRect(crop, imageSize);
  const { width, height } = cropRect ?? imageSize;
  if (cropRect) {
    context.crop({ originX: cropRect.x, originY: cropRect.y, width, height });
  }
  // Scaling before the rotation gives the same image from a smaller bitmap.
  if (Math.max(width, height) > maxEdgeLength) {
    context.resize(width >= height ? { width: maxEdgeLength } : { height: maxEdgeLength });
  }
  if (rotationDegrees !== undefined) {
    context.rotate(rotationDegrees);
  }
}

/** The manipulator applies the EXIF orientation and encodes pixels only, which drops all metadata. */
export const manipulatorImageEditor: ImageEditor = {
  async transformImage(sourceUri, transform) {
    const context = ImageManipulator.manipulate(sourceUri);
    let uprightImage: ImageRef | undefined;
    let transformedImage: ImageRef | undefined;
    try {
      uprightImage = await context.renderAsync();
      scheduleTransform(context, uprightImage, transform);
      transformedImage = await context.renderAsync();
      const { uri, width, height } = await transformedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      // A 48-megapixel bitmap holds 190 MB of native memory until it is released.
      uprightImage?.release();
      transformedImage?.release();
      context.release();
    }
  },
};
