import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import type { IconComponent } from '@/components/icons/iconComponent';
import { createUseStyles } from '@/theme/createUseStyles';
import { getOutlinedSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { contentColumn, corners, iconSizes, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

export type ShutterState = 'starting' | 'ready' | 'busy' | 'locked';

/** How far the panel's rounded top covers the preview. */
export const PANEL_OVERLAP = corners.sheet.borderTopLeftRadius;

interface CaptureControlsProps {
  shutterState: ShutterState;
  bottomInset: number;
  onShutter: () => void;
  onChoosePhoto: () => void;
  onTypeText: (() => void) | undefined;
}

export function CaptureControls({
  shutterState,
  bottomInset,
  onShutter,
  onChoosePhoto,
  onTypeText,
}: CaptureControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.panel, { paddingBottom: bottomInset }]}>
      <View style={styles.row}>
        <View style={styles.side}>
          <SourceButton icon={ImageIcon} label={t('scan.fromPhoto')} onPress={onChoosePhoto} />
        </View>
        <Shutter state={shutterState} onPress={onShutter} />
        <View style={styles.side}>
          {onTypeText && (
            <SourceButton icon={KeyboardIcon} label={t('scan.typeText')} onPress={onTypeText} />
          )}
        </View>
      </View>
    </View>
  );
}

function Shutter({ state, onPress }: { state: ShutterState; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = state === 'locked' ? Lock : ScanText;

  return (
    <Touchable
      aria-label={t('scan.shutter')}
      aria-busy={state === 'busy'}
      accessibilityHint={state === 'locked' ? t('scan.lockedHint') : undefined}
      disabled={state === 'starting' || state === 'busy'}
      onPress={onPress}
    >
      <View style={[styles.shutterRing, state === 'starting' && styles.dimmed]}>
        <View style={styles.shutterCenter}>
          {state === 'busy' ? (
            <ActivityIndicator color={colors.onPrimary} />
          ) : (
            <Icon color={colors.onPrimary} size={iconSizes.tile} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

interface SourceButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
}

function SourceButton({ icon: Icon, label, onPress }: SourceButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sourceButton}>
      <View style={styles.sourceIcon}>
        <Icon color={colors.textPrimary} size={iconSizes.bar} />
      </View>
      <AppText variant="labelBold" align="center" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  panel: { ...corners.sheet, marginTop: -PANEL_OVERLAP, backgroundColor: colors.background },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.screen,
    paddingBottom: spacing.md,
  },
  side: { flex: 1, alignItems: 'center', paddingTop: 13 },
  shutterRing: {
    ...corners.full,
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderColor: colors.primary,
    borderWidth: 3,
  },
  shutterCenter: {
    ...corners.full,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  dimmed: { opacity: 0.35 },
  sourceButton: { alignItems: 'center', gap: spacing.xs },
  sourceIcon: {
    ...corners.full,
    ...getOutlinedSurface(colors),
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
