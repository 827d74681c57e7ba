import { generateLabelTexts } from '../benchmarks/generateLabels';
import { evaluationRowSchema } from '../evaluation/evaluationRow';
import { formatReport } from '../evaluation/formatReport';
import { toFullWidth, toHalfWidthKana, wrapAtColumn } from '../evaluation/labelVariants';

function getReportLines(row: object) {
  return formatReport([evaluationRowSchema.parse({ id: 'a', ...row })]).map((line) =>
    line.trim().replace(/ +/g, ' '),
  );
}

describe('formatReport', () => {
  it('counts a label as exact although a qualifier follows a term', () => {
    const expected = { additive_terms: ['調味料'], declared_allergens: ['egg'] };

    expect(getReportLines({ text: '卵/調味料（アミノ酸等）', expected })).toContain(
      'Exact labels 100.0% 1/1',
    );
  });

  it('prints each rate and each error', () => {
    const expected = { additive_terms: ['香料', '酸味料'], declared_allergens: ['milk'] };

    expect(getReportLines({ text: '卵/香料', expected })).toEqual(
      expect.arrayContaining([
        'Additive recall 50.0% 1/2',
        'Exact labels 0.0% 0/1',
        'error: id=a: Additive recall: 酸味料',
        'error: id=a: Allergen recall: milk',
        'error: id=a: Allergen precision: egg from 卵',
      ]),
    );
  });

  it('does not count a precautionary hit toward allergen recall', () => {
    const expected = { additive_terms: [], declared_allergens: ['egg'] };

    expect(getReportLines({ text: '卵を含む製品と共通の設備で製造', expected })).toContain(
      'Allergen recall 0.0% 0/1',
    );
  });

  it('scores a misread substance as quoted, not identified, and corrected', () => {
    const row = {
      text: '米/甘味料(ステピア)',
      expected: { additive_terms: ['ステピア'], declared_allergens: [] },
      corrections: { ステピア: 'ステビア' },
    };

    expect(getReportLines(row)).toEqual(
      expect.arrayContaining([
        'Additive recall 100.0% 1/1',
        'Additive recall, substance identified 0.0% 0/1',
        'Additive recall, suggestions accepted 100.0% 1/1',
      ]),
    );
  });

  it('cuts a closing declaration at each index', () => {
    expect(getReportLines({ text: '米、(一部に卵を含む)' })).toContain(
      'Cut declarations that warn 100.0% 8/8',
    );
  });

  it('refuses an unknown allergen id', () => {
    const expected = { additive_terms: [], declared_allergens: ['soy'] };

    expect(() => getReportLines({ text: '米', expected })).toThrow('soy is not an allergen id');
  });
});

describe('label variants', () => {
  it.each([
    [toHalfWidthKana('バター、卵'), 'ﾊﾞﾀｰ､卵'],
    [toFullWidth('V.C(1)'), 'Ｖ．Ｃ（１）'],
    [wrapAtColumn('小麦粉、卵', 2), '小麦\r\n粉、\r\n卵'],
  ])('rewrite the text as %j', (variant, expectedText) => {
    expect(variant).toBe(expectedText);
  });
});

describe('generateLabelTexts', () => {
  it('gives the same texts for the same seed', () => {
    expect(generateLabelTexts(5, 7)).toEqual(generateLabelTexts(5, 7));
  });

  it('gives distinct texts', () => {
    expect(new Set(generateLabelTexts(200, 7)).size).toBe(200);
  });
});
