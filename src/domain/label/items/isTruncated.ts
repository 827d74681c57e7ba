import type { Declaration } from './findDeclarations';
import { isClosingBracket, isListSeparator } from '../text/characterFolding';
import type { NormalizedText } from '../text/normalizedText';

const ONLY_PUNCTUATION_PATTERN = /^[)\],。]*$/;

/** Tests for text that begins among the names of a declaration: 卵・大豆を含む). */
function startsInsideDeclaration(key: string, [declaration]: Declaration[]): boolean {
  return (
    declaration?.start === 0 &&
    declaration.form !== 'collective' &&
    isClosingBracket(key.charAt(declaration.end))
  );
}

/** Tests whether a part of the list is missing. A later photo can complete an earlier one. */
export function isTruncated(
  { key, gaps }: NormalizedText,
  declarations: Declaration[],
  unclosedBracketIndexes: number[],
): boolean {
  const collective = declarations.filter(({ form }) => form === 'collective').at(-1);
  if (collective ? !collective.isComplete : startsInsideDeclaration(key, declarations)) {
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
  return (
    isListSeparator(key.charAt(key.length - 1)) ||
    unclosedBracketIndexes.some((index) => index >= tailStart)
  );
}
