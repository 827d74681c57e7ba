const HIRAGANA_TO_KATAKANA_OFFSET = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

/** Converts one character in the range ァ–ヶ. */
export function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - HIRAGANA_TO_KATAKANA_OFFSET);
}

/** Converts one character in the range ぁ–ゖ. */
export function toKatakana(hiragana: string): string {
  return String.fromCharCode(hiragana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET);
}
