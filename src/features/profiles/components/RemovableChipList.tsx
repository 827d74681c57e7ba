import type { ReactElement } from 'react';

import { ChipList } from '@/components/chips/ChipList';

import { RemovableAvoidChip } from './AvoidChip';
import type { ListFieldItem } from '../hooks/useListField';

export function RemovableChipList({ items }: { items: ListFieldItem[] }): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <ChipList>
      {items.map((item) => (
        <RemovableAvoidChip key={item.key} name={item.name} onPress={item.remove} />
      ))}
    </ChipList>
  );
}
