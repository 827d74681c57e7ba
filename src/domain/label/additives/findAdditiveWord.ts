import { findWord, type Word } from '../lexicon/lexicon';
import { toKey, toKeyPattern } from '../text/characterFolding';

/** Regular ways to print a listed name differently. Each rule rewrites the result of the last. */
const REWRITE_RULES: [pattern: RegExp, replacement: string][] = [
  // A share or "and others" after the name.
  [toKeyPattern(/(?:\d{1,4}(?:%|m?g)|等|など)$/), ''],
  // A source before the name, which the allergen stage reads: 大豆由来レシチン.
  [toKeyPattern(/^.+由来の?/), ''],
  // 食用赤色102号 becomes 赤102.
  [toKeyPattern(/^(?:食用)?([赤黄青緑])色?(\d+)号?$/), '$1$2'],
  [toKeyPattern(/たんぱく質?|蛋白質?|たん白質/), 'たん白'],
  [/na$/, 'ナトリウム'],
  [/k$/, 'カリウム'],
  [/ca$/, 'カルシウム'],
  [/mg$/, 'マグネシウム'],
  // An isomer: DL-リンゴ酸.
  [toKeyPattern(/^(?:dl|l|d)ー/), ''],
];

const FLAVORING_PATTERN = /^([ァ-ー]{2,8}|天然)香料$/;
const COLOR_SUFFIX = '色素';

function findEntryWord(key: string): Word | undefined {
  const word = findWord(key);
  return word?.entry ? word : undefined;
}

/** Returns the additive that the whole of `itemKey` names. */
export function findAdditiveWord(itemKey: string): Word | undefined {
  const knownWord = findWord(itemKey);
  if (knownWord?.isIngredient) {
    return knownWord.entry ? knownWord : undefined;
  }
  let key = itemKey;
  for (const [pattern, replacement] of REWRITE_RULES) {
    if (pattern.test(key)) {
      key = key.replace(pattern, toKey(replacement));
      const word = findEntryWord(key);
      if (word) {
        return word;
      }
    }
  }
  // A natural flavoring is named by its source (レモン香料), but カロチン香料 is two additives.
  const flavorSource = FLAVORING_PATTERN.exec(key)?.[1];
  if (flavorSource !== undefined && !findEntryWord(flavorSource)) {
    return findEntryWord('香料');
  }
  // The short name of any coloring may take 色素: ターメリック色素.
  const colorWord = key.endsWith(COLOR_SUFFIX)
    ? findEntryWord(key.slice(0, -COLOR_SUFFIX.length))
    : undefined;
  return colorWord?.entry?.purpose === 'colour' ? { ...colorWord, ambiguity: 'none' } : undefined;
}
