import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { getLexicon, type Word } from '../lexicon/lexicon';

const MAX_LENGTH_DIFFERENCE = 3;
const MIN_SHARED_BIGRAM_RATIO = 1 / 3;

/** The spaces make the first and the last character count as bigrams too. */
function getBigrams(key: string): string[] {
  const paddedKey = ` ${key} `;
  const bigrams: string[] = [];
  for (let index = 0; index <= key.length; index += 1) {
    bigrams.push(paddedKey.slice(index, index + 2));
  }
  return bigrams;
}

const getWordsByBigram = createLazyGetter(() => {
  const wordsByBigram = new Map<string, Word[]>();
  getLexicon().wordsByKey.forEach((word) => {
    if (word.entry !== null || word.allergenTerms.some(isDefiniteTerm)) {
      for (const bigram of getBigrams(word.key)) {
        const words = wordsByBigram.get(bigram);
        if (words) {
          words.push(word);
        } else {
          wordsByBigram.set(bigram, [word]);
        }
      }
    }
  });
  return wordsByBigram;
});

/** Returns the few additive names and allergen terms that are worth an edit distance to `key`. */
export function findSimilarWords(key: string): Word[] {
  const minSharedCount = Math.ceil((key.length + 1) * MIN_SHARED_BIGRAM_RATIO);
  const sharedCountByWord = new Map<Word, number>();
  const similarWords: Word[] = [];
  for (const bigram of getBigrams(key)) {
    for (const word of getWordsByBigram().get(bigram) ?? []) {
      if (Math.abs(word.key.length - key.length) <= MAX_LENGTH_DIFFERENCE) {
        const sharedCount = (sharedCountByWord.get(word) ?? 0) + 1;
        sharedCountByWord.set(word, sharedCount);
        if (sharedCount === minSharedCount) {
          similarWords.push(word);
        }
      }
    }
  }
  return similarWords;
}
