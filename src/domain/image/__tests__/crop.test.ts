import { dragCrop, rotateCropClockwise, roundCrop } from '../crop';
import { applyCropAction, getCropPercentages } from '../cropActions';

const IMAGE_SIZE = { width: 1000, height: 2000 };

function buildRect(x: number, y: number, width: number, height: number) {
  return { x, y, width, height };
}

const CROP = buildRect(200, 600, 400, 300);

describe('roundCrop', () => {
  it.each([
    ['rounds each edge', buildRect(10.4, 10.6, 20.3, 20.3), buildRect(10, 11, 21, 20)],
    ['clamps to the top left', buildRect(-50, -50, 100, 100), buildRect(0, 0, 50, 50)],
    [
      'clamps to the bottom right',
      buildRect(900.5, 1900.5, 99.5, 500),
      buildRect(901, 1901, 99, 99),
    ],
    ['keeps one pixel', buildRect(5000, 5000, 0, 0), buildRect(999, 1999, 1, 1)],
  ])('%s', (_title, crop, expected) => {
    expect(roundCrop(crop, IMAGE_SIZE)).toEqual(expected);
  });
});

it('keeps the crop on the same pixels through a clockwise turn', () => {
  expect(rotateCropClockwise(CROP, IMAGE_SIZE)).toEqual(buildRect(1100, 200, 300, 400));
});

describe('dragCrop', () => {
  it.each([
    ['moves the box', 'both', 'both', 50, -100, buildRect(250, 500, 400, 300)],
    [
      'stops a move at the edges, keeping the size',
      'both',
      'both',
      9000,
      -9000,
      buildRect(600, 0, 400, 300),
    ],
    ['resizes from the top left', 'start', 'start', -50, 100, buildRect(150, 700, 450, 200)],
    ['resizes from the bottom right', 'end', 'end', 50, 100, buildRect(200, 600, 450, 400)],
    ['resizes one axis from an edge', 'none', 'end', 50, 100, buildRect(200, 600, 400, 400)],
    ['stops a resize at the edges', 'end', 'start', 9000, -9000, buildRect(200, 0, 800, 900)],
    ['never inverts the box', 'start', 'end', 9000, -9000, buildRect(520, 600, 80, 80)],
  ] as const)('%s', (_title, horizontal, vertical, x, y, expected) => {
    expect(dragCrop(CROP, { horizontal, vertical }, { x, y }, IMAGE_SIZE)).toEqual(expected);
  });
});

it.each([
  ['moveUp', buildRect(200, 500, 400, 300)],
  ['moveDown', buildRect(200, 700, 400, 300)],
  ['moveLeft', buildRect(150, 600, 400, 300)],
  ['moveRight', buildRect(250, 600, 400, 300)],
  ['enlarge', buildRect(150, 500, 500, 500)],
  ['shrink', buildRect(250, 700, 300, 100)],
  ['selectAll', buildRect(0, 0, 1000, 2000)],
] as const)('applies the action %s', (action, expected) => {
  expect(applyCropAction(CROP, action, IMAGE_SIZE)).toEqual(expected);
});

it('describes the crop in percentages of the image', () => {
  expect(getCropPercentages(CROP, IMAGE_SIZE)).toEqual({
    left: 20,
    right: 60,
    top: 30,
    bottom: 45,
  });
});
