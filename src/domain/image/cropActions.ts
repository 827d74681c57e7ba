import { type DraggedEdges, dragCrop, getFullCrop } from './crop';
import type { Rect, Size } from './geometry';

/** The adjustments that a screen reader offers in place of dragging. */
export const CROP_ACTIONS = [
  'moveUp',
  'moveDown',
  'moveLeft',
  'moveRight',
  'enlarge',
  'shrink',
  'selectAll',
] as const;

export type CropAction = (typeof CROP_ACTIONS)[number];

const STEP_FRACTION = 0.05;

export function applyCropAction(crop: Rect, action: CropAction, imageSize: Size): Rect {
  function dragBySteps(rect: Rect, edges: DraggedEdges, stepsX: number, stepsY: number): Rect {
    const offset = {
      x: stepsX * STEP_FRACTION * imageSize.width,
      y: stepsY * STEP_FRACTION * imageSize.height,
    };
    return dragCrop(rect, { horizontal: edges, vertical: edges }, offset, imageSize);
  }

  switch (action) {
    case 'moveUp':
      return dragBySteps(crop, 'both', 0, -1);
    case 'moveDown':
      return dragBySteps(crop, 'both', 0, 1);
    case 'moveLeft':
      return dragBySteps(crop, 'both', -1, 0);
    case 'moveRight':
      return dragBySteps(crop, 'both', 1, 0);
    case 'enlarge':
      return dragBySteps(dragBySteps(crop, 'start', -1, -1), 'end', 1, 1);
    case 'shrink':
      return dragBySteps(dragBySteps(crop, 'start', 1, 1), 'end', -1, -1);
    case 'selectAll':
      return getFullCrop(imageSize);
  }
}

/** The crop's edges as whole percentages of the image, for a screen reader to announce. */
export function getCropPercentages(
  { x, y, width, height }: Rect,
  imageSize: Size,
): Record<'left' | 'right' | 'top' | 'bottom', number> {
  return {
    left: Math.round((100 * x) / imageSize.width),
    right: Math.round((100 * (x + width)) / imageSize.width),
    top: Math.round((100 * y) / imageSize.height),
    bottom: Math.round((100 * (y + height)) / imageSize.height),
  };
}
