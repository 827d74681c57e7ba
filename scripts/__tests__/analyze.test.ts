import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { formatAnalysis } from '../cli/formatAnalysis';
import { labelRowSchema } from '../cli/labelRow';
import { parseJsonLines } from '../cli/parseJsonLines';

describe('parseJsonLines', () => {
  it('skips blank lines and ignores other keys', () => {
    expect(
      parseJsonLines(
        '{"id":"a","text":"米","note":1}\r\n \r\n{"id":2,"text":""}\r\n',
        labelRowSchema,
      ),
    ).toEqual([
      { id: 'a', text: '米' },
      { id: 2, text: '' },
    ]);
  });

  it.each([
    ['invalid JSON', '{"id":', /^line 3: expected one JSON object per line/],
    ['a missing text', '{"id":"b"}', /^line 3: text: .*expected string/],
    ['a missing id', '{"text":"米"}', /^line 3: id: expected a string or a number/],
    ['an array', '[]', /^line 3: row: .*expected object/],
    [
      'text over the limit',
      JSON.stringify({ id: 'b', text: '米'.repeat(20_001) }),
      /^line 3: text: .*20000/,
    ],
  ])('names the line and the cause for %s', (_fault, line, expectedMessage) => {
    expect(() => parseJsonLines(`{"id":"a","text":"米"}\n\n${line}`, labelRowSchema)).toThrow(
      expectedMessage,
    );
  });
});

describe('formatAnalysis', () => {
  it('prints the matches with their dictionary facts', () => {
    expect(JSON.parse(formatAnalysis({ id: '1', text: '砂糖、小麦粉/乳化剤' }))).toEqual({
      id: '1',
      additives: [
        {
          id: 'emulsifier',
          name: '乳化剤',
          matchedText: '乳化剤',
          purpose: 'emulsifier',
          isCollective: true,
        },
      ],
      allergens: [{ id: 'wheat', tier: 'mandatory', matchType: 'declared', matchedText: '小麦粉' }],
      unmatchedTokens: ['砂糖'],
      warnings: [],
      readabilityWarnings: [],
      productName: null,
      suggestions: [],
    });
  });
});

describe('the analyze command', () => {
  const inputDirectory = mkdtempSync(path.join(tmpdir(), 'analyze-'));
  afterAll(() => rmSync(inputDirectory, { recursive: true }));

  function runCommand(content: string | Buffer) {
    writeFileSync(path.join(inputDirectory, 'labels.jsonl'), content);
    return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/analyze.ts', 'labels.jsonl'], {
      cwd: path.join(__dirname, '..', '..'),
      env: { ...process.env, INIT_CWD: inputDirectory },
      encoding: 'utf8',
    });
  }

  it('prints one line for each row of a file with a byte order mark', () => {
    const { stdout } = runCommand('\ufeff{"id":"a","text":"卵"}\r\n{"id":"b","text":"米"}\r\n');

    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line).id),
    ).toEqual(['a', 'b']);
  });

  it('refuses a Shift_JIS file instead of finding nothing in it', () => {
    expect(runCommand(Buffer.from('{"id":"a","text":"\x97\x91"}', 'latin1'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('labels.jsonl: cannot be read as UTF-8 text'),
    });
  });
});
