import { isLegalName } from '../lexicon/allergenTerms';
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

function getConnector(text: ScannedText, start: number, end: number): Connector | null {
  if (text.gaps[end] === 'blankLine' || text.gaps[start] === 'blankLine') {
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
    if (word.isIngredient && !(word.key.length === 1 && word.allergenTerms[0]?.isWholeItem)) {
      const previousName = run.at(-1);
      const connector = previousName ? getConnector(text, previousName.end, start) : null;
      if (connector === null) {
        run = [];
        runs.push(run);
      }
      run.push({ start, end, word, connector: connector ?? 'none' });
    }
  }
  return runs;
}
