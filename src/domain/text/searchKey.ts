const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const INVISIBLE_PATTERN = /[\s\u00ad\u200b-\u200f\u2060]/g;

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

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
