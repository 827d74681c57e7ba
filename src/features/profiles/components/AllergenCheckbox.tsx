import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import type { IconComponent } from '@/components/icons/iconComponent';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { createUseStyles } from '@/theme/createUseStyles';
import { getOutlinedSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

const LONG_KATAKANA_PATTERN = /^[ァ-ー]{6,}$/;

interface AllergenCheckboxProps {
  name: string;
  icon: IconComponent;
  isAvoided: boolean;
  onPress: () => void;
}

export function AllergenCheckbox({
  name,
  icon: Icon,
  isAvoided,
  onPress,
}: AllergenCheckboxProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  // In a narrow window, カシューナッツ fits one of three columns only in the smallest type.
  const usesSmallestType = useIsNarrowWindow() && !isLargeText;

  return (
    <Touchable
      role="checkbox"
      aria-label={name}
      aria-checked={isAvoided}
      onPress={onPress}
      style={[
        styles.tile,
        isLargeText ? styles.halfWidth : styles.thirdWidth,
        isAvoided && styles.avoided,
      ]}
    >
      <Icon
        color={isAvoided ? colors.textPrimary : colors.primary}
        size={iconSizes.tile}
        strokeWidth={1.6}
      />
      <AppText
        variant={usesSmallestType ? 'tag' : 'labelBold'}
        align="center"
        style={LONG_KATAKANA_PATTERN.test(name) && styles.condensed}
      >
        {name}
      </AppText>
      {isAvoided && (
        <View style={styles.flag}>
          <AvoidFlag color={colors.textPrimary} size={iconSizes.tiny} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tile: {
    ...corners.field,
    ...getOutlinedSurface(colors),
    flexGrow: 1,
    minHeight: 78,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  condensed: { letterSpacing: -1 },
  thirdWidth: { flexBasis: '30%' },
  halfWidth: { flexBasis: '45%' },
  avoided: {
    backgroundColor: colors.highlightContainer,
    borderColor: colors.highlightBorder,
    borderWidth: 1.5,
  },
  flag: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
