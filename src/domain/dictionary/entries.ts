import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import { buildEntry, type EntryRecord } from './buildEntry';
import classNames from './data/classNames.json';
import collectiveNames from './data/collectiveNames.json';
import designatedAdditives from './data/designatedAdditives.json';
import existingAdditives from './data/existingAdditives.json';
import generalFoodAdditives from './data/generalFoodAdditives.json';
import unlistedNames from './data/unlistedNames.json';
import useNames from './data/useNames.json';
import type { DictionaryEntry, EntryKind } from './dictionaryEntry';

function buildEntries(records: EntryRecord[], kind: EntryKind): DictionaryEntry[] {
  return records.map((record) => buildEntry(record, kind));
}

function groupIdsBySourcedUse(entries: DictionaryEntry[]): Map<string, string[]> {
  const entryIdsByUseId = new Map<string, string[]>();
  for (const { id, use } of entries) {
    if (use !== null) {
      const entryIds = entryIdsByUseId.get(use.id) ?? [];
      entryIds.push(id);
      entryIdsByUseId.set(use.id, entryIds);
    }
  }
  return entryIdsByUseId;
}

export const getAllEntries = createLazyGetter((): readonly DictionaryEntry[] => {
  const substances = [
    ...buildEntries(designatedAdditives, 'designated'),
    ...buildEntries(existingAdditives, 'existing'),
    ...buildEntries(generalFoodAdditives, 'generalFood'),
  ];
  const substanceIdsByUseId = groupIdsBySourcedUse(substances);
  const useNameRecords = useNames.map((record) => ({
    covers: substanceIdsByUseId.get(record.use),
    ...record,
  }));
  return [
    ...substances,
    ...buildEntries(classNames, 'class'),
    ...buildEntries(collectiveNames, 'collective'),
    ...buildEntries(useNameRecords, 'useName'),
    ...buildEntries(unlistedNames, 'unlisted'),
  ];
});

const getEntriesById = createLazyGetter(
  () => new Map(getAllEntries().map((entry) => [entry.id, entry])),
);

export function findEntry(entryId: string): DictionaryEntry | undefined {
  return getEntriesById().get(entryId);
}

export function getEntry(entryId: string): DictionaryEntry {
  const entry = findEntry(entryId);
  if (entry === undefined) {
    throw new Error(`entryId=${entryId} is not in the dictionary`);
  }
  return entry;
}

/** Counts the designated and existing additives. Entries of other kinds are counted apart. */
export function getListedAdditiveCount(): number {
  return designatedAdditives.length + existingAdditives.length;
}
