import { getFrameGuide, getFrameGuideCrop } from '../frameGuide';

const PREVIEW_SIZE = { width: 400, height: 800 };

describe('getFrameGuide', () => {
  it('centers a 3:2 frame inside the screen margins', () => {
    expect(getFrameGuide(PREVIEW_SIZE)).toEqual({ x: 20, y: 280, width: 360, height: 240 });
  });

  it('limits the width on a tablet', () => {
    expect(getFrameGuide({ width: 1000, height: 1300 }).width).toBe(520);
  });
});

describe('getFrameGuideCrop', () => {
  it.each([
    [
      'the same shape as the preview',
      { width: 1200, height: 2400 },
      { x: 60, y: 840, width: 1080, height: 720 },
    ],
    [
      'wider than the preview',
      { width: 1800, height: 2400 },
      { x: 360, y: 840, width: 1080, height: 720 },
    ],
    [
      'taller than the preview',
      { width: 800, height: 2400 },
      { x: 40, y: 960, width: 720, height: 480 },
    ],
  ])('maps the frame to an aspect-filled image that is %s', (_shape, imageSize, expected) => {
    expect(getFrameGuideCrop(PREVIEW_SIZE, imageSize)).toEqual(expected);
  });

  it('covers the turned frame when the phone was held sideways', () => {
    expect(getFrameGuideCrop(PREVIEW_SIZE, { width: 2400, height: 1800 })).toEqual({
      x: 795,
      y: 360,
      width: 810,
      height: 1080,
    });
  });
});
