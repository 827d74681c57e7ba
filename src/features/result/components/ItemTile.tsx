import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, spacing } from '@/theme/tokens';

interface ItemTileProps {
  name: string;
  /** The label's own words. */
  printedText: string;
  isAvoided: boolean;
  tag?: ReactNode;
}

/** The content of an allergen's or an own word's tile. */
export function ItemTile({ name, printedText, isAvoided, tag }: ItemTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, isAvoided && styles.avoided]}>
      <View style={styles.header}>
        <View style={styles.title}>
          {isAvoided && <AvoidFlag color={colors.textPrimary} size={iconSizes.small} />}
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
        </View>
        {tag}
      </View>
      <AppText variant="footnote" color="textSecondary">
        {printedText}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tile: {
    ...corners.field,
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderColor: colors.background,
    borderWidth: 1.5,
  },
  avoided: { backgroundColor: colors.highlightContainer, borderColor: colors.highlightBorder },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
