import { findAdditiveWord } from './findAdditiveWord';
import { findPositions, isFood, type Position } from './findPositions';
import type { Ingredient } from './ingredient';
import { isQualifier } from './qualifiers';
import { splitRunOnItem } from './splitRunOnItem';
import type { Item, ItemTree } from '../items/parseItems';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import type { Span } from '../text/normalizedText';

const COLOR_NUMBER_PATTERN = /\d+号?$/;

function createIngredient(
  list: ScannedText,
  span: Span,
  item: Item,
  position: Position,
  parent: Ingredient | null,
): Ingredient {
  // No word starts with ー, so there it is a dash used as a bullet.
  const hasBullet = list.key.startsWith('ー', span.start);
  const start =
    hasBullet && findAdditiveWord(list.key.slice(span.start + 1, span.end))
      ? span.start + 1
      : span.start;
  const key = list.key.slice(start, span.end);
  return {
    start,
    end: span.end,
    key,
    item,
    position,
    additiveWord: findAdditiveWord(key),
    entry: null,
    parent,
    isAdditiveExpected: position === 'afterSlash',
  };
}

function getInheritedPosition(parent: Ingredient | null): Position {
  if (parent === null) {
    return 'unmarked';
  }
  if (parent.entry !== null) {
    return 'afterSlash';
  }
  // The bracket after an origin names a food: 日本(茶).
  return parent.item.isNote ? 'beforeSlash' : parent.position;
}

function isCertainAdditive(ingredient: Ingredient | undefined): boolean {
  return (
    ingredient?.additiveWord !== undefined && ingredient.additiveWord.ambiguity !== 'usuallyFood'
  );
}

function countCertainAdditives(siblings: Ingredient[], index: number, offsets: number[]): number {
  return offsets.filter((offset) => isCertainAdditive(siblings[index + offset])).length;
}

/** Decides whether a name that can also be a food, such as 香辛料, is an additive here. */
function isAdditive(
  { additiveWord, item, position }: Ingredient,
  index: number,
  siblings: Ingredient[],
): boolean {
  if (additiveWord === undefined || item.isPartHeading) {
    return false;
  }
  if (additiveWord.ambiguity === 'none') {
    return true;
  }
  if (item.declaration !== null) {
    return false;
  }
  const following = item.children[0] ?? siblings[index + 1];
  if (isUse(additiveWord.entry) && following !== undefined && isQualifier(following.key)) {
    return true;
  }
  if (position !== 'unmarked') {
    return position === 'afterSlash';
  }
  const isAmongAdditives =
    isCertainAdditive(siblings[index - 1]) && countCertainAdditives(siblings, index, [-2, 1]) > 0;
  // Additives come last in a bracket too, so みりん(糖類、アルコール、食塩) has none.
  const isBeforeFood = item.parent !== null && isFood(siblings[index + 1]?.item);
  return (additiveWord.ambiguity === 'usuallyAdditive' && !isBeforeFood) || isAmongAdditives;
}

/** Tests for a substance whose opening bracket is lost or was never typed: 保存料 ソルビン酸K. */
function followsItsUse({ start, entry }: Ingredient, previous: Ingredient): boolean {
  return (
    previous.entry?.kind === 'useName' &&
    previous.end === start &&
    !isUse(entry) &&
    entry?.purpose === previous.entry.purpose &&
    entry.purpose !== 'other'
  );
}

function classifyIngredient(ingredient: Ingredient, index: number, siblings: Ingredient[]): void {
  const previous = siblings[index - 1];
  const previousKey = ingredient.item.isNote ? previous?.additiveWord?.key : undefined;
  if (previousKey !== undefined && COLOR_NUMBER_PATTERN.test(previousKey)) {
    // In 赤102、106 the second number shares the color of the first.
    ingredient.additiveWord = findAdditiveWord(
      previousKey.replace(COLOR_NUMBER_PATTERN, '') + ingredient.key,
    );
  }
  if (isAdditive(ingredient, index, siblings)) {
    ingredient.entry = ingredient.additiveWord?.entry ?? null;
    if (previous && followsItsUse(ingredient, previous)) {
      ingredient.parent = previous;
    }
  } else if (ingredient.position === 'unmarked') {
    ingredient.isAdditiveExpected =
      ingredient.parent?.isAdditiveExpected === true ||
      countCertainAdditives(siblings, index, [-2, -1, 1, 2]) > 0;
  }
}

/** A use inside the bracket of another shows that its end is lost: 甘味料(ステビア、香料、紅麹色素). */
function detachFromUse(siblings: Ingredient[]): void {
  const useIndex = siblings.findIndex(({ entry }) => isUse(entry));
  if (useIndex !== -1) {
    siblings.slice(useIndex).forEach((sibling) => (sibling.parent = null));
  }
}

function classifySiblings(
  list: ScannedText,
  items: Item[],
  parent: Ingredient | null,
): Ingredient[] {
  const positions = findPositions(items, getInheritedPosition(parent));
  const siblings: Ingredient[] = [];
  items.forEach((item, index) => {
    const position = positions[index] ?? 'unmarked';
    const ingredient = createIngredient(list, item, item, position, parent);
    const isKnown = ingredient.additiveWord !== undefined || item.word?.isIngredient;
    const pieces = isKnown ? [] : splitRunOnItem(list, item, position);
    if (pieces.length > 1) {
      pieces.forEach((piece) =>
        siblings.push(createIngredient(list, piece, item, position, parent)),
      );
    } else {
      siblings.push(ingredient);
    }
  });
  siblings.forEach(classifyIngredient);
  if (isUse(parent?.entry)) {
    detachFromUse(siblings);
  }
  return siblings;
}

function isFoodOrAdditive({ entry, item, key, isAdditiveExpected }: Ingredient): boolean {
  return (
    entry !== null ||
    !(item.isPartHeading || item.isNote || (isAdditiveExpected && isQualifier(key)))
  );
}

/** Returns the names in the list in the order of the text, each with the additive that it denotes. */
export function classifyItems(list: ScannedText, tree: ItemTree): Ingredient[] {
  const ingredients = classifySiblings(list, tree.roots, null);
  // The loop also visits the children that it appends, so it reaches any depth without recursion.
  for (const ingredient of ingredients) {
    const { item } = ingredient;
    if (item.children.length > 0 && ingredient.end === item.end) {
      classifySiblings(list, item.children, ingredient).forEach((child) => ingredients.push(child));
    }
  }
  return ingredients.filter(isFoodOrAdditive).sort((first, second) => first.start - second.start);
}
