import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import { toKatakana } from '@/domain/text/kana';

import characterFolding from '../data/characterFolding.json';

/** AI read prints this for a character that it cannot read. */
export const ILLEGIBLE_CHARACTER = '〓';

const FIRST_HIRAGANA_CODE = 'ぁ'.charCodeAt(0);
const LAST_HIRAGANA_CODE = 'ゖ'.charCodeAt(0);

const getFoldedCharacters = createLazyGetter(() => {
  const foldedCharacters = new Map<string, string>();
  for (const [folded, equivalents] of Object.entries(characterFolding.equivalents)) {
    for (const equivalent of equivalents) {
      foldedCharacters.set(equivalent, folded);
    }
  }
  for (let code = FIRST_HIRAGANA_CODE; code <= LAST_HIRAGANA_CODE; code += 1) {
    const hiragana = String.fromCharCode(code);
    const katakana = toKatakana(hiragana);
    foldedCharacters.set(hiragana, foldedCharacters.get(katakana) ?? katakana);
  }
  for (const letter of 'ABCDEFGHIJKLMNOPQRSTUVWXYZ') {
    foldedCharacters.set(letter, letter.toLowerCase());
  }
  return foldedCharacters;
});

/**
 * Maps an NFKC character to the one that represents it in a key: equal across case, kana script,
 * kana size, variant kanji and look-alikes such as 力 and カ.
 */
export function foldCharacter(character: string): string {
  return getFoldedCharacters().get(character) ?? character;
}

const getFoldablePattern = createLazyGetter(() => {
  const characters = [...getFoldedCharacters().keys(), characterFolding.spaces].join('');
  return new RegExp(`[ ${characters.replace(/[\\\]-]/g, '\\$&')}]`, 'g');
});

/** Returns the key of a name from the data files, which are in NFKC. */
export function toKey(name: string): string {
  return name.replace(
    getFoldablePattern(),
    (character) => getFoldedCharacters().get(character) ?? '',
  );
}

/** Combines patterns into one that matches any of them, so that each can have its own example. */
export function joinAlternatives(patterns: RegExp[], flags = ''): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), flags);
}

/**
 * Folds the Japanese characters of a readable pattern so that it matches a key. Further patterns
 * must match in sequence after the first, which supplies the flags.
 */
export function toKeyPattern(pattern: RegExp, ...nextPatterns: RegExp[]): RegExp {
  const source = [pattern, ...nextPatterns].map((part) => `(?:${part.source})`).join('');
  // A minifier writes the non-ASCII characters of a literal as escapes.
  const unescapedSource = source.replace(/\\u([\da-f]{4})/gi, (_escape, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  return new RegExp(unescapedSource.replace(/[^ -~]/g, foldCharacter), pattern.flags);
}

/** The punctuation of a key. `[` is any non-round bracket, and `。` is also any bullet. */
const PUNCTUATION = ',・/:。()[]';
export const PUNCTUATION_PATTERN = new RegExp(`[${PUNCTUATION.replace(']', '\\]')}]`, 'g');

export function isPunctuation(character: string): boolean {
  return character !== '' && PUNCTUATION.includes(character);
}

export function isOpeningBracket(character: string): boolean {
  return character === '(' || character === '[';
}

export function isClosingBracket(character: string): boolean {
  return character === ')' || character === ']';
}

export function isListSeparator(character: string): boolean {
  return character === ',' || character === '・' || character === '/';
}
