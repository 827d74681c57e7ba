import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/chips/Chip';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import { createUseStyles } from '@/theme/createUseStyles';
import { getOutlinedSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { iconSizes } from '@/theme/tokens';

interface AvoidChipProps {
  name: string;
  onPress: () => void;
}

/** One of a fixed set of choices. */
export function CheckboxAvoidChip({
  name,
  isAvoided,
  onPress,
}: AvoidChipProps & { isAvoided: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Chip
      role="checkbox"
      aria-label={name}
      aria-checked={isAvoided}
      label={name}
      icon={isAvoided ? AvoidFlag : undefined}
      onPress={onPress}
      style={isAvoided ? styles.avoided : styles.unselected}
    />
  );
}

/** An avoided item that a press removes. */
export function RemovableAvoidChip({ name, onPress }: AvoidChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Chip
      aria-label={t('profiles.removeItem', { name })}
      label={name}
      icon={AvoidFlag}
      trailing={<X color={colors.textPrimary} size={iconSizes.small} />}
      onPress={onPress}
      style={styles.avoided}
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  unselected: getOutlinedSurface(colors),
  avoided: {
    backgroundColor: colors.highlightContainer,
    borderColor: colors.highlightBorder,
    borderWidth: 1,
  },
}));
