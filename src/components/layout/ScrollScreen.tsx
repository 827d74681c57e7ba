import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardEvents,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, spacing } from '@/theme/tokens';

import { Screen } from './Screen';

interface ScrollScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned to the bottom, or to the top of the keyboard. */
  footer?: ReactNode;
  /** `bar` sets the footer off with a surface and a border; `plain` has a border only when the body scrolls. */
  footerVariant?: 'plain' | 'bar';
  /** Between the children. */
  gap?: number;
}

/** A screen whose body scrolls and keeps the focused field above the keyboard and the footer. */
export function ScrollScreen({
  header,
  footer,
  footerVariant = 'plain',
  gap = spacing.section,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { hasOverflow, scrollViewProps } = useScrollOverflow(spacing.lg);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  // The scroll view measures the field before the keyboard opens, and a screen can rearrange after that.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        {...scrollViewProps}
        bottomOffset={(footer ? footerHeight : 0) + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.body,
          { gap, paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[
            styles[footerVariant],
            hasOverflow && styles.divided,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  body: { ...contentColumn, flexGrow: 1, paddingTop: spacing.sm },
  footer: { ...contentColumn, gap: spacing.xs, paddingVertical: spacing.md },
  plain: {
    backgroundColor: colors.background,
    borderTopColor: colors.background,
    borderTopWidth: 1,
  },
  divided: { borderTopColor: colors.border },
  bar: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
}));
