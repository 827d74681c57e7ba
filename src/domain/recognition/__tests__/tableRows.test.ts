import { analyzeLabel } from '@/domain/label/analyzeLabel';

import { orderTextLines } from '../orderTextLines';
import { layOutLines, TABLE, TABLE_TEXT } from './layouts';

const readLines = (...placements) => orderTextLines(layOutLines(placements)).split('\n');

describe('headings', () => {
  it('starts each row of a table with its heading', () => {
    expect(orderTextLines(layOutLines(TABLE))).toBe(TABLE_TEXT);
  });

  it.each([1, 1.2, 2, 2.5, 3])('starts a list of rows 1 to 4 with a heading at row %d', (row) => {
    expect(
      readLines(
        ['名称', 0, 0],
        ['米菓', 5, 0],
        ['原材料名', 0, row],
        ['うるち米、ご', 5, 1],
        ['ま、砂糖、食', 5, 2],
        ['塩／酸味料、', 5, 3],
        ['香料', 5, 4],
      ),
    ).toEqual(['名称 米菓', '原材料名 うるち米、ご', 'ま、砂糖、食', '塩／酸味料、', '香料']);
  });

  it('moves a heading that shares a box with the middle line of its list', () => {
    expect(
      readLines(
        ['名称 米菓', 0, 0],
        ['うるち米、小', 5, 1],
        ['原材料名 麦粉、砂糖、', 0, 2],
        ['食塩', 5, 3],
      ),
    ).toEqual(['名称 米菓', '原材料名 うるち米、小', '麦粉、砂糖、', '食塩']);
  });

  it('moves a heading above a first line that has no separator', () => {
    expect(
      readLines(
        ['名称 菓子', 0, 0],
        ['乳等を主要原料と', 5, 1],
        ['原材料名', 0, 2],
        ['する食品、砂糖、', 5, 2],
        ['食塩', 5, 3],
      ),
    ).toEqual(['名称 菓子', '原材料名 乳等を主要原料と', 'する食品、砂糖、', '食塩']);
  });

  it('moves a heading when the crop cuts off the lower half of its list', () => {
    expect(
      readLines(
        ['名称 米菓', 0, 0],
        ['うるち米、小', 5, 1],
        ['原材料名', 0, 2],
        ['麦粉、砂糖、', 5, 2],
      ),
    ).toEqual(['名称 米菓', '原材料名 うるち米、小', '麦粉、砂糖、']);
  });

  it.each(['原村料名', '康村科名'])(
    'keeps the misread heading %s out of a wrapped word',
    (heading) => {
      expect(
        readLines(
          ['名称', 0, 0],
          ['米菓', 5, 0],
          ['うるち米、小', 5, 1],
          [heading, 0, 2],
          ['麦粉、砂糖、', 5, 2],
          ['食塩', 5, 3],
        ),
      ).toEqual(['名称 米菓', `${heading} うるち米、小`, '麦粉、砂糖、', '食塩']);
    },
  );

  it('leaves a wrapped product name under its own heading', () => {
    expect(
      readLines(
        ['名称', 0, 0],
        ['加熱食肉製品の', 5, 0],
        ['詰め合わせ', 5, 1],
        ['原材料名', 0, 2],
        ['豚肉、食塩、砂', 5, 2],
        ['糖', 5, 3],
      ),
    ).toEqual(['名称 加熱食肉製品の', '詰め合わせ', '原材料名 豚肉、食塩、砂', '糖']);
  });

  it('leaves the end of a list above a top-aligned heading with several lines', () => {
    expect(
      readLines(
        ['原材料名', 0, 0],
        ['砂糖、食塩、小', 5, 0],
        ['麦粉、脱脂粉乳', 5, 1],
        ['製造者', 0, 2],
        ['みどり製菓', 5, 2],
        ['東京都港区', 5, 3],
      ),
    ).toEqual(['原材料名 砂糖、食塩、小', '麦粉、脱脂粉乳', '製造者 みどり製菓', '東京都港区']);
  });

  it('divides the lines between centered ingredient and additive headings', () => {
    expect(
      readLines(
        ['砂糖、食塩、小', 5, 0],
        ['原材料名', 0, 0.5],
        ['麦粉', 5, 1],
        ['酸味料、香料、', 5, 2],
        ['添加物', 0, 3],
        ['膨張剤、乳化', 5, 3],
        ['剤', 5, 4],
      ),
    ).toEqual(['原材料名 砂糖、食塩、小', '麦粉', '添加物 酸味料、香料、', '膨張剤、乳化', '剤']);
  });

  it('joins a letter-spaced heading whose last character shares a box with the value', () => {
    expect(readLines(['名', 0, 0], ['称：米菓', 4, 0])).toEqual(['名称：米菓']);
  });

  it('reads a list that wraps under its heading', () => {
    expect(readLines(['原材料名', 0, 0], ['砂糖、小', 5, 0], ['麦粉、食塩／香料', 0, 1])).toEqual([
      '原材料名 砂糖、小',
      '麦粉、食塩／香料',
    ]);
  });

  it('leaves a title above a list that wraps under its heading', () => {
    expect(
      readLines(['しおせんべい', 3, 0], ['原材料名 砂糖、小', 0, 1], ['麦粉、食塩／香料', 0, 2]),
    ).toEqual(['しおせんべい', '原材料名 砂糖、小', '麦粉、食塩／香料']);
  });

  it('reads two fields in one row from left to right', () => {
    expect(
      readLines(
        ['名称', 0, 0],
        ['米菓', 5, 0],
        ['内容量', 9, 0],
        ['12枚', 13, 0],
        ['原材料名', 0, 1],
        ['うるち米、砂糖、食塩、酢', 5, 1],
      ),
    ).toEqual(['名称 米菓', '内容量 12枚', '原材料名 うるち米、砂糖、食塩、酢']);
  });
});

describe('a printed line in several boxes', () => {
  it('joins touching boxes without a space', () => {
    expect(readLines(['砂糖、乳', 0, 0], ['化剤', 4.1, 0.1])).toEqual(['砂糖、乳化剤']);
  });

  it('puts a space where a separator may be lost', () => {
    expect(readLines(['大豆', 0, 0], ['乳', 3, 0])).toEqual(['大豆 乳']);
  });

  it('joins across a wide gap that the next line spans', () => {
    expect(readLines(['砂糖、', 0, 0], ['酢、小', 7, 0], ['麦粉、食塩／酸味料', 0, 1])).toEqual([
      '砂糖、 酢、小',
      '麦粉、食塩／酸味料',
    ]);
  });

  it('does not take two lines that break at one position for columns', () => {
    expect(
      readLines(['砂糖、', 0, 0], ['食塩、小', 3.2, 0], ['麦粉、', 0, 1], ['でん粉', 3.2, 1]),
    ).toEqual(['砂糖、食塩、小', '麦粉、でん粉']);
  });
});

it('gives the analysis the name, additives and allergens of a table', () => {
  expect(analyzeLabel(orderTextLines(layOutLines(TABLE)))).toMatchObject({
    productName: '焼菓子',
    additives: [{ matchedText: '乳化剤' }, { matchedText: '香料' }],
    allergens: [{ allergenId: 'wheat', matchType: 'declared' }],
  });
});
