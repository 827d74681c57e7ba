import type { AdditiveMatch, AllergenMatch, LabelToken } from '@/domain/label/labelAnalysis';
import type { TextRange } from '@/domain/text/textRange';

interface BaseHit {
  /** The parts of the label's text to highlight. */
  ranges: TextRange[];
}

export interface AllergenAvoidHit extends BaseHit {
  type: 'allergen';
  /** The allergen's id. */
  id: string;
  match: AllergenMatch;
}

export interface AdditiveAvoidHit extends BaseHit {
  type: 'additive';
  /** The id of the entry that is printed, which can differ from the one that is avoided. */
  id: string;
  match: AdditiveMatch;
  /** False when the printed name can also stand for a substance that is not avoided. */
  isCertain: boolean;
}

export interface WordAvoidHit extends BaseHit {
  type: 'word';
  /** `word:` and `key`, so that it equals no allergen's or entry's id. */
  id: string;
  /** As the user typed it. */
  word: string;
  /** The word in the form in which it is compared. */
  key: string;
  /** The ingredients that contain the word. */
  ingredients: LabelToken[];
}

/** One highlighted item of a label. `id` is unique among a label's hits. */
export type AvoidHit = AllergenAvoidHit | AdditiveAvoidHit | WordAvoidHit;
