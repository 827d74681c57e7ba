import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import { getEditDistance } from '../lexicon/editDistance';
import { getLexicon, type Word } from '../lexicon/lexicon';

export const getNearIndex = createLazyGetter(() =>
  [...getLexicon().wordsByKey.values()].filter((word) => word.entry && word.key.length > 3),
);

export function findNearName(key: string): Word | undefined {
  return getNearIndex().find(
    (word) =>
      word.key.length === key.length &&
      word.key[0] === key[0] &&
      getEditDistance(key, word.key) < 1,
  );
}
