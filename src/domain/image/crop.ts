// The crop gesture calls these functions on the UI thread. A crop is a Rect in image pixels.
'worklet';

import type { Point, Rect, Size } from './geometry';

/** Which edge a drag holds on one axis: left or top, right or bottom, neither, or both to move the box. */
export type DraggedEdges = 'start' | 'end' | 'none' | 'both';

export interface CropHandle {
  horizontal: DraggedEdges;
  vertical: DraggedEdges;
}

/** Of the image's shorter edge. About one line of print. */
const MIN_CROP_FRACTION = 0.08;

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function getFullCrop({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

/** Returns whole pixels inside the image, and at least one: the native croppers fail on anything else. */
export function roundCrop(crop: Rect, imageSize: Size): Rect {
  const x = clamp(Math.round(crop.x), 0, imageSize.width - 1);
  const y = clamp(Math.round(crop.y), 0, imageSize.height - 1);
  const right = clamp(Math.round(crop.x + crop.width), x + 1, imageSize.width);
  const bottom = clamp(Math.round(crop.y + crop.height), y + 1, imageSize.height);
  return { x, y, width: right - x, height: bottom - y };
}

/** `imageSize` is the size before the quarter turn. */
export function rotateCropClockwise({ x, y, width, height }: Rect, imageSize: Size): Rect {
  return { x: imageSize.height - y - height, y: x, width: height, height: width };
}

/** Applies a drag of `offset` pixels. The crop stays inside the image and never inverts. */
export function dragCrop(crop: Rect, handle: CropHandle, offset: Point, imageSize: Size): Rect {
  const minLength = Math.min(imageSize.width, imageSize.height) * MIN_CROP_FRACTION;

  function dragAxis(
    axis: keyof Point,
    dimension: keyof Size,
    edges: DraggedEdges,
  ): [number, number] {
    const start = crop[axis];
    const length = crop[dimension];
    const draggedStart = start + offset[axis];
    switch (edges) {
      case 'start': {
        const newStart = clamp(draggedStart, 0, start + length - minLength);
        return [newStart, start + length - newStart];
      }
      case 'end':
        return [
          start,
          Math.min(Math.max(length + offset[axis], minLength), imageSize[dimension] - start),
        ];
      case 'both':
        return [clamp(draggedStart, 0, imageSize[dimension] - length), length];
      case 'none':
        return [start, length];
    }
  }

  const [x, width] = dragAxis('x', 'width', handle.horizontal);
  const [y, height] = dragAxis('y', 'height', handle.vertical);
  return { x, y, width, height };
}
