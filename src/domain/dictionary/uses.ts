import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import type { LocalizedText } from '@/domain/language';

import useRecords from './data/uses.json';
import { parseEnumValue } from './parseEnumValue';
import { PURPOSES, type Purpose } from './purpose';
import { getSource, type Source } from './sources';

/** What an additive is used as. Several uses (発色剤, 膨張剤) share the purpose `other`. */
export interface AdditiveUse {
  id: string;
  purpose: Purpose;
  name: LocalizedText;
  description: LocalizedText;
  sources: readonly Source[];
}

const getUsesById = createLazyGetter(
  () =>
    new Map<string, AdditiveUse>(
      Object.entries(useRecords).map(([id, { purpose, name, description, sourceIds }]) => [
        id,
        {
          id,
          purpose: parseEnumValue(PURPOSES, purpose),
          name,
          description,
          sources: sourceIds.map(getSource),
        },
      ]),
    ),
);

export function getUse(useId: string): AdditiveUse {
  const use = getUsesById().get(useId);
  if (use === undefined) {
    throw new Error(`useId=${useId} is not in uses.json`);
  }
  return use;
}
