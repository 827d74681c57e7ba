import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useTitleVariant } from '@/hooks/useTitleVariant';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, corners, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { useSheetMotion } from './useSheetMotion';
import { IconButton } from '../buttons/IconButton';

export interface SheetPanelProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called on a drag, a tap on the scrim, the close button or Android's back. Must clear `isOpen`. */
  onClose: () => void;
  title: string;
  /** A small line above the title. */
  overline?: ReactNode;
  /** A tile or avatar beside the title. */
  leading?: ReactNode;
  /** For a sheet whose actions do not include a way to close it. */
  hasCloseButton?: boolean;
  /** Pinned below the scrolling body. */
  actions?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  overline,
  leading,
  hasCloseButton = false,
  actions,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleVariant = useTitleVariant();
  const insets = useSafeAreaInsets();
  const scrimHandlers = useSingleTap(onClose);
  const { dragGesture, scrimStyle, panelStyle, onPanelLayout } = useSheetMotion(isOpen, onClose);
  const { hasOverflow, scrollViewProps } = useScrollOverflow(spacing.sm);

  return (
    // Touches are ignored during the exit animation, so a double tap runs an action once.
    <View style={[styles.fill, !isOpen && styles.ignoresTouches]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          testID="sheet-scrim"
          {...scrimHandlers}
          style={[styles.fill, { minHeight: Math.max(insets.top, spacing.xl) + spacing.screen }]}
        />
        <Animated.View
          onLayout={onPanelLayout}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, panelStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                {leading}
                <View style={styles.fill}>
                  {overline}
                  <AppText variant={titleVariant} role="heading">
                    {title}
                  </AppText>
                </View>
                {hasCloseButton && (
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                )}
              </View>
            </View>
          </GestureDetector>
          {/* The key returns the body to its top when the sheet moves on to another subject. */}
          <ScrollView
            key={title}
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {actions && (
            <View style={[styles.actions, hasOverflow && styles.divided]}>{actions}</View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  fill: { flex: 1 },
  ignoresTouches: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    ...corners.sheet,
    flexShrink: 1,
    width: '100%',
    maxWidth: contentColumn.maxWidth,
    alignSelf: 'center',
    backgroundColor: colors.background,
    // In the dark theme, the scrim and the panel are almost the same color.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    ...corners.full,
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginTop: spacing.sm,
    backgroundColor: colors.borderControl,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  actions: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderTopColor: colors.background,
    borderTopWidth: 1,
  },
  divided: { borderTopColor: colors.border },
}));
