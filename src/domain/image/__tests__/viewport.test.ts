import fc from 'fast-check';

import { roundCrop } from '../crop';
import { findCropHandle, focusOnCrop, projectCrop, revealCrop } from '../viewport';

const VIEW_SIZE = { width: 340, height: 280 };
const IMAGE_SIZE = { width: 1800, height: 2400 };
const CROP = { x: 300, y: 800, width: 1200, height: 800 };
const FULL_CROP = { x: 0, y: 0, ...IMAGE_SIZE };
const VIEWPORT = focusOnCrop(CROP, IMAGE_SIZE, VIEW_SIZE);

describe('focusOnCrop', () => {
  it('centers the crop and fills the view with it', () => {
    expect(projectCrop(CROP, VIEWPORT)).toEqual({ x: 20, y: 40, width: 300, height: 200 });
  });

  it('shows the whole image when the crop covers it', () => {
    expect(focusOnCrop(FULL_CROP, IMAGE_SIZE, VIEW_SIZE)).toEqual({ scale: 0.1, x: 80, y: 20 });
  });

  it('limits the zoom on a tiny crop', () => {
    expect(focusOnCrop({ ...CROP, width: 10, height: 10 }, IMAGE_SIZE, VIEW_SIZE).scale).toBe(0.5);
  });
});

describe('revealCrop', () => {
  it('holds the image still while the crop is in view', () => {
    expect(revealCrop(VIEWPORT, { ...CROP, width: 600 }, VIEW_SIZE)).toEqual({
      scale: 0.25,
      x: -55,
      y: -160,
    });
  });

  it('pans to follow a crop that leaves the view', () => {
    expect(revealCrop(VIEWPORT, { ...CROP, y: 0 }, VIEW_SIZE)).toEqual({
      scale: 0.25,
      x: -55,
      y: 20,
    });
  });

  it('zooms out for a crop that outgrows the view', () => {
    expect(revealCrop(VIEWPORT, FULL_CROP, VIEW_SIZE)).toEqual({ scale: 0.1, x: 80, y: 20 });
  });

  it('keeps every corner of any crop 20 points inside the view', () => {
    const pixels = fc.nat(2400);
    const rects = fc.record({ x: pixels, y: pixels, width: pixels, height: pixels });

    fc.assert(
      fc.property(rects, (rect) => {
        const crop = roundCrop(rect, IMAGE_SIZE);
        const { x, y, width, height } = projectCrop(crop, revealCrop(VIEWPORT, crop, VIEW_SIZE));
        const margins = [x, y, VIEW_SIZE.width - x - width, VIEW_SIZE.height - y - height];
        expect(Math.min(...margins)).toBeGreaterThan(19.99);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  ['just outside the top left corner', 80, 80, 'start', 'start'],
  ['just inside the bottom right corner', 280, 180, 'end', 'end'],
  ['on the top edge', 200, 100, 'none', 'start'],
  ['inside the box', 200, 150, 'both', 'both'],
  ['far above the left edge', 100, 10, 'both', 'both'],
])('finds the handle for a touch %s', (_position, x, y, horizontal, vertical) => {
  const box = { x: 100, y: 100, width: 200, height: 100 };

  expect(findCropHandle({ x, y }, box)).toEqual({ horizontal, vertical });
});
