import { isPunctuation, joinAlternatives, toKeyPattern } from '../text/characterFolding';
import { findMatches, getMatchSpan, type NormalizedText, type Span } from '../text/normalizedText';

/** `一部に卵・大豆を含む` or `大豆由来`. The span includes the words around `names`. */
export interface Declaration extends Span {
  names: Span;
  /** `collective` starts with 一部に, `contains` ends with 含む, and `derived` ends with 由来. */
  form: 'collective' | 'contains' | 'derived';
  /** False when a collective declaration lacks its closing words. */
  isComplete: boolean;
}

const OPENER = joinAlternatives([
  /(?:原材料|原料)?の?一部に(?:は,)?/,
  // Directly after a bracket, one character may be misread or lost: (一都に
  /(?<=\()(?:一部|.?部に|一.に)/,
]);
const CLOSER = joinAlternatives([
  /由来の?(?:原材料|原料|成分)を含む/,
  /[等をが]{0,2}含(?:む|みます|んでいます|まれて?い?ます)/,
  /由来/,
  // Directly before a bracket, one character may be misread or lost: を含お) or 由米)
  /(?:を(?:含.?|.?む)?|由[^()])(?=\))/,
]);
/** Group 1 is an opener. */
const CUE_PATTERN = toKeyPattern(new RegExp(`(${OPENER.source})|${CLOSER.source}`, 'g'));
const MISREAD_CLOSER_PATTERN = toKeyPattern(/を.{1,3}\)$/);
/** Old packs print (その他 卵、大豆由来原材料を含む). */
const REMAINDER_PREFIX_PATTERN = toKeyPattern(/^その他/);

/** Returns where the names after 一部に must end, at `maxEnd` or before it. */
function findCollectiveLimit(text: NormalizedText, start: number, maxEnd: number): number {
  let depth = 0;
  for (let index = start; index < maxEnd; index += 1) {
    const character = text.key.charAt(index);
    depth += Number(character === '(') - Number(character === ')');
    if (depth < 0 || '/。[]'.includes(character)) {
      return index;
    }
  }
  return maxEnd;
}

function findParagraphEnd(text: NormalizedText, { start, end }: Span): number {
  const gapOffset = text.gaps.slice(start, end).findIndex((gap) => gap === 'blankLine');
  return gapOffset === -1 ? end : start + gapOffset;
}

/** After 一部に, a を shortly before the closing bracket can only have been を含む. */
function findMisreadCloser({ key }: NormalizedText, { start, end }: Span): Span | null {
  const match = MISREAD_CLOSER_PATTERN.exec(key.slice(start, end + 1));
  return match && { start: start + match.index, end };
}

function readCollective(
  text: NormalizedText,
  opener: Span,
  nextCue: RegExpExecArray | undefined,
): Declaration {
  const limit = findCollectiveLimit(text, opener.end, nextCue?.index ?? text.key.length);
  const paragraphEnd = findParagraphEnd(text, { start: opener.end, end: limit });
  // The next photo can finish the declaration, but not with the closer of another bracket.
  const isClosed =
    nextCue?.index === limit &&
    nextCue[1] === undefined &&
    !text.key.slice(paragraphEnd, limit).includes('(');
  const closer = isClosed
    ? getMatchSpan(nextCue)
    : findMisreadCloser(text, { start: opener.end, end: limit });
  const namesEnd = closer?.start ?? paragraphEnd;
  return {
    start: opener.start,
    end: closer?.end ?? namesEnd,
    names: { start: opener.end, end: namesEnd },
    form: 'collective',
    isComplete: closer !== null,
  };
}

function readIndividual(text: NormalizedText, closer: Span, minStart: number): Declaration {
  let { start } = closer;
  while (
    start > minStart &&
    text.gaps[start] !== 'blankLine' &&
    (text.key.charAt(start - 1) === '・' || !isPunctuation(text.key.charAt(start - 1)))
  ) {
    start -= 1;
  }
  const prefix = REMAINDER_PREFIX_PATTERN.exec(text.key.slice(start, closer.start))?.[0] ?? '';
  return {
    start,
    end: closer.end,
    names: { start: start + prefix.length, end: closer.start },
    form: text.key.startsWith('由', closer.start) ? 'derived' : 'contains',
    isComplete: true,
  };
}

/** In 大豆由来たん白 the closing words are in the middle of an ingredient's name. */
function endsItem(text: NormalizedText, { start, end }: Span): boolean {
  return (
    end === text.key.length ||
    isPunctuation(text.key.charAt(end)) ||
    !text.key.startsWith('由来', start)
  );
}

export function findDeclarations(text: NormalizedText): Declaration[] {
  const cues = findMatches(text.key, CUE_PATTERN);
  const declarations: Declaration[] = [];
  cues.forEach((cue, cueIndex) => {
    const span = getMatchSpan(cue);
    const previousEnd = declarations.at(-1)?.end ?? 0;
    if (cue[1] !== undefined) {
      declarations.push(readCollective(text, span, cues[cueIndex + 1]));
    } else if (span.start >= previousEnd && endsItem(text, span)) {
      declarations.push(readIndividual(text, span, previousEnd));
    }
  });
  return declarations;
}
