import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { fixedColors } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, LARGE_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { QuotaSheet } from './QuotaSheet';
import { useScanAllowance } from '../hooks/useScanAllowance';

interface QuotaPillProps {
  /** `camera` is drawn over the preview. */
  variant: 'camera' | 'plain';
}

/** The counter of free scans, which Premium hides. Pressing it explains the rule. */
export function QuotaPill({ variant }: QuotaPillProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrowWindow = useIsNarrowWindow();
  const { remainingScanCount } = useScanAllowance();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { foreground, container } =
    variant === 'camera'
      ? { foreground: fixedColors.onCameraControl, container: fixedColors.cameraControl }
      : { foreground: colors.textPrimary, container: colors.surfaceSecondary };

  return (
    <>
      {remainingScanCount !== null && (
        <Touchable
          onPress={() => setIsSheetOpen(true)}
          style={[styles.pill, { backgroundColor: container }]}
        >
          {!isNarrowWindow && <Ticket color={foreground} size={iconSizes.small} />}
          <AppText
            variant="labelBold"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={[styles.label, { color: foreground }]}
          >
            {t('premium.quota.remainingToday', { count: remainingScanCount })}
          </AppText>
        </Touchable>
      )}
      <QuotaSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...corners.full,
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
