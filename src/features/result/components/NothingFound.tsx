import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

export function NothingFound(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <TextSearch color={colors.textSecondary} size={iconSizes.regular} />
      <AppText variant="label" style={styles.text}>
        {t('result.nothingFound')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  text: { flex: 1 },
});
