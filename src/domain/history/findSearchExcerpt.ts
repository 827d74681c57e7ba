import { findPartitionIndex } from '@/domain/findPartitionIndex';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { toSearchKey } from '@/domain/text/searchKey';
import type { TextRange } from '@/domain/text/textRange';

import type { SearchTerm } from './searchTerms';

/** The start of the word that holds the match, so that 無 stays in front of 着色. */
const LEADING_CONTEXT_PATTERN = /[\p{L}\p{N}]{0,4}$/u;
const TRAILING_CONTEXT_PATTERN = /^.{0,40}/su;

export interface SearchExcerpt {
  before: string;
  match: string;
  after: string;
}

/** Returns the length of the longest prefix of `text` whose key has at most `keyLength` characters. */
function findTextOffset(text: string, keyLength: number): number {
  return findPartitionIndex(
    text.length,
    (index) => toSearchKey(text.slice(0, index + 1)).length <= keyLength,
  );
}

function findKeyRange(text: string, within: TextRange, key: string): TextRange | undefined {
  const part = text.slice(within.start, within.end);
  const keyIndex = toSearchKey(part).indexOf(key);
  if (keyIndex === -1) {
    return undefined;
  }
  const matchEnd = part.slice(0, findTextOffset(part, keyIndex + key.length)).trimEnd().length;
  return { start: within.start + findTextOffset(part, keyIndex), end: within.start + matchEnd };
}

function findTermRange(analysis: LabelAnalysis, term: SearchTerm): TextRange | undefined {
  const { text, additives, allergens, ingredients } = analysis;
  const additive = additives.find(
    ({ entryId, useEntryIds, purpose }) =>
      [entryId, ...useEntryIds].some((id) => term.itemIds.has(id)) ||
      term.purposes.includes(purpose),
  );
  if (term.isNameOfUse) {
    const ingredient = ingredients.find((token) => token.text.includes(term.key));
    return ingredient ? findKeyRange(text, ingredient.range, term.key) : additive?.ranges[0];
  }
  return (
    findKeyRange(text, { start: 0, end: text.length }, term.key) ??
    allergens.find(({ allergenId }) => term.itemIds.has(allergenId))?.occurrences[0]?.range ??
    additive?.ranges[0]
  );
}

/** Returns the words of the label behind the first term that has any, or null when only the name matches. */
export function findSearchExcerpt(
  analysis: LabelAnalysis,
  terms: SearchTerm[],
): SearchExcerpt | null {
  const [range] = terms.flatMap((term) => findTermRange(analysis, term) ?? []);
  if (range === undefined) {
    return null;
  }
  const { text } = analysis;
  const before = LEADING_CONTEXT_PATTERN.exec(text.slice(0, range.start))?.[0] ?? '';
  const after = TRAILING_CONTEXT_PATTERN.exec(text.slice(range.end))?.[0] ?? '';
  return {
    before: before.length < range.start ? `…${before}` : before,
    match: text.slice(range.start, range.end).replace(/[\r\n]/g, ''),
    after: after.replace(/\s+/g, ' '),
  };
}
