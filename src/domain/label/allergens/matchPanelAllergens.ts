import type { ScannedText } from '../lexicon/scanWords';
import type { LabelSections } from '../sections/findSections';
import type { StatementKind } from '../sections/findStatements';
import { createMask, isClauseBoundary } from '../text/normalizedText';
import type { AllergenHit } from './allergenHit';
import { matchTerms } from './matchTerms';
import { readDeclaredNames } from './readDeclaredNames';

/** Matches the allergens outside the list: in statements and in the product name. */
export function matchPanelAllergens(
  text: ScannedText,
  { statements, productNames }: LabelSections,
): AllergenHit[] {
  if (statements.length === 0 && productNames.length === 0) {
    return [];
  }
  const statementKindByIndex = new Array<StatementKind | undefined>(text.key.length);
  statements.forEach(({ kind, names }) => statementKindByIndex.fill(kind, names.start, names.end));
  const productNameMask = createMask(text, productNames);

  return [
    ...matchTerms(
      text,
      (index) => isClauseBoundary(text, index) && text.gaps[index] !== 'lineBreak',
    ),
    ...statements.flatMap(({ names }) => readDeclaredNames(text, names).hits),
  ]
    .filter(({ matchType }) => matchType === 'declared')
    .flatMap((hit): AllergenHit | [] => {
      switch (statementKindByIndex[hit.start]) {
        case 'contains':
          return hit;
        case 'precautionary':
          return { ...hit, matchType: 'precautionary' };
        case 'freeFrom':
          return [];
        case undefined:
          // A name can say what a product is for (そばつゆ), so beside a list it only implies.
          return productNameMask[hit.start] === 1 ? { ...hit, matchType: 'implied' } : [];
      }
    });
}
