import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { deduplicateSources, getInfantAdiSource, type Source } from '@/domain/dictionary/sources';
import type { IntakeGuide } from '@/domain/intakeGuide/intakeGuide';
import { listComputableGuides } from '@/domain/intakeGuide/listComputableGuides';

/** Returns the entry's own sources, then those of every figure and caveat in its guide. */
export function listCardSources(entry: DictionaryEntry, intakeGuide: IntakeGuide): Source[] {
  const guides =
    intakeGuide.type === 'perMember'
      ? intakeGuide.members.map(({ guide }) => guide)
      : [intakeGuide];
  const evaluations = guides.flatMap((guide) =>
    'evaluation' in guide ? [guide.evaluation, ...guide.differingEvaluations] : [],
  );
  const sources = [
    ...entry.sources,
    ...evaluations.map(({ source }) => source),
    ...(listComputableGuides(intakeGuide).length > 0 ? [getInfantAdiSource()] : []),
  ];
  return deduplicateSources(sources);
}
