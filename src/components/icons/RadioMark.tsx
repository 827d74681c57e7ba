import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes } from '@/theme/tokens';

import { AppText } from '../AppText';

interface RadioMarkProps {
  isSelected: boolean;
  /** Shown instead of the check mark. */
  ordinal?: number;
}

export function RadioMark({ isSelected, ordinal }: RadioMarkProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  if (!isSelected) {
    return <View style={[styles.mark, styles.unselected]} />;
  }
  return (
    <View style={[styles.mark, styles.selected]}>
      {ordinal === undefined ? (
        <Check color={colors.onPrimary} size={iconSizes.small} strokeWidth={3} />
      ) : (
        <AppText variant="labelBold" color="onPrimary" allowFontScaling={false}>
          {ordinal}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  mark: { ...corners.full, width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: colors.primary },
  unselected: { borderWidth: 1.5, borderColor: colors.borderControl },
}));
