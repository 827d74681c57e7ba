import { toSearchKey } from '@/domain/text/searchKey';

export const MAX_AVOID_WORD_COUNT = 50;
export const MAX_AVOID_WORD_LENGTH = 30;

const SEPARATOR_PATTERN = /[、､,，;；・･/／。｡「」｢｣『』【】●○■※•\t\r\n]/;
// Words are matched against single ingredients, which have no brackets: たらこ(魚卵) is two words.
const BRACKETED_JAPANESE_PATTERN = /[(（]([^ -~（）]+)[)）]/g;
// A single-line field turns pasted line breaks into spaces. Only Latin text has spaces inside a name.
const SEPARATING_SPACE_PATTERN = /(?<=[^\s!-~])\s|\s(?=[^\s!-~])/;
/** Part of a name, as in ビタミン B12, 赤色 102 号 or L- カルニチン. Alone it would match widely. */
const NAME_FRAGMENT_KEY_PATTERN = /^[a-z]{0,2}\d*[号-]?$/;

function isNameFragment(text: string): boolean {
  return NAME_FRAGMENT_KEY_PATTERN.test(toSearchKey(text));
}

function splitAtSpaces(text: string): string[] {
  const words: string[] = [];
  for (const piece of text.trim().split(SEPARATING_SPACE_PATTERN)) {
    const previousWord = words.at(-1);
    if (previousWord !== undefined && (isNameFragment(piece) || isNameFragment(previousWord))) {
      words[words.length - 1] = `${previousWord} ${piece}`;
    } else {
      words.push(piece);
    }
  }
  return words;
}

function splitWords(text: string): string[] {
  return text
    .replace(BRACKETED_JAPANESE_PATTERN, '、$1、')
    .split(SEPARATOR_PATTERN)
    .flatMap(splitAtSpaces)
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
