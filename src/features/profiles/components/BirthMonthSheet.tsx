import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { BottomSheet, type BottomSheetProps } from '@/components/sheet/BottomSheet';

import { MonthPicker } from './MonthPicker';

interface BirthMonthSheetProps extends Pick<BottomSheetProps, 'isOpen' | 'onClose'> {
  birthMonth: string | null;
  onSelect: (birthMonth: string | null) => void;
}

export function BirthMonthSheet({
  birthMonth,
  onSelect,
  ...sheetProps
}: BirthMonthSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      {...sheetProps}
      title={t('profiles.birthMonth.title')}
      hasCloseButton
      actions={
        birthMonth !== null && (
          <Button
            label={t('profiles.birthMonth.clear')}
            variant="text"
            size="small"
            onPress={() => onSelect(null)}
          />
        )
      }
    >
      <AppText variant="label" color="textSecondary">
        {t('profiles.birthMonth.hint')}
      </AppText>
      <MonthPicker birthMonth={birthMonth} onSelect={onSelect} />
    </BottomSheet>
  );
}
