import type { z } from 'zod';

/** A fault in the user's file or arguments. The command prints its message without a stack. */
export class InputError extends Error {}

function parseJson(line: string, lineNumber: number): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new InputError(`line ${lineNumber}: expected one JSON object per line: ${reason}`);
  }
}

/** Parses and validates each line of `content`, skipping blank ones. */
export function parseJsonLines<Row>(content: string, rowSchema: z.ZodType<Row>): Row[] {
  return content.split(/\r\n|\r|\n/).flatMap((line, index) => {
    if (line.trim() === '') {
      return [];
    }
    const lineNumber = index + 1;
    const result = rowSchema.safeParse(parseJson(line.trim(), lineNumber));
    if (!result.success) {
      const reasons = result.error.issues.map(
        ({ path, message }) => `${path.join('.') || 'row'}: ${message}`,
      );
      throw new InputError(`line ${lineNumber}: ${reasons.join('; ')}`);
    }
    return [result.data];
  });
}
