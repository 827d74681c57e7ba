import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

import { InputError, parseJsonLines } from './parseJsonLines';

const INPUT_ERROR_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

function readUtf8File(filePath: string): string {
  // npm runs a script in the package's root and keeps the user's directory in INIT_CWD.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(absolutePath));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new InputError(`cannot be read as UTF-8 text: ${reason}`);
  }
}

/** Runs a command whose one argument is a JSON Lines file. No row runs unless all are valid. */
export function runJsonLinesCommand<Row>(
  commandName: string,
  rowSchema: z.ZodType<Row>,
  processRows: (rows: Row[]) => void,
): void {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || filePath.startsWith('-') || extraArguments.length > 0) {
    console.error(`Usage: npm run --silent ${commandName} FILE.jsonl`);
    process.exitCode = USAGE_EXIT_CODE;
    return;
  }
  try {
    processRows(parseJsonLines(readUtf8File(filePath), rowSchema));
  } catch (error) {
    if (!(error instanceof InputError)) {
      throw error;
    }
    console.error(`${filePath}: ${error.message}`);
    process.exitCode = INPUT_ERROR_EXIT_CODE;
  }
}
