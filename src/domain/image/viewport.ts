// The crop gesture calls these functions on the UI thread.
'worklet';

import { clamp, type CropHandle, type DraggedEdges } from './crop';
import type { Point, Rect, Size } from './geometry';

/** Where the crop editor draws the image: view point = image pixel × `scale` + (`x`, `y`). */
export type Viewport = { scale: number; x: number; y: number };

/** The least distance from the crop box to the view's edge. With `HANDLE_HIT_SLOP`, a 44-point target. */
const VIEW_MARGIN = 20;
const HANDLE_HIT_SLOP = 24;

/** Relative to the scale at which the whole image fits. */
const MAX_ZOOM = 5;

/** Returns the largest scale at which `size` fits in `viewSize` with the margin on every side. */
function getFitScale(size: Size, viewSize: Size): number {
  return Math.min(
    (viewSize.width - 2 * VIEW_MARGIN) / size.width,
    (viewSize.height - 2 * VIEW_MARGIN) / size.height,
  );
}

export function projectCrop(crop: Rect, { scale, x, y }: Viewport): Rect {
  return {
    x: crop.x * scale + x,
    y: crop.y * scale + y,
    width: crop.width * scale,
    height: crop.height * scale,
  };
}

/** Pans and zooms out no more than is needed to show all of `crop`, so one drag reaches any pixel. */
export function revealCrop(viewport: Viewport, crop: Rect, viewSize: Size): Viewport {
  const scale = Math.min(viewport.scale, getFitScale(crop, viewSize));

  function getOffset(axis: keyof Point, dimension: keyof Size): number {
    const viewCenter = viewSize[dimension] / 2;
    return clamp(
      viewCenter - ((viewCenter - viewport[axis]) * scale) / viewport.scale,
      VIEW_MARGIN - crop[axis] * scale,
      viewSize[dimension] - VIEW_MARGIN - (crop[axis] + crop[dimension]) * scale,
    );
  }

  return { scale, x: getOffset('x', 'width'), y: getOffset('y', 'height') };
}

/** Zooms in on `crop`, centering it as far as that leaves no part of the view needlessly empty. */
export function focusOnCrop(crop: Rect, imageSize: Size, viewSize: Size): Viewport {
  const scale = Math.min(getFitScale(crop, viewSize), getFitScale(imageSize, viewSize) * MAX_ZOOM);

  function getOffset(axis: keyof Point, dimension: keyof Size): number {
    const freeLength = viewSize[dimension] - imageSize[dimension] * scale;
    const centeredOffset = viewSize[dimension] / 2 - (crop[axis] + crop[dimension] / 2) * scale;
    return freeLength > 0 ? freeLength / 2 : clamp(centeredOffset, freeLength, 0);
  }

  return revealCrop(
    { scale, x: getOffset('x', 'width'), y: getOffset('y', 'height') },
    crop,
    viewSize,
  );
}

/** A touch on a corner or an edge of `box` resizes it; any other touch moves it. */
export function findCropHandle(touch: Point, box: Rect): CropHandle {
  function findEdge(axis: keyof Point, dimension: keyof Size): DraggedEdges | 'outside' {
    const position = touch[axis] - box[axis];
    const length = box[dimension];
    if (position < -HANDLE_HIT_SLOP || position > length + HANDLE_HIT_SLOP) {
      return 'outside';
    }
    if (position <= Math.min(HANDLE_HIT_SLOP, length / 2)) {
      return 'start';
    }
    return position >= length - HANDLE_HIT_SLOP ? 'end' : 'none';
  }

  const horizontal = findEdge('x', 'width');
  const vertical = findEdge('y', 'height');
  const isInterior = horizontal === 'none' && vertical === 'none';
  return horizontal === 'outside' || vertical === 'outside' || isInterior
    ? { horizontal: 'both', vertical: 'both' }
    : { horizontal, vertical };
}
