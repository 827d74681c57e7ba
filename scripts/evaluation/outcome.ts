/** One trial of a measure: one expected allergen, one reported additive, one rewritten label. */
export interface Outcome {
  measure: string;
  /** What was tried, for the list of errors. */
  subject: string;
  isCorrect: boolean;
}
