import type { ScannedText, WordMatch } from '../lexicon/scanWords';
import { hasGapBefore, isClauseBoundary } from '../text/normalizedText';

const PARTICLES = 'をとはがにでのやも';
/** The lexicon has only the start of some words: チョコ of チョコレートが. */
const KATAKANA_THEN_PARTICLE_PATTERN = /^[ァ-ヶー]+[をが](?!含|ゆ|ら)/;
const LOOKAHEAD_LENGTH = 8;
const SHORT_WORD_LENGTH = 2;
const HIRAGANA_PAIR_PATTERN = /^[ぁ-ん]{2}$/;

export function isParticle(character: string): boolean {
  return character !== '' && PARTICLES.includes(character);
}

/** Tests for a ・ with whitespace before it but not after it. */
export function isBullet(text: ScannedText, index: number): boolean {
  return (
    text.key.charAt(index) === '・' && hasGapBefore(text, index) && !hasGapBefore(text, index + 1)
  );
}

/** Tests for a word that is part of a sentence: 牛乳と混ぜて. In 砂糖 はちみつ, は starts a word. */
export function isFollowedByParticle(text: ScannedText, { end }: WordMatch): boolean {
  const nextWord = text.wordByStart[end]?.word;
  return (
    (isParticle(text.plain.charAt(end)) && !nextWord?.isIngredient) ||
    KATAKANA_THEN_PARTICLE_PATTERN.test(text.plain.slice(end, end + LOOKAHEAD_LENGTH))
  );
}

function continuesHiragana(text: ScannedText, { start }: WordMatch): boolean {
  return (
    !isClauseBoundary(text, start) &&
    HIRAGANA_PAIR_PATTERN.test(text.plain.slice(start - 1, start + 1))
  );
}

/**
 * Tests whether a word shows that the text around it is an ingredient list. Two kana, such as
 * かに, occur by chance in any sentence, so they must start a run of hiragana.
 */
export function isListedIngredient(text: ScannedText, match: WordMatch): boolean {
  return (
    match.word.isIngredient &&
    !isFollowedByParticle(text, match) &&
    !(match.word.key.length <= SHORT_WORD_LENGTH && continuesHiragana(text, match)) &&
    (!match.word.allergenTerms[0]?.isWholeItem ||
      (isClauseBoundary(text, match.start) && isClauseBoundary(text, match.end)))
  );
}
