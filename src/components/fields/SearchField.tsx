import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

import { InputBox } from './InputBox';
import { IconButton } from '../buttons/IconButton';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Search color={colors.textSecondary} size={iconSizes.regular} />}
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearSearch')}
            colorPair={{ foreground: colors.textSecondary, container: colors.surface }}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { ...corners.full, minHeight: 48, paddingRight: spacing.xxs },
});
