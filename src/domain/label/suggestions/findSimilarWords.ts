import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { getLexicon, type Word } from '../lexicon/lexicon';

/** An index by bigram that is filled on demand, since building all of it delays the first result. */
interface WordIndex {
  /** Every key, with `KEY_BOUNDARY` on both sides. */
  joinedKeys: string;
  words: Word[];
  /** For each offset in `joinedKeys`, the index in `words` of the key that it is in or before. */
  wordIndexByOffset: Uint16Array;
  wordsByBigram: Map<string, Word[]>;
}

const KEY_BOUNDARY = '\n';
const MAX_LENGTH_DIFFERENCE = 3;
const MIN_SHARED_BIGRAM_RATIO = 1 / 3;

function buildWordIndex(isIncluded: (word: Word) => boolean): WordIndex {
  const words = [...getLexicon().wordsByKey.values()].filter(isIncluded);
  const joinedKeys = ['', ...words.map(({ key }) => key), ''].join(KEY_BOUNDARY);
  const wordIndexByOffset = new Uint16Array(joinedKeys.length);
  let start = 0;
  words.forEach(({ key }, wordIndex) => {
    const end = start + KEY_BOUNDARY.length + key.length;
    wordIndexByOffset.fill(wordIndex, start, end);
    start = end;
  });
  return { joinedKeys, words, wordIndexByOffset, wordsByBigram: new Map() };
}

export const getAdditiveIndex = createLazyGetter(() =>
  buildWordIndex(({ entry }) => entry !== null),
);
export const getAllergenIndex = createLazyGetter(() =>
  buildWordIndex(({ allergenTerms }) => allergenTerms.some(isDefiniteTerm)),
);

function getWordsWithBigram(index: WordIndex, bigram: string): Word[] {
  let words = index.wordsByBigram.get(bigram);
  if (words === undefined) {
    words = [];
    let offset = index.joinedKeys.indexOf(bigram);
    while (offset !== -1) {
      const word = index.words[index.wordIndexByOffset[offset] ?? 0];
      if (word) {
        words.push(word);
      }
      offset = index.joinedKeys.indexOf(bigram, offset + 1);
    }
    index.wordsByBigram.set(bigram, words);
  }
  return words;
}

/** Returns the few words that share enough bigrams with `key` to be worth an edit distance. */
export function findSimilarWords(index: WordIndex, key: string): Word[] {
  const boundedKey = KEY_BOUNDARY + key + KEY_BOUNDARY;
  const bigramCount = boundedKey.length - 1;
  const minSharedCount = Math.ceil(bigramCount * MIN_SHARED_BIGRAM_RATIO);
  const minLength = key.length - MAX_LENGTH_DIFFERENCE;
  const maxLength = key.length + MAX_LENGTH_DIFFERENCE;
  const sharedCountByWord = new Map<Word, number>();
  const similarWords: Word[] = [];

  function countSharedBigram(word: Word): void {
    if (word.key.length >= minLength && word.key.length <= maxLength) {
      const sharedCount = (sharedCountByWord.get(word) ?? 0) + 1;
      sharedCountByWord.set(word, sharedCount);
      if (sharedCount === minSharedCount) {
        similarWords.push(word);
      }
    }
  }

  for (let start = 0; start < bigramCount; start += 1) {
    getWordsWithBigram(index, boundedKey.slice(start, start + 2)).forEach(countSharedBigram);
  }
  return similarWords;
}
