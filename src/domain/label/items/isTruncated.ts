import type { Declaration } from './findDeclarations';
import type { BracketPairs } from './pairBrackets';
import { isClosingBracket, isListSeparator } from '../text/characterFolding';
import type { Gap, NormalizedText } from '../text/normalizedText';

const ONLY_PUNCTUATION_PATTERN = /^[)\],。]*$/;

/** Tests for a declaration whose bracket and first names are lost: 砂糖、⏎大豆を含む). */
function hasLostStart(
  { start, end, form }: Declaration,
  gaps: Gap[],
  unopenedIndexes: Set<number>,
): boolean {
  // A later photo can start anywhere in text that an earlier one has whole.
  return form !== 'collective' && unopenedIndexes.has(end) && gaps[start] !== 'blankLine';
}

/** Tests whether a part of the list is missing. A later photo can complete an earlier one. */
export function isTruncated(
  { key, gaps }: NormalizedText,
  declarations: Declaration[],
  { unclosedIndexes, unopenedIndexes }: BracketPairs,
): boolean {
  const collective = declarations.filter(({ form }) => form === 'collective').at(-1);
  const hasCutDeclaration = collective
    ? !collective.isComplete
    : declarations.some((declaration) => hasLostStart(declaration, gaps, unopenedIndexes));
  if (hasCutDeclaration) {
    return true;
  }
  // A closed collective declaration ends a list, so a bracket left open before it is a misprint,
  // and text from a later row is another list only if it has a slash.
  const closedEnd = collective && isClosingBracket(key.charAt(collective.end)) ? collective.end : 0;
  const rowEnd = key.includes('/', closedEnd) ? -1 : gaps.indexOf('omission', closedEnd);
  if (
    closedEnd > 0 &&
    ONLY_PUNCTUATION_PATTERN.test(key.slice(closedEnd, rowEnd === -1 ? undefined : rowEnd))
  ) {
    return false;
  }
  const tailStart = Math.max(closedEnd, gaps.lastIndexOf('blankLine'));
  // A ・ after whitespace is the bullet of a sentence that follows the list.
  const endsWithBullet = key.endsWith('・') && gaps.at(-1) !== 'none';
  const endsWithSeparator = isListSeparator(key.charAt(key.length - 1)) && !endsWithBullet;
  return endsWithSeparator || unclosedIndexes.some((index) => index >= tailStart);
}
