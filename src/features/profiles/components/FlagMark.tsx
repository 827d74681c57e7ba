import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes } from '@/theme/tokens';

/** The checkbox mark of a row that can be put on the avoid list. */
export function FlagMark({ isAvoided }: { isAvoided: boolean }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return isAvoided ? (
    <View style={[styles.mark, styles.avoided]}>
      <AvoidFlag color={colors.onHighlight} size={iconSizes.regular} />
    </View>
  ) : (
    <View style={[styles.mark, styles.unselected]}>
      <Flag color={colors.textSecondary} size={iconSizes.regular} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  mark: { ...corners.full, width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  avoided: { backgroundColor: colors.highlight },
  unselected: { borderColor: colors.border, borderWidth: 1 },
}));
