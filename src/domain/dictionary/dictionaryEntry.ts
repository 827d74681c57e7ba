import type { LocalizedText } from '@/domain/language';

import type { AdiEvaluation } from './adiEvaluations';
import type { Purpose } from './purpose';
import type { Source } from './sources';
import type { AdditiveUse } from './uses';

export type EntryKind =
  /** 指定添加物. */
  | 'designated'
  /** 既存添加物. */
  | 'existing'
  /** 一般飲食物添加物: a food used as an additive. */
  | 'generalFood'
  /** A printed name that denotes several substances: 加工デンプン, カラメル色素. */
  | 'class'
  /** One of the legal collective names (一括名): 乳化剤, 香料. */
  | 'collective'
  /** The name of a use that is not a collective name: 保存料, 消泡剤. */
  | 'useName'
  /** Printed among additives, but on none of the legal lists: L-カルニチン. */
  | 'unlisted';

/**
 * - `primary`: read in a copy of a public body's text.
 * - `secondary`: read in a third party's account of one.
 * - `derived`: follows from a sourced rule and sourced facts.
 * - `recalled`: model-labelled with no source. It may guide matching and grouping only.
 */
export const EVIDENCE_GRADES = ['primary', 'secondary', 'derived', 'recalled'] as const;

export type EvidenceGrade = (typeof EVIDENCE_GRADES)[number];

export interface EntryEvidence {
  name: EvidenceGrade;
  use: EvidenceGrade;
  covers: EvidenceGrade | null;
  /** Null when the explanation is built from the entry's use and legal list alone. */
  description: EvidenceGrade | null;
}

export interface DictionaryEntry {
  /** Permanent, because profiles and scans store it. No allergen has the same id. */
  id: string;
  kind: EntryKind;
  /** The Japanese display name, then the other listed label names. No two entries share a name. */
  names: readonly string[];
  /** Unlisted spellings, for matching and search. They are not displayed. */
  spellingVariants: readonly string[];
  /** Hiragana readings, for search. The first reads the display name and sets the sort order. */
  kanaAliases: readonly string[];
  englishName: string;
  englishAliases: readonly string[];
  insNumbers: readonly string[];
  /** The display group of the main use. */
  purpose: Purpose;
  /** The exact main use (発色剤), or null when it is not sourced. */
  use: AdditiveUse | null;
  isCollective: boolean;
  /**
   * Ids of the other entries that this name can stand for on a label. A few listed additives have
   * them too: アナトー色素 is one additive's legal name and a permitted short name of two others.
   */
  covers: readonly string[];
  /** False when `covers` holds only examples. */
  isCoversComplete: boolean;
  explanation: LocalizedText;
  /** The date (YYYY-MM-DD) of removal from the legal list, where a source names this entry. */
  delistedOn: string | null;
  /** The entry's own ADI in mg per kg of body weight per day. `getIntakeGuide` resolves classes. */
  adiMgPerKg: number | null;
  /** The evaluating body's conclusion when it is not a numeric ADI. */
  adiNote: LocalizedText | null;
  /** In order of precedence. */
  adiEvaluations: readonly AdiEvaluation[];
  sources: readonly Source[];
  evidence: EntryEvidence;
}

/** Tests for a name that says what a substance is for and not which it is: 乳化剤, 保存料. */
export function isNameOfUse({ kind }: DictionaryEntry): boolean {
  return kind === 'collective' || kind === 'useName';
}
