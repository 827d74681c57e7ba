import { getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { AdditiveMatch } from '@/domain/label/labelAnalysis';
import type { Language } from '@/domain/language';
import { toSearchKey } from '@/domain/text/searchKey';

const COMPARED_CHARACTER_COUNT = 2;

interface AdditiveLabel {
  name: string;
  /** The words on the pack, when the reader could not find them from `name`. */
  printedText?: string;
}

export function getAdditiveLabel(
  { entryId, matchedText }: AdditiveMatch,
  language: Language,
): AdditiveLabel {
  const name = getDisplayName(getEntry(entryId), language);
  if (language !== 'ja') {
    return { name, printedText: matchedText };
  }
  if (matchedText.includes(name)) {
    // Keeps a qualifier: 調味料（アミノ酸等）.
    return { name: matchedText };
  }
  // An abbreviation starts with characters of its name (赤102, ソルビン酸K); a synonym does not (重曹).
  const nameKey = toSearchKey(name);
  const leadingCharacters = [...toSearchKey(matchedText)].slice(0, COMPARED_CHARACTER_COUNT);
  const isAbbreviation = leadingCharacters.every((character) => nameKey.includes(character));
  return isAbbreviation ? { name } : { name, printedText: matchedText };
}
