import { isClosingBracket, isListSeparator } from '../text/characterFolding';
import type { NormalizedText } from '../text/normalizedText';
import type { Declaration } from './findDeclarations';

/** Tests whether the list stops before its end. Only the text of the last photo can show that. */
export function isTruncated(
  list: NormalizedText,
  declarations: Declaration[],
  unclosedBracketIndexes: number[],
): boolean {
  const { key } = list;
  const lastDeclaration = declarations.at(-1);
  if (lastDeclaration?.isComplete === false) {
    return true;
  }
  // A closed collective declaration ends a list, so a bracket left open before it is a misprint.
  const closedEnd =
    declarations
      .filter(({ form, end }) => form === 'collective' && isClosingBracket(key.charAt(end)))
      .at(-1)?.end ?? -1;
  if (closedEnd !== -1 && /^[)\],。]*$/.test(key.slice(closedEnd))) {
    return false;
  }
  const tailStart = Math.max(closedEnd, list.gaps.lastIndexOf('blankLine'));
  return (
    isListSeparator(key.charAt(key.length - 1)) ||
    unclosedBracketIndexes.some((index) => index >= tailStart)
  );
}
