import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { getLexicon, type Word } from '../lexicon/lexicon';

/** Keys in one string, which the engine searches faster than a map of bigrams can be built. */
interface WordIndex {
  /** Every key, with `KEY_BOUNDARY` on both sides. */
  joinedKeys: string;
  words: Word[];
  /** For each offset in `joinedKeys`, the index in `words` of the key that it is in or before. */
  wordIndexByOffset: Uint16Array;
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
  return { joinedKeys, words, wordIndexByOffset };
}

export const getAdditiveIndex = createLazyGetter(() =>
  buildWordIndex(({ entry }) => entry !== null),
);
export const getAllergenIndex = createLazyGetter(() =>
  buildWordIndex(({ allergenTerms }) => allergenTerms.some(isDefiniteTerm)),
);

/** Returns the few words that share enough bigrams with `key` to be worth an edit distance. */
export function findSimilarWords(
  { joinedKeys, words, wordIndexByOffset }: WordIndex,
  key: string,
): Word[] {
  const boundedKey = KEY_BOUNDARY + key + KEY_BOUNDARY;
  const bigramCount = boundedKey.length - 1;
  const minSharedCount = Math.ceil(bigramCount * MIN_SHARED_BIGRAM_RATIO);
  const sharedCountByWord = new Map<Word, number>();
  const similarWords: Word[] = [];

  for (let start = 0; start < bigramCount; start += 1) {
    const bigram = boundedKey.slice(start, start + 2);
    let offset = joinedKeys.indexOf(bigram);
    for (; offset !== -1; offset = joinedKeys.indexOf(bigram, offset + 1)) {
      const word = words[wordIndexByOffset[offset] ?? 0];
      if (word && Math.abs(word.key.length - key.length) <= MAX_LENGTH_DIFFERENCE) {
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
