import type { NormalizedText, Span } from '../text/normalizedText';
import { getLexicon, type Word } from './lexicon';

export interface WordMatch extends Span {
  word: Word;
}

/** A text with every occurrence of every lexicon word, overlapping ones included. */
export interface ScannedText extends NormalizedText {
  /** Ordered by start, then longest first. */
  words: WordMatch[];
  /** The longest word that starts at each index. */
  wordByStart: (WordMatch | undefined)[];
  /** The longest word that ends at each index. */
  wordByEnd: (WordMatch | undefined)[];
}

export function scanWords(text: NormalizedText): ScannedText {
  const { branchByFirstCode } = getLexicon();
  const { key } = text;
  const words: WordMatch[] = [];
  const wordByStart = new Array<WordMatch | undefined>(key.length + 1);
  const wordByEnd = new Array<WordMatch | undefined>(key.length + 1);
  let start = 0;

  function addIfPresent(word: Word): void {
    if (key.startsWith(word.key, start)) {
      const match = { start, end: start + word.key.length, word };
      words.push(match);
      wordByStart[start] ??= match;
      wordByEnd[match.end] ??= match;
    }
  }

  for (; start < key.length; start += 1) {
    const branch = branchByFirstCode.get(key.charCodeAt(start));
    if (branch !== undefined) {
      branch.wordsBySecondCode.get(key.charCodeAt(start + 1))?.forEach(addIfPresent);
      if (branch.singleCharacterWord !== null) {
        addIfPresent(branch.singleCharacterWord);
      }
    }
  }
  return { ...text, words, wordByStart, wordByEnd };
}

/** Returns the words of `span` from left to right, longest first and without overlap. */
export function getLongestWords({ wordByStart }: ScannedText, { start, end }: Span): WordMatch[] {
  const matches: WordMatch[] = [];
  for (let index = start; index < end; index += 1) {
    const match = wordByStart[index];
    if (match !== undefined && match.end <= end) {
      matches.push(match);
      index = match.end - 1;
    }
  }
  return matches;
}
