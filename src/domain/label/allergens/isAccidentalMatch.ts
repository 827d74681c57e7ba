import { hasGapBefore, type NormalizedText, type Span } from '../text/normalizedText';

const SHORT_KANA_KEY_PATTERN = /^[ァ-ー]{2,3}$/;
const KANA_PATTERN = /[ぁ-ー]/;
// り and へ are left out because OCR cannot tell them from リ and ヘ.
const HIRAGANA_PATTERN = /[ぁ-ぷほ-らる-ん]/;
const KATAKANA_PATTERN = /[ァ-プホ-ラル-ン]/;
const SMALL_KANA_PATTERN = /[ぁぃぅぇぉゃゅょァィゥェォャュョ]/;
/** Words whose last kanji is folded to a kana: 加工ビーフ would contain エビ. */
const LOOK_ALIKE_WORD_PATTERN = /^(?:[加人]工|[強中薄]力)$/;

/** Tests whether a short kana term appears only because folding hid a boundary between words. */
export function isAccidentalMatch(text: NormalizedText, { start, end }: Span): boolean {
  if (!SHORT_KANA_KEY_PATTERN.test(text.key.slice(start, end))) {
    return false;
  }
  const printed = text.plain.slice(start, end);
  const previous = hasGapBefore(text, start) ? '' : text.plain.charAt(start - 1);
  const next = text.plain.charAt(end);
  const hasKanaNeighbor = KANA_PATTERN.test(previous + next);
  return (
    // やさいカレー: the script changes inside いカ.
    (hasKanaNeighbor && HIRAGANA_PATTERN.test(printed) && KATAKANA_PATTERN.test(printed)) ||
    // スパゲッティカルボナーラ: a small kana belongs to the syllable before it.
    (KANA_PATTERN.test(text.plain.charAt(start - 1)) &&
      SMALL_KANA_PATTERN.test(printed.charAt(0))) ||
    LOOK_ALIKE_WORD_PATTERN.test(text.plain.charAt(start - 1) + printed.charAt(0))
  );
}
