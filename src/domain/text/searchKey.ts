import { toHiragana } from './kana';

const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const INVISIBLE_PATTERN = /[\s\u00ad\u200b-\u200f\u2060]/g;

/** Returns a form of `text` that is equal across width, case, kana script and spacing. */
export function toSearchKey(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(INVISIBLE_PATTERN, '')
      // NFKC turns a detached ゛ into a space and a combining mark, which can compose only now.
      .normalize('NFC')
      .toLowerCase()
      .replace(KATAKANA_PATTERN, toHiragana)
  );
}
