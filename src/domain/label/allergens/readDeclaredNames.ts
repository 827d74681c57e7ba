import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import { isNote } from '../items/isNote';
import type { AllergenTerm } from '../lexicon/allergenTerms';
import { getEditDistance } from '../lexicon/editDistance';
import { getLexicon } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { isPunctuation } from '../text/characterFolding';
import { getKey, type Span } from '../text/normalizedText';
import type { AllergenHit } from './allergenHit';

interface LegalName {
  key: string;
  term: AllergenTerm;
}

export interface DeclaredNames {
  hits: AllergenHit[];
  /** The text that is no known name. */
  unknownSpans: Span[];
}

const LONG_NAME_LENGTH = 5;

/** Longest first. */
const getLegalNames = createLazyGetter((): LegalName[] => {
  const names: LegalName[] = [];
  getLexicon().wordsByKey.forEach(({ key, allergenTerms }) => {
    const term = allergenTerms.find(({ kind }) => kind === 'name');
    if (term) {
      names.push({ key, term });
    }
  });
  return names.sort((first, second) => second.key.length - first.key.length);
});

function findLegalNameAt(key: string, index: number): LegalName | undefined {
  return getLegalNames().find((name) => key.startsWith(name.key, index));
}

/**
 * Segments text that can only be names into legal names first. This recovers ごまさば and 大豆乳,
 * which read as a fish and as soy milk once the ・ is lost.
 */
export function readDeclaredNames(text: ScannedText, span: Span): DeclaredNames {
  const names: DeclaredNames = { hits: [], unknownSpans: [] };
  let start = span.start;
  while (start < span.end) {
    const longestWord = text.wordByStart[start];
    const name = longestWord && findLegalNameAt(text.key, start);
    const nameEnd = start + (name?.key.length ?? 0);
    if (
      name &&
      (nameEnd === longestWord.end || nameEnd === span.end || findLegalNameAt(text.key, nameEnd))
    ) {
      names.hits.push({ start, end: nameEnd, term: name.term, matchType: 'declared' });
      start = nameEnd;
    } else if (
      longestWord?.word.isIngredient &&
      (start === span.start || names.hits.at(-1)?.end === start) &&
      (longestWord.end >= span.end || findLegalNameAt(text.key, longestWord.end) || name)
    ) {
      start = longestWord.end;
    } else {
      const unknownSpan = names.unknownSpans.at(-1);
      if (unknownSpan?.end === start) {
        unknownSpan.end += 1;
      } else if (!isPunctuation(text.key.charAt(start))) {
        names.unknownSpans.push({ start, end: start + 1 });
      }
      start += 1;
    }
  }
  return {
    ...names,
    unknownSpans: names.unknownSpans.filter((unknown) => !isNote(getKey(text, unknown))),
  };
}

function getMaxDistance({ key }: LegalName): number {
  // Every character is one edit from 卵, so only a confusable one counts.
  if (key.length === 1) {
    return 0.5;
  }
  return key.length >= LONG_NAME_LENGTH ? 2 : 1;
}

/** Returns an uncertain hit for each legal name that is nearest to the unknown text in `span`. */
export function findNearLegalNames(text: ScannedText, span: Span): AllergenHit[] {
  const key = getKey(text, span);
  const nearNames = getLegalNames()
    .filter(
      (name) => name.key.length === 1 || [...name.key].some((character) => key.includes(character)),
    )
    .map((name) => ({ ...name, distance: getEditDistance(key, name.key, getMaxDistance(name)) }))
    .filter((name) => name.distance <= getMaxDistance(name));
  const minDistance = Math.min(...nearNames.map(({ distance }) => distance));
  return nearNames
    .filter(({ distance }) => distance === minDistance)
    .map(({ term }) => ({ ...span, term, matchType: 'uncertain' }));
}
