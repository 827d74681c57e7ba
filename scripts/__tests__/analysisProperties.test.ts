import * as fc from 'fast-check';

import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { generateLabelTexts } from '../benchmarks/generateLabels';
import {
  embedInPanel,
  toAsciiCommas,
  toFullWidth,
  toHalfWidthKana,
  wrapAtColumn,
} from '../evaluation/labelVariants';
import { getMatchedIds } from '../evaluation/scoreRobustness';

fc.configureGlobal({ seed: 20270109, numRuns: 150 });

const listArbitrary = fc
  .nat()
  .map((seed) => generateLabelTexts(1, seed)[0].split('\n')[1].replace('原材料名 ', ''));

const FRAGMENTS = [
  ...'()（）【】、・/:。 \n\r゛ﾞ〓_<>&\0\ud83d㈱',
  '\n\n',
  '一部に',
  'を含む',
  '由来',
  '不使用',
  '原材料名',
  '名称',
  '添加物',
  '内容量',
  'アレルゲン',
  '工場では',
  'ください',
  '小麦',
  '乳',
  '化剤',
  '着色料',
  '赤102',
  'ソルピトール',
];
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 200 }),
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 40, size: 'max' }),
);

describe('a generated list', () => {
  it.each([
    ['in half-width kana', toHalfWidthKana],
    ['in full width', toFullWidth],
    ['with ASCII commas', toAsciiCommas],
    ['inside a full panel', embedInPanel],
    ['with spaces for commas', (list: string) => list.replaceAll('、', ' ')],
  ])('gives the same ids %s', (_variantName, createVariant) => {
    fc.assert(
      fc.property(listArbitrary, (list) => {
        expect(getMatchedIds(createVariant(list))).toEqual(getMatchedIds(list));
      }),
    );
  });

  it('gives the same ids wrapped at any column with CRLF', () => {
    fc.assert(
      fc.property(listArbitrary, fc.integer({ min: 1, max: 60 }), (list, columnCount) => {
        expect(getMatchedIds(wrapAtColumn(list, columnCount))).toEqual(getMatchedIds(list));
      }),
    );
  });

  it('gives the same ids with its heading at any index', () => {
    fc.assert(
      fc.property(listArbitrary, fc.nat(), (list, offset) => {
        const index = offset % list.length;

        expect(getMatchedIds(`${list.slice(0, index)}\n原材料名 ${list.slice(index)}`)).toEqual(
          getMatchedIds(list),
        );
      }),
    );
  });

  it('loses no id when two photos overlap at any index', () => {
    const overlapLength = 25;

    fc.assert(
      fc.property(listArbitrary, fc.nat(), (list, offset) => {
        const index = offset % list.length;
        const text = `${embedInPanel(list.slice(0, index + overlapLength))}\n\n${list.slice(index)}`;

        expect(getMatchedIds(text)).toEqual(expect.arrayContaining(getMatchedIds(list)));
      }),
    );
  });
});

describe('arbitrary text', () => {
  it('gives only non-empty ranges inside the text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { additives, allergens, ingredients, suggestions, relatedFoods } = analyzeLabel(text);
        const tokens = [
          ...ingredients,
          ...suggestions,
          ...relatedFoods,
          ...allergens.flatMap(({ occurrences }) => occurrences),
        ];
        const ranges = [
          ...tokens.map(({ range }) => range),
          ...additives.flatMap((additive) => additive.ranges),
        ];

        expect(
          ranges.filter(({ start, end }) => !(start >= 0 && start < end && end <= text.length)),
        ).toEqual([]);
      }),
      { numRuns: 2000 },
    );
  });

  it('can nest 5,000 brackets', () => {
    expect(getMatchedIds(`${'具('.repeat(5000)}卵/香料${')'.repeat(5000)}`)).toEqual([
      'egg',
      'flavouring',
    ]);
  });
});
