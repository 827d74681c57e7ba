import type { EvidenceGrade } from '@/domain/dictionary/dictionaryEntry';
import { parseEnumValue } from '@/domain/dictionary/parseEnumValue';

import allergenTermRecords from '../data/allergenTerms.json';
import wholeItemTerms from '../data/wholeItemTerms.json';

/** How a term relates to one allergen, as `allergenTerms.json` stores it. */
export const TERM_KINDS = [
  /** The legal name: 卵. */
  'name',
  /** A legal alternative name (代替表記): たまご, バター. */
  'alternative',
  /** Contains a legal name: 小麦粉. */
  'compound',
  /** Another spelling, or a variety: 胡桃, 枝豆. */
  'synonym',
  /** Always made from it: ホエイ. */
  'derived',
  /** Usually made with it: しょうゆ. */
  'typical',
  /** A group that may include it: 魚介. */
  'unspecified',
  /** A related food outside its legal scope: 山羊乳. */
  'outOfScope',
  /** Another food with similar text: 豆乳 for milk. */
  'unrelated',
  /** Similar text that is not a food: をさけ for salmon. */
  'prose',
] as const;

/** `misread` terms are generated from the others. */
export type TermKind = (typeof TERM_KINDS)[number] | 'misread';

export interface AllergenTerm {
  allergenId: string;
  kind: TermKind;
  /** For a `misread` term, the intended spelling. */
  spelling: string;
  /** True when the term is too short to match inside a longer item: ふ, ギー. */
  isWholeItem: boolean;
}

type TermRecords = Record<string, Record<string, Partial<Record<EvidenceGrade, string[]>>>>;

export function isLegalName({ kind }: AllergenTerm): boolean {
  return kind === 'name' || kind === 'alternative';
}

/** Tests whether an ingredient with this term certainly contains the allergen. */
export function isDefiniteTerm(term: AllergenTerm): boolean {
  const { kind } = term;
  return isLegalName(term) || kind === 'compound' || kind === 'synonym' || kind === 'derived';
}

export function readAllergenTerms(): AllergenTerm[] {
  const records: TermRecords = allergenTermRecords;
  const wholeItemSpellings = new Set(wholeItemTerms.terms);
  const terms: AllergenTerm[] = [];
  for (const [allergenId, spellingsByKind] of Object.entries(records)) {
    for (const [kindName, spellingsByEvidence] of Object.entries(spellingsByKind)) {
      const kind = parseEnumValue(TERM_KINDS, kindName);
      for (const spelling of Object.values(spellingsByEvidence).flat()) {
        terms.push({ allergenId, kind, spelling, isWholeItem: wholeItemSpellings.has(spelling) });
      }
    }
  }
  return terms;
}
