import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import { isNameOfUse, type DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { getAllEntries } from '@/domain/dictionary/entries';

import { readAllergenTerms, type AllergenTerm } from './allergenTerms';
import { generateMisreadTerms, type MisreadTerm } from './misreadTerms';
import additiveSpellings from '../data/additiveSpellings.json';
import ambiguousAdditiveNames from '../data/ambiguousAdditiveNames.json';
import commonFoods from '../data/commonFoods.json';
import { toKey } from '../text/characterFolding';

/** Whether an additive's name also denotes a food, and which it means in a list with no slash. */
export type Ambiguity = 'none' | 'usuallyAdditive' | 'usuallyFood';

/** Everything that one key can mean. カゼインNa is both an additive and a term for milk. */
export interface Word {
  key: string;
  spelling: string;
  entry: DictionaryEntry | null;
  ambiguity: Ambiguity;
  allergenTerms: AllergenTerm[];
  /** False for a word that is only prose or only a probable misread. */
  isIngredient: boolean;
}

/** The words that start with one character. Each array is sorted longest first. */
interface Branch {
  singleCharacterWord: Word | null;
  wordsBySecondCode: Map<number, Word[]>;
}

export interface Lexicon {
  wordsByKey: Map<string, Word>;
  /** A trie of two levels, by UTF-16 code unit. */
  branchByFirstCode: Map<number, Branch>;
}

function addWord(wordsByKey: Map<string, Word>, key: string, spelling: string): Word {
  let word = wordsByKey.get(key);
  if (word === undefined) {
    word = {
      key,
      spelling,
      entry: null,
      ambiguity: 'none',
      allergenTerms: [],
      isIngredient: false,
    };
    wordsByKey.set(key, word);
  }
  return word;
}

function addIngredient(wordsByKey: Map<string, Word>, spelling: string): Word {
  const word = addWord(wordsByKey, toKey(spelling), spelling);
  word.isIngredient = true;
  return word;
}

function addAdditiveNames(wordsByKey: Map<string, Word>): void {
  function addNames(names: readonly string[], entry: DictionaryEntry): void {
    names.forEach((name) => (addIngredient(wordsByKey, name).entry ??= entry));
  }

  const spellingsByEntryId: Record<string, string[]> = additiveSpellings.spellingsByEntryId;
  getAllEntries().forEach((entry) => {
    addNames(entry.names, entry);
    addNames(entry.spellingVariants, entry);
    addNames(spellingsByEntryId[entry.id] ?? [], entry);
  });
  for (const ambiguity of ['usuallyAdditive', 'usuallyFood'] as const) {
    for (const name of ambiguousAdditiveNames[ambiguity]) {
      addIngredient(wordsByKey, name).ambiguity = ambiguity;
    }
  }
}

function addAllergenTerms(wordsByKey: Map<string, Word>): void {
  const misreadTerms: MisreadTerm[] = [];
  readAllergenTerms().forEach((term) => {
    const word = addWord(wordsByKey, toKey(term.spelling), term.spelling);
    // えび and エビ have one key. The first term has the strongest kind.
    if (!word.allergenTerms.some(({ allergenId }) => allergenId === term.allergenId)) {
      word.allergenTerms.push(term);
      word.isIngredient ||= term.kind !== 'prose';
      misreadTerms.push(...generateMisreadTerms(word.key, term));
    }
  });
  for (const { key, term } of misreadTerms) {
    if (!wordsByKey.has(key)) {
      addWord(wordsByKey, key, term.spelling).allergenTerms.push(term);
    }
  }
}

function insertByLength(wordsBySecondCode: Map<number, Word[]>, word: Word): void {
  const secondCode = word.key.charCodeAt(1);
  const words = wordsBySecondCode.get(secondCode);
  if (words === undefined) {
    wordsBySecondCode.set(secondCode, [word]);
  } else {
    const index = words.findIndex(({ key }) => key.length <= word.key.length);
    words.splice(index === -1 ? words.length : index, 0, word);
  }
}

function buildBranches(wordsByKey: Map<string, Word>): Map<number, Branch> {
  const branchByFirstCode = new Map<number, Branch>();
  wordsByKey.forEach((word, key) => {
    const branch: Branch = branchByFirstCode.get(key.charCodeAt(0)) ?? {
      singleCharacterWord: null,
      wordsBySecondCode: new Map(),
    };
    branchByFirstCode.set(key.charCodeAt(0), branch);
    if (key.length === 1) {
      branch.singleCharacterWord = word;
    } else {
      insertByLength(branch.wordsBySecondCode, word);
    }
  });
  return branchByFirstCode;
}

export const getLexicon = createLazyGetter((): Lexicon => {
  const wordsByKey = new Map<string, Word>();
  addAdditiveNames(wordsByKey);
  commonFoods.names.forEach((name) => addIngredient(wordsByKey, name));
  addAllergenTerms(wordsByKey);
  return { wordsByKey, branchByFirstCode: buildBranches(wordsByKey) };
});

export function findWord(key: string): Word | undefined {
  return getLexicon().wordsByKey.get(key);
}

/** Tests for the name of a use, which a bracket of substances can follow: 着色料, 酸味料. */
export function isUse(entry: DictionaryEntry | null | undefined): boolean {
  return entry ? isNameOfUse(entry) : false;
}

/** Apart from 卵 and 乳, a single character is more often a part of a word than an item: 牛, 金. */
export function canStandAlone({ key, isIngredient, allergenTerms }: Word): boolean {
  return isIngredient && (key.length > 1 || allergenTerms.some(({ kind }) => kind === 'name'));
}
