import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { Source } from '@/domain/dictionary/sources';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

export function SourceLink({ source }: { source: Source }): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const openLink = useOpenLink();

  return (
    <Touchable role="link" onPress={() => void openLink(source.url)} style={styles.link}>
      <Landmark color={colors.primary} size={iconSizes.regular} />
      <View style={styles.texts}>
        <AppText variant="labelBold" color="primary">
          {source.title[language]}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {source.body[language]}
        </AppText>
      </View>
      <ExternalLink color={colors.textSecondary} size={iconSizes.small} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 9 },
  texts: { flex: 1 },
});
