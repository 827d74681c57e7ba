import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ColorPair } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { TextLink } from '../buttons/TextLink';
import type { IconComponent } from '../icons/iconComponent';

interface InlineNoticeProps {
  title: string;
  detail?: string;
  /** `error` is for a failed action only. Being offline, and anything about food, is neutral. */
  tone?: 'neutral' | 'error';
  icon?: IconComponent;
  /** Replaces the tone's colors. */
  colorPair?: ColorPair;
  action?: { label: string; onPress: () => void };
  /** False for a permanent hint, which the screen reader reaches in reading order. */
  isAnnounced?: boolean;
}

export function InlineNotice({
  title,
  detail,
  tone = 'neutral',
  icon: Icon = tone === 'error' ? CircleAlert : Info,
  colorPair,
  action,
  isAnnounced = true,
}: InlineNoticeProps): ReactElement {
  const { colors } = useTheme();
  const toneColors = {
    neutral: { foreground: colors.textPrimary, container: colors.surfaceSecondary },
    error: { foreground: colors.error, container: colors.errorContainer },
  };
  const { foreground, container } = colorPair ?? toneColors[tone];
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: container }]}>
      <Icon color={foreground} size={iconSizes.regular} />
      <View style={styles.texts}>
        <AppText variant="labelBold" style={{ color: foreground }}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" style={{ color: foreground }}>
            {detail}
          </AppText>
        )}
        {action && (
          <TextLink
            {...action}
            variant="labelBold"
            style={styles.action}
            labelStyle={{ color: foreground }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { ...corners.field, flexDirection: 'row', gap: 10, padding: spacing.md },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
