import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import placeNames from '../data/placeNames.json';
import { canStandAlone } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { joinAlternatives, toKey, toKeyPattern } from '../text/characterFolding';
import { getKey, hasGapBefore, splitSpan, type Span } from '../text/normalizedText';

const NOTE_PATTERN = toKeyPattern(
  joinAlternatives([
    // 国内製造, 北海道産, 食塩不使用
    /(?:製造|産|不使用|無添加|無着色)$/,
    // 遺伝子組換えでない
    /^(?:非?遺伝子組み?換え?(?:$|で[なは]|不分別|の?混入)|分別生産流通)/,
    /^(?:その他|他|を含?|等|など|[生原]産[国地]名?)$/,
    // A process: りんご(濃縮還元)
    /^(?:濃縮還元|殺菌|粉末|液状|粗砕|本醸造|養殖|天然|解凍|抽出物|無水)$/,
    // Text with no letter, kana or kanji.
    /^[^a-z\u00c0-\u1fffア-ヺ\u3400-\ud7ff〓]*$/,
  ]),
);
const NEGATION_PATTERN = toKeyPattern(/不使用|無添加|無着色|^非|で[なは]|混入|分別生産/);
/** The 5%未満 of 国産5%未満. */
const QUANTITY_PATTERN = toKeyPattern(/\d{1,4}(?:%|k?g|m[gl])(?:未満|以上|以下)?(?:使用)?$/);
/** The 又は of カナダ又は国産. */
const ALTERNATIVE_PATTERN = toKeyPattern(/又は|または|及び/);

const getPlaceKeys = createLazyGetter(() => new Set(placeNames.names.map(toKey)));

function isSingleNote(key: string): boolean {
  return (
    NOTE_PATTERN.test(key) ||
    getPlaceKeys().has(key) ||
    (/[都府県]$/.test(key) && getPlaceKeys().has(key.slice(0, -1)))
  );
}

/** Tests for an item that is not an ingredient: an origin, a GM note, a share or a process. */
export function isNote(key: string): boolean {
  return key.replace(QUANTITY_PATTERN, '').split(ALTERNATIVE_PATTERN).every(isSingleNote);
}

/** Tests for a note that says what a food is not: 遺伝子組換えでない. */
export function isNegatedNote(key: string): boolean {
  return NEGATION_PATTERN.test(key);
}

/** An origin can also follow its food with no bracket, and then the item is that food: 米 国産. */
export function isNoteItem(list: ScannedText, span: Span, isInBracket: boolean): boolean {
  const firstWord = list.wordByStart[span.start]?.word;
  return (
    !(firstWord && canStandAlone(firstWord)) &&
    isNote(getKey(list, span)) &&
    (isInBracket ||
      splitSpan(span, (index) => hasGapBefore(list, index)).every((piece) =>
        isNote(getKey(list, piece)),
      ))
  );
}
