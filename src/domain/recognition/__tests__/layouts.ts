import type { Point } from '@/domain/image/geometry';

import { getRectCorners, type RecognizedLine } from '../recognizedLine';

const CHARACTER_SIZE = 30;
const LINE_PITCH = 40;

/** A text, its column in characters and its row in lines. */
export type Placement = [text: string, column: number, row: number];

/** Returns the lines in reverse, so that no test passes on the order of its input. */
export function layOutLines(placements: Placement[]): RecognizedLine[] {
  return placements
    .map(([text, column, row]) => ({
      text,
      corners: getRectCorners({
        x: column * CHARACTER_SIZE,
        y: row * LINE_PITCH,
        width: text.length * CHARACTER_SIZE,
        height: CHARACTER_SIZE,
      }),
    }))
    .reverse();
}

export function transformLines(
  lines: RecognizedLine[],
  transformPoint: (point: Point) => Point,
): RecognizedLine[] {
  return lines.map(({ text, corners: [first, second, third, fourth] }) => ({
    text,
    corners: [
      transformPoint(first),
      transformPoint(second),
      transformPoint(third),
      transformPoint(fourth),
    ],
  }));
}

export function rotateLines(lines: RecognizedLine[], degrees: number): RecognizedLine[] {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return transformLines(lines, ({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
}

/** Letter-spaced, vertically centered headings. 小麦 and 乳化剤 wrap. */
export const TABLE: Placement[] = [
  ['名', 0, 0],
  ['称', 3, 0],
  ['焼菓子', 5, 0],
  ['砂糖（国内製造）、でん粉、小', 5, 1],
  ['原材料名', 0, 2],
  ['麦粉、植物油脂、食塩、酢／乳', 5, 2],
  ['化剤、香料', 5, 3],
  ['内', 0, 4],
  ['容', 1.5, 4],
  ['量', 3, 4],
  ['12枚', 5, 4],
  ['直射日光、高温や多湿をさけ、', 5, 5],
  ['保存方法', 0, 5.5],
  ['常温で保存', 5, 6],
];

export const TABLE_TEXT = `名称 焼菓子
原材料名 砂糖（国内製造）、でん粉、小
麦粉、植物油脂、食塩、酢／乳
化剤、香料
内容量 12枚
保存方法 直射日光、高温や多湿をさけ、
常温で保存`;

/** Returns a nutrition table that is 12 characters wide. */
export function createNutritionTable(column: number, row = 0): Placement[] {
  return [
    ['栄養成分表示', column, row],
    ['エネルギー', column, row + 1],
    ['52kcal', column + 6, row + 1],
    ['脂質', column, row + 2],
    ['2.1g', column + 8, row + 2],
    ['ビタミンC', column, row + 3],
    ['10mg', column + 8, row + 3],
  ];
}

export const NUTRITION_TEXT = '栄養成分表示\nエネルギー 52kcal\n脂質 2.1g\nビタミンC 10mg';
