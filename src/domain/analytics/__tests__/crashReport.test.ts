import { createCrashReport } from '../crashReport';

const HERMES_FRAME =
  '    at ResultScreen (address at /private/var/containers/Bundle/Application/0B1C/main.jsbundle:1:52817)';

function createError(message) {
  return Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${HERMES_FRAME}` });
}

it("keeps only the class and each frame's name and position", () => {
  expect(createCrashReport(createError('小麦粉'))).toEqual({
    errorClass: 'TypeError',
    stackFrames: [{ functionName: 'ResultScreen', line: 1, column: 52817 }],
  });
});

it('ignores a line of the message that resembles a frame', () => {
  const { stackFrames } = createCrashReport(createError('text:\n    at Haruto (home:1:2)'));

  expect(stackFrames.map(({ functionName }) => functionName)).toEqual(['ResultScreen']);
});

it('replaces an error name that is not an identifier', () => {
  const error = Object.assign(new Error(), { name: 'はると' });

  expect(createCrashReport(error).errorClass).toBe('unknown');
});

it('reports only the type of a thrown string', () => {
  expect(createCrashReport('小麦粉')).toEqual({ errorClass: 'string', stackFrames: [] });
});
