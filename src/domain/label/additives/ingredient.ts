import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';

import type { Position } from './findPositions';
import type { Item } from '../items/parseItems';
import type { Word } from '../lexicon/lexicon';
import type { Span } from '../text/normalizedText';

/** One name in the list: an item, or a piece of an item that lost its separators. */
export interface Ingredient extends Span {
  key: string;
  item: Item;
  position: Position;
  /** The additive name that the text spells, which can also be the name of a food. */
  additiveWord: Word | undefined;
  /** The additive that the name denotes here, or null for a food or an unknown name. */
  entry: DictionaryEntry | null;
  /** The name whose bracket holds this one: 保存料 for ソルビン酸K. */
  parent: Ingredient | null;
  /** True after a slash or near an additive, where an unknown name is probably a misread additive. */
  isAdditiveExpected: boolean;
}
