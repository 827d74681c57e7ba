import { getLexicon, type Word } from './lexicon';
import { findMatches, type NormalizedText, type Span } from '../text/normalizedText';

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

const MAX_JOINED_LENGTH = 10;

/** No word ends with this 酸: りんご酸味料 has lost a separator, and does not hold リンゴ酸. */
const USE_START_PATTERN = /酸(?=味料|化防止)/g;

export function scanWords(text: NormalizedText): ScannedText {
  const { branchByFirstCode } = getLexicon();
  const { key } = text;
  const words: WordMatch[] = [];
  const wordByStart = new Array<WordMatch | undefined>(key.length + 1);
  const wordByEnd = new Array<WordMatch | undefined>(key.length + 1);
  const invalidEnds = new Set(findMatches(key, USE_START_PATTERN).map(({ index }) => index + 1));
  let start = 0;

  function addIfPresent(word: Word): void {
    if (key.startsWith(word.key, start) && !invalidEnds.has(start + word.key.length)) {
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

/** Tests whether an ingredient's name would run across the join if `omitted` were removed. */
export function joinsWord({ key }: NormalizedText, omitted: Span): boolean {
  const left = key.slice(Math.max(0, omitted.start - MAX_JOINED_LENGTH), omitted.start);
  const joined = left + key.slice(omitted.end, omitted.end + MAX_JOINED_LENGTH);
  const { branchByFirstCode } = getLexicon();
  for (let start = 0; start < left.length; start += 1) {
    const words = branchByFirstCode
      .get(joined.charCodeAt(start))
      ?.wordsBySecondCode.get(joined.charCodeAt(start + 1));
    if (
      words?.some(
        (word) =>
          word.isIngredient &&
          start + word.key.length > left.length &&
          joined.startsWith(word.key, start),
      )
    ) {
      return true;
    }
  }
  return false;
}
