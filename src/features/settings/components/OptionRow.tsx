import { type ReactElement, useState } from 'react';

import type { IconComponent } from '@/components/icons/iconComponent';
import { ListRow } from '@/components/lists/ListRow';
import { OptionSheet } from '@/components/sheet/OptionSheet';

interface OptionRowProps<Value extends string> {
  icon: IconComponent;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** A row that shows the selected value and opens a sheet to change it. */
export function OptionRow<Value extends string>({
  icon,
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        selectedValue={selectedValue}
        onSelect={onSelect}
      />
    </>
  );
}
