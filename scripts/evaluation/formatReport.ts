import type { EvaluationRow } from './evaluationRow';
import type { Outcome } from './outcome';
import { scoreAccuracy } from './scoreAccuracy';
import { scoreRobustness } from './scoreRobustness';

const MEASURE_COLUMN_WIDTH = 48;

function formatRate(measure: string, outcomes: Outcome[]): string {
  const trials = outcomes.filter((outcome) => outcome.measure === measure);
  const correctCount = trials.filter(({ isCorrect }) => isCorrect).length;
  // Rounding down keeps a rate with an error in it from printing as 100.0%.
  const percentage = (Math.floor((correctCount * 1000) / trials.length) / 10).toFixed(1);
  return `  ${measure.padEnd(MEASURE_COLUMN_WIDTH)}${percentage.padStart(5)}%  ${correctCount}/${trials.length}`;
}

function formatSection(
  title: string,
  rows: EvaluationRow[],
  scoreRow: (row: EvaluationRow) => Outcome[],
): string[] {
  const outcomes = rows.flatMap((row) =>
    scoreRow(row).map((outcome) => ({ ...outcome, rowId: row.id })),
  );
  const measures = [...new Set(outcomes.map(({ measure }) => measure))].sort();
  const errors = outcomes.filter(({ isCorrect }) => !isCorrect);
  return [
    `${title}, rowCount=${rows.length}`,
    ...measures.map((measure) => formatRate(measure, outcomes)),
    ...errors.map(
      ({ rowId, measure, subject }) =>
        `  error: id=${rowId}: ${measure}: ${subject.replace(/\s+/g, ' ')}`,
    ),
  ];
}

export function formatReport(rows: EvaluationRow[]): string[] {
  const labelledRows = rows.filter(({ expected }) => expected !== undefined);
  return [
    ...formatSection('Accuracy', labelledRows, ({ text, expected, corrections }) =>
      expected ? scoreAccuracy(text, expected, corrections) : [],
    ),
    '',
    ...formatSection('Robustness', rows, ({ text }) => scoreRobustness(text)),
  ];
}
