import type { AllergenHit } from './allergenHit';
import { matchTerms } from './matchTerms';
import { readDeclaredNames } from './readDeclaredNames';
import type { ScannedText } from '../lexicon/scanWords';
import type { LabelSections } from '../sections/findSections';
import { createMask, isClauseBoundary, type Span } from '../text/normalizedText';

const MATCH_TYPE_BY_STATEMENT_KIND = {
  contains: 'declared',
  precautionary: 'precautionary',
  freeFrom: undefined,
} as const;

/** A summary can hold prose, so one character counts only beside another name: 大豆乳, not 胚乳. */
function findLegalNames(text: ScannedText, span: Span): AllergenHit[] {
  return readDeclaredNames(text, span).hits.filter(
    ({ start, end }, index, hits) =>
      end - start > 1 || hits[index - 1]?.end === start || hits[index + 1]?.start === end,
  );
}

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
    ...nameSpans.flatMap((span) => findLegalNames(text, span)),
  ].flatMap((hit) => {
    const matchType = matchTypeByIndex[hit.start];
    // A probable misread cannot weaken a precaution, which is already the weakest match type.
    const isNamed =
      hit.matchType === 'declared' ||
      (hit.matchType === 'uncertain' && matchType === 'precautionary');
    return isNamed && matchType ? { ...hit, matchType } : [];
  });
}
