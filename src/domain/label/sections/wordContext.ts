import type { ScannedText, WordMatch } from '../lexicon/scanWords';
import { isClauseBoundary } from '../text/normalizedText';

const PARTICLES = 'をとはがにでのやも';
const SHORT_KANA_PATTERN = /^[ァ-ー]{1,2}$/;

/** Tests for a word that is part of a sentence: 牛乳と混ぜて. In 砂糖 はちみつ, は starts a word. */
export function isFollowedByParticle(text: ScannedText, { end }: WordMatch): boolean {
  const nextWord = text.wordByStart.get(end)?.word;
  return (
    end < text.plain.length && PARTICLES.includes(text.plain.charAt(end)) && !nextWord?.isIngredient
  );
}

export function isWholeClause(text: ScannedText, { start, end }: WordMatch): boolean {
  return isClauseBoundary(text, start) && isClauseBoundary(text, end);
}

/**
 * Tests whether a word shows that the text around it is an ingredient list. Two kana, such as
 * かに, occur by chance in any sentence, so they count only on their own.
 */
export function isListedIngredient(text: ScannedText, match: WordMatch): boolean {
  return (
    match.word.isIngredient &&
    !isFollowedByParticle(text, match) &&
    (!SHORT_KANA_PATTERN.test(match.word.key) || isWholeClause(text, match))
  );
}
