import { type ReactElement, useRef } from 'react';

import { ChipList } from '@/components/ChipList';

import { RemovableAvoidChip } from './AvoidChip';
import type { ListFieldItem } from '../hooks/useListField';

const DOUBLE_TAP_INTERVAL_MS = 300;

export function RemovableChipList({ items }: { items: ListFieldItem[] }): ReactElement | null {
  const lastRemovalTimeRef = useRef(-Infinity);

  // The next chip moves under the finger, so the second press of a double tap would remove it too.
  function removeItem(item: ListFieldItem, pressTime: number): void {
    if (pressTime - lastRemovalTimeRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastRemovalTimeRef.current = pressTime;
      item.remove();
    }
  }

  if (items.length === 0) {
    return null;
  }
  return (
    <ChipList>
      {items.map((item) => (
        <RemovableAvoidChip
          key={item.key}
          name={item.name}
          onPress={() => removeItem(item, performance.now())}
        />
      ))}
    </ChipList>
  );
}
