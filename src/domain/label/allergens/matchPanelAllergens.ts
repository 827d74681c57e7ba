import type { AllergenHit } from './allergenHit';
import { matchTerms } from './matchTerms';
import { readDeclaredNames } from './readDeclaredNames';
import type { ScannedText } from '../lexicon/scanWords';
import type { LabelSections } from '../sections/findSections';
import { createMask, isClauseBoundary } from '../text/normalizedText';

const MATCH_TYPE_BY_STATEMENT_KIND = {
  contains: 'declared',
  precautionary: 'precautionary',
  freeFrom: undefined,
} as const;

/** Matches the allergens outside the list: in statements, in a summary and in the product name. */
export function matchPanelAllergens(
  text: ScannedText,
  { listSpans, statements, summaries, productNames }: LabelSections,
): AllergenHit[] {
  const listMask = createMask(text, listSpans);
  const outerStatements = statements.filter(({ names }) =>
    listMask.subarray(names.start, names.end).includes(0),
  );
  if (outerStatements.length + summaries.length + productNames.length === 0) {
    return [];
  }

  const matchTypeByIndex = new Array<AllergenHit['matchType'] | undefined>(text.key.length);
  // A name can say what a product is for (たまごかけごはんのたれ), so beside a list it only implies.
  productNames.forEach(({ start, end }) => matchTypeByIndex.fill('implied', start, end));
  summaries.forEach(({ start, end }) => matchTypeByIndex.fill('declared', start, end));
  outerStatements.forEach(({ kind, names }) =>
    matchTypeByIndex.fill(MATCH_TYPE_BY_STATEMENT_KIND[kind], names.start, names.end),
  );

  const words = text.words.filter(
    ({ start, end }) => matchTypeByIndex[start] ?? matchTypeByIndex[end - 1],
  );
  const isBoundary = (index: number): boolean =>
    isClauseBoundary(text, index) && text.gaps[index] !== 'lineBreak';
  const nameSpans = [...summaries, ...outerStatements.map(({ names }) => names)];
  return [
    ...matchTerms(text, words, isBoundary),
    ...nameSpans.flatMap((span) => readDeclaredNames(text, span).hits),
  ].flatMap((hit) => {
    const matchType = matchTypeByIndex[hit.start];
    return hit.matchType === 'declared' && matchType ? { ...hit, matchType } : [];
  });
}
