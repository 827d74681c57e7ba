import type { LocalizedText } from '@/domain/language';

import { getAdiEvaluations, type AdiEvaluation } from './adiEvaluations';
import kindDescriptions from './data/kindDescriptions.json';
import {
  EVIDENCE_GRADES,
  type DictionaryEntry,
  type EntryEvidence,
  type EntryKind,
} from './dictionaryEntry';
import { parseEnumValue } from './parseEnumValue';
import { deduplicateSources, getSource, type Source } from './sources';
import { getUse, type AdditiveUse } from './uses';

/** An entry as the JSON files store it: shared text by id, and empty fields omitted. */
export interface EntryRecord {
  id: string;
  names: string[];
  spellingVariants?: string[];
  kanaAliases: string[];
  englishName: string;
  englishAliases?: string[];
  insNumbers?: string[];
  use: string;
  otherUses?: string[];
  covers?: string[];
  isCoversComplete?: boolean;
  delistedOn?: string;
  description?: LocalizedText;
  sourceIds?: string[];
  evidence: { name: string; use: string; covers?: string; description?: string };
}

const EMPTY_LIST: readonly never[] = [];

const SOURCE_ID_BY_KIND: Record<EntryKind, string> = {
  designated: 'egov_sanitation_regulation',
  existing: 'mhlw_existing_list',
  generalFood: 'caa_additives',
  class: 'caa_additive_label_guide_2026',
  collective: 'egov_labeling_standard',
  useName: 'egov_labeling_standard',
  unlisted: 'caa_additives',
};

function parseEvidence({ name, use, covers, description }: EntryRecord['evidence']): EntryEvidence {
  return {
    name: parseEnumValue(EVIDENCE_GRADES, name),
    use: parseEnumValue(EVIDENCE_GRADES, use),
    covers: covers === undefined ? null : parseEnumValue(EVIDENCE_GRADES, covers),
    description: description === undefined ? null : parseEnumValue(EVIDENCE_GRADES, description),
  };
}

function joinSentences(first: LocalizedText | null, second: LocalizedText | null): LocalizedText {
  if (first && second) {
    return { ja: first.ja + second.ja, en: `${first.en} ${second.en}` };
  }
  return first ?? second ?? { ja: '', en: '' };
}

function describeUses(mainUse: AdditiveUse | null, otherUseIds?: string[]): LocalizedText | null {
  if (otherUseIds === undefined) {
    return mainUse?.description ?? null;
  }
  const useNames = otherUseIds.map((useId) => getUse(useId).name);
  const ja = useNames.map((name) => name.ja).join('、');
  const en = useNames.map((name) => name.en.toLowerCase()).join(', ');
  return mainUse
    ? joinSentences(mainUse.description, {
        ja: `${ja}としても使われます。`,
        en: `Other uses: ${en}.`,
      })
    : { ja: `${ja}などとして使われます。`, en: `Its uses include: ${en}.` };
}

/** Orders the sources from the most specific to the most general. */
function collectSources(
  record: EntryRecord,
  kind: EntryKind,
  use: AdditiveUse | null,
  adiEvaluations: readonly AdiEvaluation[],
): Source[] {
  const sources = (record.sourceIds ?? EMPTY_LIST).map(getSource).concat(
    adiEvaluations.map((evaluation) => evaluation.source),
    use?.sources ?? EMPTY_LIST,
    getSource(SOURCE_ID_BY_KIND[kind]),
  );
  return deduplicateSources(sources);
}

export function buildEntry(record: EntryRecord, kind: EntryKind): DictionaryEntry {
  const evidence = parseEvidence(record.evidence);
  const mainUse = getUse(record.use);
  const sourcedUse = evidence.use === 'recalled' ? null : mainUse;
  const adiEvaluations = getAdiEvaluations(record.id);
  const evaluation = adiEvaluations.find(({ component }) => component === null);
  return {
    id: record.id,
    kind,
    names: record.names,
    spellingVariants: record.spellingVariants ?? EMPTY_LIST,
    kanaAliases: record.kanaAliases,
    englishName: record.englishName,
    englishAliases: record.englishAliases ?? EMPTY_LIST,
    insNumbers: record.insNumbers ?? EMPTY_LIST,
    purpose: mainUse.purpose,
    use: sourcedUse,
    isCollective: kind === 'collective',
    covers: record.covers ?? EMPTY_LIST,
    isCoversComplete: record.isCoversComplete ?? false,
    explanation: joinSentences(
      record.description ?? describeUses(sourcedUse, record.otherUses),
      kindDescriptions[kind],
    ),
    delistedOn: record.delistedOn ?? null,
    adiMgPerKg: evaluation?.adiMgPerKg ?? null,
    adiNote: evaluation?.adiMgPerKg === null ? evaluation.note : null,
    adiEvaluations,
    sources: collectSources(record, kind, sourcedUse, adiEvaluations),
    evidence,
  };
}
