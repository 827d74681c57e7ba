import fc from 'fast-check';

import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { toRecognizedLines } from '@dev/testing/fakeTextRecognizer';

import { orderTextLines } from '../orderTextLines';
import { getRectCorners } from '../recognizedLine';
import {
  createNutritionTable,
  layOutLines,
  NUTRITION_TEXT,
  rotateLines,
  TABLE,
  TABLE_TEXT,
  transformLines,
} from './layouts';

const TWO_COLUMNS = layOutLines([...TABLE, ...createNutritionTable(20)]);
const TWO_COLUMNS_TEXT = `${TABLE_TEXT}\n${NUTRITION_TEXT}`;
const FULL_WIDTH_TEXT = 'あ'.repeat(32);

const createLine = (text, x, y, width, height) => ({
  text,
  corners: getRectCorners({ x, y, width, height }),
});

describe('columns', () => {
  it.each([0, 0.5, 2])('reads a nutrition table on the right at row %d after the table', (row) => {
    expect(orderTextLines(layOutLines([...TABLE, ...createNutritionTable(20, row)]))).toBe(
      TWO_COLUMNS_TEXT,
    );
  });

  it.each([0, 0.5, 2])('reads a nutrition table on the left at row %d before the table', (row) => {
    expect(orderTextLines(layOutLines([...TABLE, ...createNutritionTable(-13, row)]))).toBe(
      `${NUTRITION_TEXT}\n${TABLE_TEXT}`,
    );
  });

  it('keeps columns apart below a full-width line', () => {
    const lines = [...TWO_COLUMNS, ...layOutLines([[FULL_WIDTH_TEXT, 0, -1]])];
    expect(orderTextLines(lines)).toBe(`${FULL_WIDTH_TEXT}\n${TWO_COLUMNS_TEXT}`);
  });

  it('keeps columns apart above a full-width line', () => {
    const lines = layOutLines([...TABLE, ...createNutritionTable(20, 3), [FULL_WIDTH_TEXT, 0, 7]]);
    expect(orderTextLines(lines)).toBe(`${TWO_COLUMNS_TEXT}\n${FULL_WIDTH_TEXT}`);
  });

  it('keeps a note beside the list out of a wrapped word', () => {
    const lines = layOutLines([...TABLE, ['開封後は', 20, 1], ['お早めに', 20, 2]]);
    expect(orderTextLines(lines)).toBe(`${TABLE_TEXT}\n開封後は\nお早めに`);
  });

  it('does not attach a heading above its list to the next column', () => {
    const lines = layOutLines([
      ['【原材料名】', 0, 0],
      ['砂糖、食塩、小', 0, 1],
      ['麦粉', 0, 2],
      ['開封後は', 9, 0],
      ['お早めに', 9, 1],
    ]);
    expect(orderTextLines(lines)).toBe('【原材料名】\n砂糖、食塩、小\n麦粉\n開封後は\nお早めに');
  });

  it('gives the analysis no nutrient as an additive', () => {
    const { additives } = analyzeLabel(orderTextLines(TWO_COLUMNS));
    expect(additives.map(({ matchedText }) => matchedText)).toEqual(['乳化剤', '香料']);
  });
});

