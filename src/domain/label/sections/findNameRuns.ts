import { isBullet } from './wordContext';
import { isLegalName } from '../lexicon/allergenTerms';
import { isUse } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';

/** What joins a name to the one before it. Only a `conjunction` cannot also separate list items. */
export type Connector = 'conjunction' | 'comma' | 'none';

export interface RunName extends WordMatch {
  connector: Connector;
}

// Between two separators there may be one name that the lexicon lacks: えび・うに・かに.
const CONJUNCTION_PATTERN = toKeyPattern(
  /^(?:・(?:[^,・/:。()[\]]{1,8}・)?|ー|と|や|,?(?:及び|および|又は|または))$/,
);
const COMMA_PATTERN = /^,(?:[^,・/:。()[\]]{1,8},)?$/;

/** Tests for a ・ that starts a sentence on the line after a list: 砂糖、卵⏎・乳は不使用. */
function isBeforeBullet(text: ScannedText, name: WordMatch): boolean {
  if (!isBullet(text, name.end)) {
    return false;
  }
  const previousCharacter = text.key.charAt(name.start - 1);
  const canBeInStatement =
    previousCharacter === '。' || isAllergenName(name) || isUse(name.word.entry);
  return previousCharacter === ',' || !canBeInStatement;
}

function getConnector(text: ScannedText, previous: WordMatch, end: number): Connector | null {
  const start = previous.end;
  if (
    text.gaps[end] === 'blankLine' ||
    text.gaps[start] === 'blankLine' ||
    isBeforeBullet(text, previous)
  ) {
    return null;
  }
  if (start === end) {
    // Normalization removes a period, which OCR yields for both 、 and ・.
    const removed = text.source.slice(text.sourceEnds[start - 1], text.sourceStarts[end]);
    return /[.．]/.test(removed) ? 'comma' : 'none';
  }
  const between = text.key.slice(start, end);
  if (COMMA_PATTERN.test(between)) {
    return 'comma';
  }
  return CONJUNCTION_PATTERN.test(between) ? 'conjunction' : null;
}

export function isAllergenName({ word }: WordMatch): boolean {
  return word.allergenTerms.some(isLegalName);
}

/** Finds the sequences of known names that have nothing but connectors between them. */
export function findNameRuns(text: ScannedText): RunName[][] {
  const runs: RunName[][] = [];
  let run: RunName[] = [];
  for (const { start, end, word } of getLongestWords(text, { start: 0, end: text.key.length })) {
    // The フ of フリー is not the food ふ.
    const isStrayCharacter = word.key.length === 1 && word.allergenTerms[0]?.isWholeItem;
    if (word.isIngredient && !isStrayCharacter) {
      const previousName = run.at(-1);
      const connector = previousName ? getConnector(text, previousName, start) : null;
      if (connector === null) {
        run = [];
        runs.push(run);
      }
      run.push({ start, end, word, connector: connector ?? 'none' });
    }
  }
  return runs;
}
