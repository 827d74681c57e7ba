import debounce from 'lodash.debounce';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

import { InputBox } from './InputBox';
import { IconButton } from '../buttons/IconButton';

const DEBOUNCE_DELAY_MS = 200;

interface SearchFieldProps {
  placeholder: string;
  /** Called after a pause in typing, and at once when the field is cleared. */
  onQueryChange: (query: string) => void;
}

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function SearchField({ placeholder, onQueryChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const reportQuery = useMemo(() => debounce(onQueryChange, DEBOUNCE_DELAY_MS), [onQueryChange]);

  useEffect(() => reportQuery.cancel, [reportQuery]);

  function changeText(newText: string): void {
    setText(newText);
    reportQuery(newText);
    if (newText === '') {
      reportQuery.flush();
    }
  }

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      autoCapitalize="none"
      enterKeyHint="search"
      boxStyle={styles.box}
      leading={<Search color={colors.textSecondary} size={iconSizes.regular} />}
      trailing={
        text !== '' && (
          <IconButton
            icon={CircleX}
            label={t('common.clearSearch')}
            colorPair={{ foreground: colors.textSecondary, container: colors.surface }}
            onPress={() => changeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { ...corners.full, minHeight: 48, paddingRight: spacing.xxs },
});
