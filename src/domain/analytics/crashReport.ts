const MAX_FRAME_COUNT = 50;
const IDENTIFIER_PATTERN = /^[A-Za-z_$][\w$.]*$/;
/** `at functionName (location:line:column)`, as Hermes prints a frame. */
const FRAME_PATTERN = /^\s+at (\S+) .*:(\d+):(\d+)\)$/gm;

/** A position in the bundle. The file's path is left out: on iOS it holds an installation's id. */
export interface StackFrame {
  functionName: string;
  line: number;
  column: number;
}

/** Has no field for the error's message, which can quote label text or a name. */
export interface CrashReport {
  errorClass: string;
  stackFrames: StackFrame[];
}

function toIdentifier(name: string): string {
  return IDENTIFIER_PATTERN.test(name) ? name : 'unknown';
}

export function createCrashReport(thrownValue: unknown): CrashReport {
  if (!(thrownValue instanceof Error)) {
    return { errorClass: typeof thrownValue, stackFrames: [] };
  }
  // The stack begins with the message, whose own lines could resemble frames.
  const stackWithoutMessage = (thrownValue.stack ?? '').replace(thrownValue.message, '');
  const frameMatches = [...stackWithoutMessage.matchAll(FRAME_PATTERN)].slice(0, MAX_FRAME_COUNT);
  return {
    errorClass: toIdentifier(thrownValue.name),
    stackFrames: frameMatches.map(([, functionName = '', line, column]) => ({
      functionName: toIdentifier(functionName),
      line: Number(line),
      column: Number(column),
    })),
  };
}
