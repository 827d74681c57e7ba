import type { ScannedText } from '../lexicon/scanWords';
import { isClosingBracket, isOpeningBracket } from '../text/characterFolding';
import type { Span } from '../text/normalizedText';
import type { Declaration } from './findDeclarations';
import { findDelimiters } from './findDelimiters';
import { splitAtGaps } from './splitAtGaps';

/** The strongest mark between an item and the one before it. `part` starts another sub-list. */
export type Separator = 'comma' | 'blankLine' | 'part' | 'slash';

export interface Item extends Span {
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
  /** The indexes of the brackets that have no counterpart. */
  unpairedBrackets: number[];
}

interface Bracket {
  owner: Item | null;
  /** The index of the closing bracket, if there is one. */
  end: number | undefined;
  isPartHeading: boolean;
}

/** OCR mixes up bracket shapes, so any closing bracket closes any opening one. */
function pairBrackets(delimiters: string[]): {
  endByStart: Map<number, number>;
  unpairedBrackets: number[];
} {
  const endByStart = new Map<number, number>();
  const openIndexes: number[] = [];
  const unopenedIndexes: number[] = [];
  delimiters.forEach((delimiter, index) => {
    if (isOpeningBracket(delimiter)) {
      openIndexes.push(index);
    } else if (isClosingBracket(delimiter)) {
      const start = openIndexes.pop();
      if (start === undefined) {
        unopenedIndexes.push(index);
      } else {
        endByStart.set(start, index);
      }
    }
  });
  return { endByStart, unpairedBrackets: [...unopenedIndexes, ...openIndexes] };
}

/** Tests for a non-round bracket that holds one name and is followed directly by an item. */
function isPartHeading(delimiters: string[], start: number): boolean {
  let end = start + 1;
  while (delimiters[end] === '') {
    end += 1;
  }
  return delimiters[start] === '[' && delimiters[end] === ']' && delimiters[end + 1] === '';
}

/** Parses with an explicit stack, so that the depth of brackets has no limit. */
export function parseItems(list: ScannedText, declarations: Declaration[]): ItemTree {
  const delimiters = findDelimiters(list, declarations);
  const { endByStart, unpairedBrackets } = pairBrackets(delimiters);
  const hasNestedCommas = list.key.includes(',');
  const hasRootCommas = list.key.replace(/\([^()]*\)/g, '').includes(',');
  const tree: ItemTree = { roots: [], items: [], unpairedBrackets };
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
    const item: Item = {
      start: span.start,
      end: span.end,
      separator:
        separator === 'comma' && list.gaps[span.start] === 'blankLine' ? 'blankLine' : separator,
      parent: bracket?.owner ?? null,
      children: [],
      declaration,
      isPartHeading: bracket?.isPartHeading ?? false,
    };
    (item.parent?.children ?? tree.roots).push(item);
    tree.items.push(item);
    previousItem = item;
    separator = 'comma';
  }

  function openBracket(index: number): void {
    const isHeading = isPartHeading(delimiters, index);
    const enclosingOwner = brackets.at(-1)?.owner ?? null;
    const owner = isHeading ? enclosingOwner : (previousItem ?? enclosingOwner);
    brackets.push({ owner, end: endByStart.get(index), isPartHeading: isHeading });
    previousItem = null;
    separator = isHeading ? 'part' : separator;
  }

  function readSeparator(delimiter: string): void {
    // Nothing shows where an unclosed bracket ends, so it keeps only its first item.
    while (brackets.length > 0 && brackets.at(-1)?.end === undefined) {
      brackets.pop();
    }
    previousItem = null;
    if (delimiter === '/') {
      separator = 'slash';
    } else if (delimiter === ':' && brackets.length === 0) {
      separator = 'part';
    }
  }

  let textStart = 0;
  for (let index = 0; index <= delimiters.length; index += 1) {
    const delimiter = delimiters[index] ?? ',';
    if (delimiter === '') {
      continue;
    }
    if (textStart < index) {
      const hasCommas = brackets.length === 0 ? hasRootCommas : hasNestedCommas;
      splitAtGaps(list, { start: textStart, end: index }, hasCommas).forEach(addItem);
    }
    textStart = index + 1;
    if (isOpeningBracket(delimiter)) {
      openBracket(index);
    } else if (brackets.at(-1)?.end === index) {
      previousItem = brackets.pop()?.owner ?? null;
    } else {
      readSeparator(delimiter);
    }
  }
  return tree;
}
