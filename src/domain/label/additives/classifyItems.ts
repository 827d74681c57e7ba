import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';

import { isNote } from '../items/isNote';
import type { Item, ItemTree } from '../items/parseItems';
import { isUseName, type Word } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { getKey, type Span } from '../text/normalizedText';
import { findAdditiveWord } from './findAdditiveWord';
import { findPositions, type Position } from './findPositions';
import { isQualifier } from './isQualifier';
import { splitRunOnItem } from './splitRunOnItem';

/** One name in the list: an item, or a piece of an item that lost its separators. */
export interface Ingredient extends Span {
  item: Item;
  position: Position;
  /** The additive that the name denotes here, or null for a food or an unknown name. */
  entry: DictionaryEntry | null;
  /** The additive whose bracket holds this name: 保存料 for ソルビン酸K. */
  parentAdditive: Ingredient | null;
}

interface Candidate extends Ingredient {
  word: Word | undefined;
}

type Neighbors = Record<'secondPrevious' | 'previous' | 'next', Candidate | undefined>;

const COLOR_NUMBER_PATTERN = /^\d+号?$/;

function createCandidates(
  list: ScannedText,
  item: Item,
  position: Position,
  parentAdditive: Ingredient | null,
): Candidate[] {
  function createCandidate({ start, end }: Span, word: Word | undefined): Candidate {
    return { start, end, item, position, entry: null, parentAdditive, word };
  }
  const word = findAdditiveWord(getKey(list, item));
  if (word !== undefined || position === 'beforeSlash') {
    return [createCandidate(item, word)];
  }
  return splitRunOnItem(list, item, position).map((span) =>
    createCandidate(span, span === item ? undefined : findAdditiveWord(getKey(list, span))),
  );
}

function isCertainAdditive(candidate: Candidate | undefined): boolean {
  return candidate?.word !== undefined && candidate.word.ambiguity !== 'usuallyFood';
}

function isAmongAdditives({ secondPrevious, previous, next }: Neighbors): boolean {
  return (
    isCertainAdditive(previous) && (isCertainAdditive(secondPrevious) || isCertainAdditive(next))
  );
}

/** Decides whether a name that can also be a food, such as 香辛料, is an additive here. */
function isAdditive(list: ScannedText, candidate: Candidate, neighbors: Neighbors): boolean {
  const { word, item, position } = candidate;
  if (word === undefined || item.isPartHeading) {
    return false;
  }
  if (word.ambiguity === 'none') {
    return true;
  }
  if (item.declaration !== null) {
    return false;
  }
  const following = item.children[0] ?? neighbors.next;
  if (isUseName(word) && following && isQualifier(getKey(list, following))) {
    return true;
  }
  if (position !== 'unmarked') {
    return position === 'afterSlash';
  }
  return word.ambiguity === 'usuallyAdditive' || isAmongAdditives(neighbors);
}

function classifySiblings(
  list: ScannedText,
  siblings: Item[],
  parent: Candidate | undefined,
): Candidate[] {
  const parentAdditive = parent?.entry ? parent : null;
  const positions = findPositions(
    list,
    siblings,
    parentAdditive ? 'afterSlash' : (parent?.position ?? 'unmarked'),
  );
  const candidates = siblings.flatMap((item, index) =>
    createCandidates(list, item, positions[index] ?? 'unmarked', parentAdditive),
  );
  candidates.forEach((candidate, index) => {
    const previous = candidates[index - 1];
    if (previous?.word && COLOR_NUMBER_PATTERN.test(getKey(list, candidate))) {
      // In 赤102、106 the second number shares the color of the first.
      candidate.word = findAdditiveWord(
        previous.word.key.replace(/\d+号?$/, getKey(list, candidate)),
      );
    }
    if (
      isAdditive(list, candidate, {
        secondPrevious: candidates[index - 2],
        previous,
        next: candidates[index + 1],
      })
    ) {
      candidate.entry = candidate.word?.entry ?? null;
    }
  });
  return candidates;
}

function isIngredient(list: ScannedText, candidate: Candidate): boolean {
  const key = getKey(list, candidate);
  const qualifiesAdditive = candidate.position !== 'beforeSlash' && isQualifier(key);
  return (
    candidate.entry !== null || !(candidate.item.isPartHeading || qualifiesAdditive || isNote(key))
  );
}

/** Returns the names in the list in the order of the text, each with the additive that it denotes. */
export function classifyItems(list: ScannedText, tree: ItemTree): Ingredient[] {
  const candidates = classifySiblings(list, tree.roots, undefined);
  // The loop also visits the children that it appends, so it reaches any depth without recursion.
  for (const candidate of candidates) {
    const { item } = candidate;
    if (item.children.length > 0 && candidate.end === item.end) {
      classifySiblings(list, item.children, candidate).forEach((child) => candidates.push(child));
    }
  }
  return candidates
    .filter((candidate) => isIngredient(list, candidate))
    .sort((first, second) => first.start - second.start);
}
