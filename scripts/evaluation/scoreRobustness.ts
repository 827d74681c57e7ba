import { analyzeLabel } from '@/domain/label/analyzeLabel';

import {
  embedInPanel,
  toAsciiCommas,
  toFullWidth,
  toHalfWidthKana,
  wrapAtColumn,
} from './labelVariants';
import type { Outcome } from './outcome';

const COLUMN_COUNTS = Array.from({ length: 40 }, (_, index) => index + 1);
const CLOSING_DECLARATION_PATTERN = /[(（](?:原材料の)?一部に[^()（）]+含む(?=[)）]\s*$)/;

/** Returns the additive and allergen ids of `text`, sorted. */
export function getMatchedIds(text: string): string[] {
  const { additives, allergens } = analyzeLabel(text);
  return [
    ...additives.map(({ entryId }) => entryId),
    ...allergens.map(({ allergenId }) => allergenId),
  ].sort();
}

function scoreVariants(text: string): Outcome[] {
  const expectedIds = getMatchedIds(text);
  const variantsByName = {
    'in half-width kana': [toHalfWidthKana(text)],
    'in full width': [toFullWidth(text)],
    'with ASCII commas': [toAsciiCommas(text)],
    'wrapped at every column from 1 to 40': COLUMN_COUNTS.map((count) => wrapAtColumn(text, count)),
    'inside a full panel': [embedInPanel(text)],
  };
  return Object.entries(variantsByName).map(([name, variants]) => {
    const differences = variants
      .map(getMatchedIds)
      .flatMap((ids) => [
        ...expectedIds.filter((id) => !ids.includes(id)).map((id) => `-${id}`),
        ...ids.filter((id) => !expectedIds.includes(id)).map((id) => `+${id}`),
      ]);
    return {
      measure: `Same ids ${name}`,
      subject: [...new Set(differences)].join(' '),
      isCorrect: differences.length === 0,
    };
  });
}

function hasTruncationWarning(text: string): boolean {
  return analyzeLabel(text).warnings.includes('truncated');
}

/** A list that ends in a collective declaration is known to be whole, and is cut at each index of it. */
function scoreTruncation(text: string): Outcome[] {
  const declaration = CLOSING_DECLARATION_PATTERN.exec(text);
  if (declaration === null) {
    return [];
  }
  const cutOutcomes = Array.from({ length: declaration[0].length }, (_, offset) => {
    const cutText = text.slice(0, declaration.index + offset + 1);
    return {
      measure: 'Cut declarations that warn',
      subject: cutText.slice(declaration.index),
      isCorrect: hasTruncationWarning(cutText),
    };
  });
  return [
    ...cutOutcomes,
    {
      measure: 'Whole lists that do not warn',
      subject: 'truncated',
      isCorrect: !hasTruncationWarning(text),
    },
  ];
}

/** Scores the properties that need no expected values. */
export function scoreRobustness(text: string): Outcome[] {
  return [...scoreVariants(text), ...scoreTruncation(text)];
}
