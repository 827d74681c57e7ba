import type { Delimiter } from './findDelimiters';
import { isClosingBracket, isOpeningBracket } from '../text/characterFolding';

export interface BracketPairs {
  /** Maps the index of an opening bracket to the index of its closing bracket. */
  endByStart: Map<number, number>;
  unclosedIndexes: number[];
  unopenedIndexes: Set<number>;
}

/** OCR mixes up bracket shapes, so any closing bracket closes any opening one. */
export function pairBrackets(delimiters: Delimiter[]): BracketPairs {
  const endByStart = new Map<number, number>();
  const unclosedIndexes: number[] = [];
  const unopenedIndexes = new Set<number>();
  delimiters.forEach(({ index, mark }) => {
    if (isOpeningBracket(mark)) {
      unclosedIndexes.push(index);
    } else if (isClosingBracket(mark)) {
      const start = unclosedIndexes.pop();
      if (start === undefined) {
        unopenedIndexes.add(index);
      } else {
        endByStart.set(start, index);
      }
    }
  });
  return { endByStart, unclosedIndexes, unopenedIndexes };
}
