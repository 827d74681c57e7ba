import { isDefiniteTerm, isLegalName, type AllergenTerm } from './allergenTerms';
import { getConfusableCharacters } from './confusableCharacters';

/** One changed kana turns a shorter name into another food: さば and そば. */
const MIN_KANA_NAME_LENGTH = 3;
/** A shorter misread must be a whole item: テキン for チキン is also in カテキン. */
const MIN_KANA_SUBSTRING_LENGTH = 4;
const MIN_KANJI_SUBSTRING_LENGTH = 2;
const FIRST_KANJI = '\u3400';

export interface MisreadTerm {
  key: string;
  term: AllergenTerm;
}

/** Returns the probable misreads of `term`, each one character from `key`: セラチン, 小表, ピナッツ. */
export function generateMisreadTerms(key: string, term: AllergenTerm): MisreadTerm[] {
  const misreadTerms: MisreadTerm[] = [];
  if (!isDefiniteTerm(term)) {
    return misreadTerms;
  }
  const { allergenId, spelling } = term;
  const canVaryKana = isLegalName(term) && key.length >= MIN_KANA_NAME_LENGTH;
  for (let index = 0; index < key.length; index += 1) {
    const character = key.charAt(index);
    const isKanji = character >= FIRST_KANJI;
    if (isKanji || canVaryKana) {
      const minLength = isKanji ? MIN_KANJI_SUBSTRING_LENGTH : MIN_KANA_SUBSTRING_LENGTH;
      for (const replacement of character === 'ー' ? [''] : getConfusableCharacters(character)) {
        const misreadKey = key.slice(0, index) + replacement + key.slice(index + 1);
        const isWholeItem = misreadKey.length < minLength;
        misreadTerms.push({
          key: misreadKey,
          term: { allergenId, kind: 'misread', spelling, isWholeItem },
        });
      }
    }
  }
  return misreadTerms;
}
