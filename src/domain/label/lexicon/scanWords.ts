import type { NormalizedText, Span } from '../text/normalizedText';
import { getLexicon, PREFIX_LENGTH, type Word } from './lexicon';

export interface WordMatch extends Span {
  word: Word;
}

/** A text with every occurrence of every lexicon word, overlapping ones included. */
export interface ScannedText extends NormalizedText {
  /** Ordered by start, then longest first. */
  words: WordMatch[];
  /** The longest word that starts at each index. */
  wordByStart: Map<number, WordMatch>;
  /** The longest word that ends at each index. */
  wordByEnd: Map<number, WordMatch>;
}

export function scanWords(text: NormalizedText): ScannedText {
  const { wordsByKey, wordsByPrefix } = getLexicon();
  const { key } = text;
  const scanned: ScannedText = { ...text, words: [], wordByStart: new Map(), wordByEnd: new Map() };

  function addMatch(word: Word, start: number): void {
    const match = { start, end: start + word.key.length, word };
    scanned.words.push(match);
    if (!scanned.wordByStart.has(start)) {
      scanned.wordByStart.set(start, match);
    }
    if (!scanned.wordByEnd.has(match.end)) {
      scanned.wordByEnd.set(match.end, match);
    }
  }

  for (let index = 0; index < key.length; index += 1) {
    wordsByPrefix.get(key.slice(index, index + PREFIX_LENGTH))?.forEach((word) => {
      if (key.startsWith(word.key, index)) {
        addMatch(word, index);
      }
    });
    const singleCharacterWord = wordsByKey.get(key.charAt(index));
    if (singleCharacterWord !== undefined) {
      addMatch(singleCharacterWord, index);
    }
  }
  return scanned;
}

/** Returns the words of `span` from left to right, longest first and without overlap. */
export function getLongestWords(text: ScannedText, span: Span): WordMatch[] {
  const matches: WordMatch[] = [];
  for (let index = span.start; index < span.end; index += 1) {
    const match = text.wordByStart.get(index);
    if (match !== undefined && match.end <= span.end) {
      matches.push(match);
      index = match.end - 1;
    }
  }
  return matches;
}
