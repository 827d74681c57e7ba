import type { SpellingSuggestion } from '@/domain/label/labelAnalysis';

/** The ranges of the other suggestions do not apply to the returned text: analyze it again. */
export function acceptSuggestion(text: string, { range, replacement }: SpellingSuggestion): string {
  return text.slice(0, range.start) + replacement + text.slice(range.end);
}
