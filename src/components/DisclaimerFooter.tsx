import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { iconSizes, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export function DisclaimerFooter(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      <Eye color={colors.textPrimary} size={iconSizes.small} />
      <AppText variant="labelBold" maxFontSizeMultiplier={LARGE_FONT_SCALE} style={styles.text}>
        {t('common.checkActualLabel')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
