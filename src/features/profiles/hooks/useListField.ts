import { useFormContext, useWatch } from 'react-hook-form';

import { playHaptic } from '@/device/haptics';
import type { AvoidList } from '@/domain/profile/profile';

import { useAvoidedItemName } from './useAvoidedItemName';

export interface ListFieldItem {
  /** Unique across all the lists. */
  key: string;
  value: string;
  name: string;
  remove: () => void;
}

interface ListField {
  values: string[];
  items: ListFieldItem[];
  toggleValue: (value: string) => void;
}

/** One of the profile form's avoid lists. Several components may use the same list. */
export function useListField(listName: keyof AvoidList): ListField {
  const getAvoidedItemName = useAvoidedItemName();
  const { getValues, setValue } = useFormContext<AvoidList>();
  const values: string[] = useWatch<AvoidList, keyof AvoidList>({ name: listName });

  function toggleValue(value: string): void {
    const currentValues: string[] = getValues(listName);
    const nextValues = currentValues.includes(value)
      ? currentValues.filter((other) => other !== value)
      : [...currentValues, value];
    playHaptic('selection');
    setValue(listName, nextValues, { shouldDirty: true });
  }

  const items = values.map((value) => ({
    key: `${listName}:${value}`,
    value,
    name: getAvoidedItemName(listName, value),
    remove: () => toggleValue(value),
  }));

  return { values, items, toggleValue };
}
