/**
 * Usage: npm run --silent analyze -- FILE.jsonl
 *
 * Reads {"id", "text"} lines and prints the app's analysis of each as one line of JSON.
 */
import { formatAnalysis } from './cli/formatAnalysis';
import { labelRowSchema } from './cli/labelRow';
import { runJsonLinesCommand } from './cli/runJsonLinesCommand';

runJsonLinesCommand('analyze --', labelRowSchema, (rows) =>
  rows.forEach((row) => console.log(formatAnalysis(row))),
);
