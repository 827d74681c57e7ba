import type { Item } from '../items/parseItems';
import { isUse } from '../lexicon/lexicon';

/** Where an item stands relative to the slash, or the 添加物 heading, of its list. */
export type Position = 'beforeSlash' | 'afterSlash' | 'unmarked';

export function isFood(item: Item | undefined): boolean {
  return item?.declaration === null && item.word?.isIngredient === true && item.word.entry === null;
}

function splitIntoParts(siblings: Item[]): Item[][] {
  const parts: Item[][] = [];
  for (const item of siblings) {
    const part = parts.at(-1);
    if (part === undefined || item.separator === 'part' || item.separator === 'blankLine') {
      parts.push([item]);
    } else {
      part.push(item);
    }
  }
  return parts;
}

/** Returns the position of each of `siblings`, which are the items of one bracket or the roots. */
export function findPositions(siblings: Item[], inheritedPosition: Position): Position[] {
  const positions: Position[] = [];
  for (const part of splitIntoParts(siblings)) {
    let position = inheritedPosition;
    if (part.some(({ separator }) => separator === 'slash')) {
      position = 'beforeSlash';
    } else if (part[0]?.separator === 'blankLine' && !part.some(isFood)) {
      // Another photo that has no food in it continues the additives of the last.
      position = positions.at(-1) ?? inheritedPosition;
    }
    for (const item of part) {
      if (item.separator === 'slash') {
        position = 'afterSlash';
      } else if (position === 'afterSlash' && isFood(item)) {
        // The next part of the product has begun without a heading.
        position = 'unmarked';
      } else if (
        position === 'beforeSlash' &&
        item.word?.ambiguity === 'none' &&
        isUse(item.word.entry)
      ) {
        // The slash of this list is lost, and the one that follows belongs to other text.
        position = 'unmarked';
      }
      positions.push(position);
    }
  }
  return positions;
}
