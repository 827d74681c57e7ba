import Cake from 'lucide-react-native/icons/cake';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/lists/ListRow';
import { parseBirthMonth } from '@/domain/profile/birthMonth';
import type { ProfileFormValues } from '@/domain/profile/profileForm';
import { useFormatDate } from '@/i18n/useFormatDate';
import { createUseStyles } from '@/theme/createUseStyles';
import { getFieldSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { BirthMonthSheet } from './BirthMonthSheet';
import { FormFieldError } from './FormFieldError';

export function BirthMonthField(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const formatDate = useFormatDate();
  const { clearErrors } = useFormContext<ProfileFormValues>();
  const { field } = useController<ProfileFormValues, 'birthMonth'>({ name: 'birthMonth' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectBirthMonth(birthMonth: string | null): void {
    clearErrors('birthMonth');
    field.onChange(birthMonth);
    setIsSheetOpen(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.box}>
        <ListRow
          icon={Cake}
          title={t('profiles.birthMonth.label')}
          value={
            field.value === null
              ? t('profiles.birthMonth.notSet')
              : formatDate(parseBirthMonth(field.value), 'yearMonth')
          }
          trailing={<ChevronDown color={colors.textSecondary} size={iconSizes.regular} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <FormFieldError name="birthMonth" />
      <BirthMonthSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        birthMonth={field.value}
        onSelect={selectBirthMonth}
      />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  box: {
    ...getFieldSurface(colors),
    paddingVertical: 1,
  },
}));
