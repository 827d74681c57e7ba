import type { AdiEvaluation } from '@/domain/dictionary/adiEvaluations';
import type { LocalizedText } from '@/domain/language';

interface EvaluatedGuide {
  /** The conclusion that takes precedence: body, year, "expressed as", note and source. */
  evaluation: AdiEvaluation;
  /** Other bodies' conclusions that differ from it. */
  differingEvaluations: readonly AdiEvaluation[];
}

export interface NumericGuide extends EvaluatedGuide {
  type: 'numeric';
  adiMgPerKg: number;
  /** ADI × weight. Null without a weight, and for a component, whose ADI is not the additive’s. */
  mgPerDay: number | null;
  /** True when the ADI is one allowance for a group of substances. */
  isGroupAdi: boolean;
  /** The other entries in that group. It is empty when they are not in the dictionary. */
  groupEntryIds: readonly string[];
}

/** A sourced conclusion that gives no number to multiply. `evaluation.note` is its sentence. */
export interface NonNumericGuide extends EvaluatedGuide {
  type: 'notSpecified' | 'notAllocated' | 'notAnAdi' | 'otherConclusion';
}

export type SubstanceGuide = NumericGuide | NonNumericGuide | { type: 'notInDictionary' };

export interface MemberGuide {
  name: LocalizedText;
  /** The member's own card. Null for a component and for the entry that the guide is for. */
  entryId: string | null;
  guide: SubstanceGuide;
}

export type IntakeGuide =
  | SubstanceGuide
  /** The members of a class, or the components of an additive, have different conclusions. */
  | { type: 'perMember'; members: readonly MemberGuide[] }
  /** A collective name or a use name: the label does not say which substance was used. */
  | { type: 'collective' };
