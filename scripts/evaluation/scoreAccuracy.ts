import { getEntry } from '@/domain/dictionary/entries';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';

import type { ExpectedValues } from './evaluationRow';
import type { Outcome } from './outcome';

type Corrections = Record<string, string>;

function normalizeTerm(term: string): string {
  return term.normalize('NFKC').replace(/\s/g, '');
}

/** A trailing qualifier is allowed, so that 調味料(アミノ酸等) equals 調味料. */
function isSameTerm(matchedText: string, expectedTerm: string, corrections: Corrections): boolean {
  const matchedTerm = normalizeTerm(matchedText);
  const spellings = Object.entries(corrections).find((pair) => pair.includes(expectedTerm)) ?? [
    expectedTerm,
  ];
  return spellings
    .map(normalizeTerm)
    .some((term) => matchedTerm === term || matchedTerm.startsWith(`${term}(`));
}

function scoreAllergens({ allergens }: LabelAnalysis, expected: ExpectedValues): Outcome[] {
  const containedIds = allergens
    .filter(({ matchType }) => matchType !== 'precautionary')
    .map(({ allergenId }) => allergenId);
  const expectedIds = [...expected.declared_allergens, ...expected.implied_allergens];
  return [
    ...expected.declared_allergens.map((id) => ({
      measure: 'Allergen recall',
      subject: id,
      isCorrect: containedIds.includes(id),
    })),
    ...allergens
      .filter(({ matchType }) => matchType === 'declared')
      .map(({ allergenId, matchedText }) => ({
        measure: 'Allergen precision',
        subject: `${allergenId} from ${matchedText}`,
        isCorrect: expectedIds.includes(allergenId),
      })),
  ];
}

function scoreAdditives(
  { additives }: LabelAnalysis,
  expectedTerms: string[],
  corrections: Corrections,
): Outcome[] {
  const matchedTexts = additives.map(({ matchedText }) => matchedText);
  return [
    ...expectedTerms.map((term) => ({
      measure: 'Additive recall',
      subject: term,
      isCorrect: matchedTexts.some((text) => isSameTerm(text, term, corrections)),
    })),
    ...matchedTexts.map((text) => ({
      measure: 'Additive precision',
      subject: text,
      isCorrect: expectedTerms.some((term) => isSameTerm(text, term, corrections)),
    })),
  ];
}

/** An unknown substance in 着色料(…) is quoted by the match for its use, and is also unmatched. */
function omitUnknownSubstances(analysis: LabelAnalysis): LabelAnalysis {
  const additives = analysis.additives.filter(
    ({ entryId, matchedText }) =>
      getEntry(entryId).kind !== 'useName' ||
      !analysis.unmatchedTokens.some(({ text }) => text === matchedText),
  );
  return { ...analysis, additives };
}

/** Applies the last suggestion first, which keeps the ranges of the others valid. */
function acceptAllSuggestions({ text, suggestions }: LabelAnalysis): string {
  return suggestions.reduceRight(
    (edited, { range, replacement }) =>
      edited.slice(0, range.start) + replacement + edited.slice(range.end),
    text,
  );
}

export function scoreAccuracy(
  text: string,
  expected: ExpectedValues,
  corrections: Corrections,
): Outcome[] {
  const analysis = analyzeLabel(text);
  const outcomes = [
    ...scoreAllergens(analysis, expected),
    ...scoreAdditives(analysis, expected.additive_terms, corrections),
  ];
  const errorCount = outcomes.filter(({ isCorrect }) => !isCorrect).length;
  const correctedAnalysis = analyzeLabel(acceptAllSuggestions(analysis));
  return [
    ...outcomes,
    { measure: 'Exact labels', subject: `errorCount=${errorCount}`, isCorrect: errorCount === 0 },
    ...scoreAdditives(omitUnknownSubstances(analysis), expected.additive_terms, corrections)
      .filter(({ measure }) => measure === 'Additive recall')
      .map((outcome) => ({ ...outcome, measure: 'Additive recall, substance identified' })),
    ...scoreAdditives(correctedAnalysis, expected.additive_terms, corrections).map((outcome) => ({
      ...outcome,
      measure: `${outcome.measure}, suggestions accepted`,
    })),
    ...expected.precautionary_allergens.map((id) => ({
      measure: 'Precautionary recall',
      subject: id,
      isCorrect: analysis.allergens.some(({ allergenId }) => allergenId === id),
    })),
  ];
}
