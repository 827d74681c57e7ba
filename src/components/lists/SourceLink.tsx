import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from '@/hooks/useOpenLink';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';

interface SourceLinkProps {
  title: string;
  detail: string;
  url: string;
}

export function SourceLink({ title, detail, url }: SourceLinkProps): ReactElement {
  const { colors } = useTheme();
  const openLink = useOpenLink();
  return (
    <Touchable role="link" onPress={() => openLink(url)} style={styles.row}>
      <Landmark color={colors.primary} size={iconSizes.regular} />
      <View style={styles.texts}>
        <AppText variant="labelBold" color="primary">
          {title}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <ExternalLink color={colors.textSecondary} size={iconSizes.small} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
