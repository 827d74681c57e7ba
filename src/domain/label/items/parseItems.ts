import { findDeclarations, type Declaration } from './findDeclarations';
import { findDelimiters, type Delimiter } from './findDelimiters';
import { isNoteItem } from './isNote';
import { pairBrackets, type BracketPairs } from './pairBrackets';
import { splitAtGaps } from './splitAtGaps';
import { findWord, type Word } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { isOpeningBracket } from '../text/characterFolding';
import { getKey, type Span } from '../text/normalizedText';

/** The strongest mark between an item and the one before it. `part` starts another sub-list. */
export type Separator = 'comma' | 'blankLine' | 'part' | 'slash';

export interface Item extends Span {
  key: string;
  /** The word that the whole item is, if it is one. */
  word: Word | undefined;
  /** True for text that is no ingredient, such as an origin. */
  isNote: boolean;
  separator: Separator;
  /** The item whose bracket holds this one. */
  parent: Item | null;
  /** The items in all the brackets that follow this one. */
  children: Item[];
  /** The declaration that this item is a name of. */
  declaration: Declaration | null;
  /** True for めん in 【めん】小麦粉. */
  isPartHeading: boolean;
}

export interface ItemTree {
  roots: Item[];
  /** Every item at any depth, in the order of the text. */
  items: Item[];
  declarations: Declaration[];
  bracketPairs: BracketPairs;
}

interface Bracket {
  owner: Item | null;
  /** The index of the closing bracket, if there is one. */
  end: number | undefined;
  isPartHeading: boolean;
}

const INNERMOST_BRACKET_PATTERN = /\([^()]*\)/g;

/** Tests for a non-round bracket that holds one name and is followed directly by an item. */
function isPartHeading(delimiters: Delimiter[], delimiterIndex: number): boolean {
  const closing = delimiters[delimiterIndex + 1];
  return (
    delimiters[delimiterIndex]?.mark === '[' &&
    closing?.mark === ']' &&
    delimiters[delimiterIndex + 2]?.index !== closing.index + 1
  );
}

/** The colon of 着色料:カラメル acts as a bracket that is never closed. */
function endsUseName(item: Item | null, index: number): boolean {
  return item?.end === index && item.word?.entry?.kind === 'useName';
}

function isUnambiguousAdditive(word: Word | undefined): boolean {
  return word !== undefined && word.entry !== null && word.ambiguity === 'none';
}

/** In a list with no slash, additives can start on a new line that no comma leads to. */
function getGapSeparator(
  list: ScannedText,
  start: number,
  word: Word | undefined,
  needsImpliedSlash: boolean,
): Separator {
  if (list.gaps[start] === 'blankLine') {
    return 'blankLine';
  }
  const startsLine =
    needsImpliedSlash &&
    list.gaps[start] === 'lineBreak' &&
    !/[,・:([]/.test(list.key.charAt(start - 1));
  return startsLine && isUnambiguousAdditive(word) ? 'slash' : 'comma';
}

/** Parses with an explicit stack, so that the depth of brackets has no limit. */
export function parseItems(list: ScannedText): ItemTree {
  const declarations = findDeclarations(list);
  const delimiters = findDelimiters(list, declarations).concat({
    index: list.key.length,
    mark: ',',
  });
  const bracketPairs = pairBrackets(delimiters);
  const hasNestedCommas = list.key.includes(',');
  const hasRootCommas = list.key.replace(INNERMOST_BRACKET_PATTERN, '').includes(',');
  let needsImpliedSlash = hasRootCommas && !list.key.includes('/');
  const tree: ItemTree = { roots: [], items: [], declarations, bracketPairs };
  const brackets: Bracket[] = [];
  let previousItem: Item | null = null;
  let separator: Separator = 'comma';
  let declarationIndex = 0;

  function findDeclaration({ start }: Span): Declaration | null {
    while ((declarations[declarationIndex]?.end ?? Infinity) <= start) {
      // A collective declaration closes its list.
      if (declarations[declarationIndex]?.form === 'collective' && separator !== 'slash') {
        separator = 'part';
      }
      declarationIndex += 1;
    }
    const declaration = declarations[declarationIndex];
    return declaration && declaration.start <= start ? declaration : null;
  }

  function addItem(span: Span): void {
    const declaration = findDeclaration(span);
    const bracket = brackets.at(-1);
    const key = getKey(list, span);
    const word = findWord(key);
    const item: Item = {
      start: span.start,
      end: span.end,
      key,
      word,
      isNote: word === undefined && isNoteItem(list, span, bracket !== undefined),
      separator:
        separator === 'comma'
          ? getGapSeparator(list, span.start, word, needsImpliedSlash)
          : separator,
      parent: bracket?.owner ?? null,
      children: [],
      declaration,
      isPartHeading: bracket?.isPartHeading ?? false,
    };
    (item.parent?.children ?? tree.roots).push(item);
    tree.items.push(item);
    needsImpliedSlash &&= !isUnambiguousAdditive(word);
    previousItem = item;
    separator = 'comma';
  }

  function openBracket(index: number, isHeading: boolean): void {
    const enclosingOwner = brackets.at(-1)?.owner ?? null;
    const owner = isHeading ? enclosingOwner : (previousItem ?? enclosingOwner);
    brackets.push({ owner, end: bracketPairs.endByStart.get(index), isPartHeading: isHeading });
    previousItem = null;
    separator = isHeading ? 'part' : separator;
  }

  function readSeparator(mark: string): void {
    // Nothing shows where an unclosed bracket ends, so it keeps only its first item.
    while (brackets.length > 0 && brackets.at(-1)?.end === undefined) {
      brackets.pop();
    }
    previousItem = null;
    if (mark === '/') {
      separator = 'slash';
    } else if (mark === ':' && brackets.length === 0) {
      separator = 'part';
    }
  }

  let textStart = 0;
  delimiters.forEach(({ index, mark }, delimiterIndex) => {
    if (textStart < index) {
      const hasCommas = brackets.length === 0 ? hasRootCommas : hasNestedCommas;
      splitAtGaps(list, { start: textStart, end: index }, hasCommas).forEach(addItem);
    }
    textStart = index + 1;
    if (isOpeningBracket(mark) || (mark === ':' && endsUseName(previousItem, index))) {
      openBracket(index, isPartHeading(delimiters, delimiterIndex));
    } else if (brackets.at(-1)?.end === index) {
      previousItem = brackets.pop()?.owner ?? null;
    } else {
      readSeparator(mark);
    }
  });
  return tree;
}
