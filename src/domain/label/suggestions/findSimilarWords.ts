import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { getLexicon, type Word } from '../lexicon/lexicon';

type BigramIndex = Map<number, Word[]>;

/** Keeps a hash within a small integer. A collision only adds a candidate. */
const HASH_MULTIPLIER = 16_381;

const MAX_LENGTH_DIFFERENCE = 3;
const MIN_SHARED_BIGRAM_RATIO = 1 / 3;

/** Visits each pair of code units as one integer. Both ends of `key` pair with 0. */
function forEachBigram(key: string, callback: (bigram: number) => void): void {
  let previousCode = 0;
  for (let index = 0; index <= key.length; index += 1) {
    const code = key.charCodeAt(index) || 0;
    callback(previousCode * HASH_MULTIPLIER + code);
    previousCode = code;
  }
}

function buildBigramIndex(isIncluded: (word: Word) => boolean): BigramIndex {
  const wordsByBigram: BigramIndex = new Map();
  getLexicon().wordsByKey.forEach((word) => {
    if (isIncluded(word)) {
      forEachBigram(word.key, (bigram) => {
        const words = wordsByBigram.get(bigram);
        if (words) {
          words.push(word);
        } else {
          wordsByBigram.set(bigram, [word]);
        }
      });
    }
  });
  return wordsByBigram;
}

export const getAdditiveIndex = createLazyGetter(() =>
  buildBigramIndex(({ entry }) => entry !== null),
);
export const getAllergenIndex = createLazyGetter(() =>
  buildBigramIndex(({ allergenTerms }) => allergenTerms.some(isDefiniteTerm)),
);

/** Returns the few words of an index that are worth an edit distance to `key`. */
export function findSimilarWords(wordsByBigram: BigramIndex, key: string): Word[] {
  const minSharedCount = Math.ceil((key.length + 1) * MIN_SHARED_BIGRAM_RATIO);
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

  forEachBigram(key, (bigram) => wordsByBigram.get(bigram)?.forEach(countSharedBigram));
  return similarWords;
}
