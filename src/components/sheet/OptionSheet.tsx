import type { ReactElement, ReactNode } from 'react';

import { playHaptic } from '@/device/haptics';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { RadioMark } from '../icons/RadioMark';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';

interface OptionSheetProps<Value extends string> extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  options: { value: Value; label: string; leading?: ReactNode }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    playHaptic('selection');
    onSelect(value);
    sheetProps.onClose();
  }

  return (
    <BottomSheet {...sheetProps} hasCloseButton>
      <ListCard>
        {options.map(({ value, label, leading }) => (
          <ListRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            aria-label={label}
            title={label}
            leading={leading}
            trailing={<RadioMark isSelected={value === selectedValue} />}
            onPress={() => selectOption(value)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
