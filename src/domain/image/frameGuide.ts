import { roundCrop } from './crop';
import type { Rect, Size } from './geometry';

const FRAME_ASPECT_RATIO = 3 / 2;
const FRAME_MARGIN = 20;
const MAX_FRAME_WIDTH = 520;

function centerInside({ width, height }: Size, container: Size): Rect {
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Converts a size in points to pixels of an image that is drawn aspect-filled in the preview. */
function convertToPixels({ width, height }: Size, previewSize: Size, imageSize: Size): Size {
  const pixelsPerPoint = Math.min(
    imageSize.width / previewSize.width,
    imageSize.height / previewSize.height,
  );
  return { width: width * pixelsPerPoint, height: height * pixelsPerPoint };
}

/** Centered, so that its position in the capture is the same whichever way the phone is turned. */
export function getFrameGuide(previewSize: Size): Rect {
  const width = Math.min(previewSize.width - 2 * FRAME_MARGIN, MAX_FRAME_WIDTH);
  return centerInside({ width, height: width / FRAME_ASPECT_RATIO }, previewSize);
}

/** Returns the pixels of an upright capture that the frame guide enclosed. */
export function getFrameGuideCrop(previewSize: Size, imageSize: Size): Rect {
  const frame = getFrameGuide(previewSize);
  const sizes = [convertToPixels(frame, previewSize, imageSize)];

  // The screen stays in portrait while the capture follows gravity, so a phone held sideways
  // yields a landscape image. So does a tablet's landscape sensor, and the crop covers both cases.
  if (isLandscape(imageSize) !== isLandscape(previewSize)) {
    sizes.push(convertToPixels(transposeSize(frame), transposeSize(previewSize), imageSize));
  }

  const width = Math.max(...sizes.map((size) => size.width));
  const height = Math.max(...sizes.map((size) => size.height));
  return roundCrop(centerInside({ width, height }, imageSize), imageSize);
}
