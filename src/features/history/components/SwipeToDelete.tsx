import Trash2 from 'lucide-react-native/icons/trash-2';
import { type PropsWithChildren, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { playHaptic } from '@/device/haptics';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete: () => void;
  /** Lets the list close the row that was open before. */
  onSwipeStart: (swipeable: SwipeableMethods | null) => void;
}

export function SwipeToDelete({
  onDelete,
  onSwipeStart,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A covered button would still be a stop for the screen reader, which has the row's own action.
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => {
        setIsRevealed(true);
        onSwipeStart(swipeableRef.current);
      }}
      onSwipeableWillOpen={() => playHaptic('threshold')}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isRevealed && (
            <Touchable onPress={onDelete} style={styles.button}>
              <Trash2 color={colors.onError} size={iconSizes.bar} />
              <AppText variant="labelBold" color="onError" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
                {t('common.delete')}
              </AppText>
            </Touchable>
          )}
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  actions: { width: 90, paddingLeft: spacing.sm },
  button: {
    ...corners.card,
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.error,
  },
}));
