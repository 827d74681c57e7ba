/**
 * Usage: npm run --silent evaluate -- FILE.jsonl
 *
 * Prints accuracy and each error for the rows that have expected values, and robustness for all
 * rows. docs/accuracy.md defines the format and the measures.
 */
import { runJsonLinesCommand } from './cli/runJsonLinesCommand';
import { evaluationRowSchema } from './evaluation/evaluationRow';
import { formatReport } from './evaluation/formatReport';

runJsonLinesCommand('evaluate --', evaluationRowSchema, (rows) =>
  console.log(formatReport(rows).join('\n')),
);
