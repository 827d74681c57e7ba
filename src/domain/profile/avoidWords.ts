import { toSearchKey } from '@/domain/text/searchKey';

export const MAX_AVOID_WORD_COUNT = 50;
export const MAX_AVOID_WORD_LENGTH = 30;

const SEPARATOR_PATTERN = /[、､,，;；・･/／。｡\t\r\n]/;
// A single-line field turns pasted line breaks into spaces. Only Latin text has spaces inside a name.
const SEPARATING_SPACE_PATTERN = /(?<=[^\s!-~])\s|\s(?=[^\s!-~])/;

function splitWords(text: string): string[] {
  return text
    .split(SEPARATOR_PATTERN)
    .flatMap((part) => part.split(SEPARATING_SPACE_PATTERN))
    .map((word) => word.trim());
}

/** Appends the words of `text`, as typed, except those that differ from an earlier one only in width, case or kana script. */
export function appendAvoidWords(avoidWords: string[], text: string): string[] {
  const result = [...avoidWords];
  const seenKeys = new Set(avoidWords.map(toSearchKey));
  for (const word of splitWords(text)) {
    const key = toSearchKey(word);
    if (key !== '' && !seenKeys.has(key)) {
      seenKeys.add(key);
      result.push(word);
    }
  }
  return result;
}
