import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';

import { roundCrop } from '@/domain/image/crop';
import type { Size } from '@/domain/image/geometry';

import { type ImageEditor, type ImageTransform, JPEG_QUALITY } from './imageEditor';

function scheduleTransform(
  context: ImageManipulatorContext,
  imageSize: Size,
  { crop, rotationDegrees, maxEdgeLength = Infinity }: ImageTransform,
): void {
  // The native crop's own bounds check omits the right and bottom edges.
  const cropRect = crop && roundCrop(crop, imageSize);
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
