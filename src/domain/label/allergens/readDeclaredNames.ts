import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import type { AllergenHit } from './allergenHit';
import { isNote } from '../items/isNote';
import type { AllergenTerm } from '../lexicon/allergenTerms';
import { CONFUSABLE_COST, getEditDistance } from '../lexicon/editDistance';
import { getLexicon } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { isPunctuation, toKeyPattern } from '../text/characterFolding';
import { getKey, type Span } from '../text/normalizedText';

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
/** The と of 卵と小麦を含む. */
const CONJUNCTION_PATTERN = toKeyPattern(/^(?:と|や|および)$/);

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

function findLegalName(text: ScannedText, start: number): AllergenHit | undefined {
  const name =
    text.wordByStart[start] && getLegalNames().find(({ key }) => text.key.startsWith(key, start));
  return name && { start, end: start + name.key.length, term: name.term, matchType: 'declared' };
}

function canBeName(key: string): boolean {
  return !isNote(key) && !CONJUNCTION_PATTERN.test(key);
}

function addUnknownCharacter(unknownSpans: Span[], index: number): void {
  const lastSpan = unknownSpans.at(-1);
  if (lastSpan?.end === index) {
    lastSpan.end += 1;
  } else {
    unknownSpans.push({ start: index, end: index + 1 });
  }
}

/**
 * Segments text that can only be names, preferring legal names to longer words. This recovers
 * ごまさば and 大豆乳, which read as a fish and as soy milk once the ・ is lost.
 */
export function readDeclaredNames(text: ScannedText, span: Span): DeclaredNames {
  const hits: AllergenHit[] = [];
  const unknownSpans: Span[] = [];
  const canEndName = (index: number): boolean =>
    index >= span.end || findLegalName(text, index) !== undefined;

  let index = span.start;
  while (index < span.end) {
    const name = findLegalName(text, index);
    const longestWord = text.wordByStart[index];
    const continuesUnknownText = unknownSpans.at(-1)?.end === index;
    if (name && (name.end === longestWord?.end || canEndName(name.end))) {
      hits.push(name);
      index = name.end;
    } else if (
      longestWord?.word.isIngredient &&
      (name || (!continuesUnknownText && canEndName(longestWord.end)))
    ) {
      // Term matching reads the other known words: 小麦粉, 乳化剤.
      index = longestWord.end;
    } else {
      if (!isPunctuation(text.key.charAt(index))) {
        addUnknownCharacter(unknownSpans, index);
      }
      index += 1;
    }
  }
  return { hits, unknownSpans: unknownSpans.filter((unknown) => canBeName(getKey(text, unknown))) };
}

function getMaxDistance({ key }: LegalName): number {
  // Every character is one edit from 卵, so only a confusable one counts.
  if (key.length === 1) {
    return CONFUSABLE_COST;
  }
  return key.length >= LONG_NAME_LENGTH ? 2 : 1;
}

/** Returns an uncertain hit for each legal name that is nearest to the unknown text in `span`. */
export function findNearLegalNames(text: ScannedText, { start, end }: Span): AllergenHit[] {
  const key = text.key.slice(start, end);
  const nearNames = getLegalNames().flatMap((name) => {
    const distance = getEditDistance(key, name.key, getMaxDistance(name));
    return distance <= getMaxDistance(name) ? { term: name.term, distance } : [];
  });
  const minDistance = Math.min(...nearNames.map(({ distance }) => distance));
  return nearNames
    .filter(({ distance }) => distance === minDistance)
    .map(({ term }) => ({ start, end, term, matchType: 'uncertain' }));
}
