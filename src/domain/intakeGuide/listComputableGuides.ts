import type { IntakeGuide, NumericGuide } from './intakeGuide';

/** Returns the guides, of the entry or of its members, whose ADI is multiplied by a weight. */
export function listComputableGuides(intakeGuide: IntakeGuide): NumericGuide[] {
  if (intakeGuide.type === 'perMember') {
    return intakeGuide.members.flatMap(({ guide }) => listComputableGuides(guide));
  }
  return intakeGuide.type === 'numeric' && intakeGuide.evaluation.component === null
    ? [intakeGuide]
    : [];
}