describe('direction', () => {
  it.each([3, -8, 25, 90, 180, 183, 270])('reads a panel turned by %d degrees', (degrees) => {
    expect(orderTextLines(rotateLines(TWO_COLUMNS, degrees))).toBe(TWO_COLUMNS_TEXT);
  });

  it.each([
    ['the left', 0.0004, 0],
    ['the right', -0.0003, 0],
    ['above', 0, 0.0004],
    ['below', 0, -0.0004],
  ])('reads a panel photographed from %s', (_, depthPerX, depthPerY) => {
    const lines = transformLines(TWO_COLUMNS, ({ x, y }) => {
      const depth = 1 + x * depthPerX + y * depthPerY;
      return { x: x / depth, y: y / depth };
    });
    expect(orderTextLines(lines)).toBe(TWO_COLUMNS_TEXT);
  });

  it('reads vertical writing from right to left', () => {
    const lines = [
      createLine('麦粉、食塩', 0, 150, 30, 150),
      createLine('砂糖、酢、小', 40, 150, 30, 180),
      createLine('原材料名', 40, 0, 30, 120),
    ];
    expect(orderTextLines(lines)).toBe('原材料名 砂糖、酢、小\n麦粉、食塩');
  });

  it('reads a last column of one character with its vertical text', () => {
    const lines = [createLine('麦', 0, 0, 30, 30), createLine('砂糖、酢、小', 40, 0, 30, 180)];
    expect(orderTextLines(lines)).toBe('砂糖、酢、小\n麦');
  });

  it('reads a vertical note after the horizontal table beside it', () => {
    const lines = [createLine('ここから開封', -40, 0, 30, 180), ...layOutLines(TABLE)];
    expect(orderTextLines(lines)).toBe(`${TABLE_TEXT}\nここから開封`);
  });

  it('starts a horizontal list with its vertical heading', () => {
    const lines = [
      createLine('原材料名', 0, 35, 30, 120),
      ...layOutLines([
        ['名称 米菓', 0, 0],
        ['うるち米、小', 3, 1],
        ['麦粉、砂糖、', 3, 2],
        ['食塩', 3, 3],
      ]),
    ];
    expect(orderTextLines(lines)).toBe('名称 米菓\n原材料名 うるち米、小\n麦粉、砂糖、\n食塩');
  });
});

describe('degenerate input', () => {
  it('returns an empty string for no lines', () => {
    expect(orderTextLines([])).toBe('');
  });

  it('omits blank lines', () => {
    expect(orderTextLines(toRecognizedLines('砂糖\n　\n食塩'))).toBe('砂糖\n食塩');
  });

  it('appends lines without a position in their given order', () => {
    const lines = [
      createLine('小', 0, 0, 0, 0),
      ...toRecognizedLines('砂糖、'),
      createLine('麦', 0, 0, 0, 0),
    ];
    expect(orderTextLines(lines)).toBe('砂糖、\n小\n麦');
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 7, numRuns: 300 };
  const textArbitrary = fc.constantFrom(
    '名',
    '称',
    '名称 米菓',
    '原材料名',
    ' 原材料名：卵、乳',
    '添加物',
    '内容量',
    '5g',
    '砂糖、食塩、小麦粉、',
    '香料',
  );
  const lineArbitrary = fc
    .tuple(
      textArbitrary,
      fc.nat(300),
      fc.nat(200),
      fc.nat(200),
      fc.nat(40),
      fc.constantFrom(0, 0, 0, 4, 90),
    )
    .map(
      ([text, x, y, width, height, degrees]) =>
        rotateLines([createLine(text, x, y, width, height)], degrees)[0],
    );
  const sortCharacters = (text) => [...text.replace(/\s/g, '')].sort();

  it('neither drops nor duplicates text, wherever the boxes are', () => {
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 40, size: 'max' }), (lines) => {
        expect(sortCharacters(orderTextLines(lines))).toEqual(
          sortCharacters(lines.map(({ text }) => text).join('')),
        );
      }),
      OPTIONS,
    );
  });

  it('emits no blank line, wherever the boxes are', () => {
    fc.assert(
      fc.property(
        fc.array(lineArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
        (lines) => {
          expect(orderTextLines(lines)).not.toMatch(/^\s*$/m);
        },
      ),
      OPTIONS,
    );
  });

  it('returns left-aligned lines unchanged', () => {
    fc.assert(
      fc.property(fc.array(textArbitrary), (texts) => {
        expect(orderTextLines(toRecognizedLines(texts.join('\n')))).toBe(texts.join('\n'));
      }),
      OPTIONS,
    );
  });

  it('reads a panel at any angle with each corner off by up to a tenth of a character', () => {
    const offsetCount = TWO_COLUMNS.length * 8;
    const offsetsArbitrary = fc.array(fc.integer({ min: -3, max: 3 }), {
      minLength: offsetCount,
      maxLength: offsetCount,
    });
    fc.assert(
      fc.property(fc.nat(359), offsetsArbitrary, (degrees, [...offsets]) => {
        const lines = transformLines(rotateLines(TWO_COLUMNS, degrees), ({ x, y }) => ({
          x: x + offsets.pop(),
          y: y + offsets.pop(),
        }));
        expect(orderTextLines(lines)).toBe(TWO_COLUMNS_TEXT);
      }),
      OPTIONS,
    );
  });
});
