import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AvoidFlag } from '@/components/icons/AvoidFlag';
import type { ComparisonCell } from '@/domain/comparison/compareLabels';
import { createUseStyles } from '@/theme/createUseStyles';
import { getDashedOutline } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { corners, spacing } from '@/theme/tokens';

export function PresenceMark({ cell }: { cell: ComparisonCell | null }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (cell === null) {
    return <AppText color="textSecondary">{t('comparison.dash')}</AppText>;
  }

  const { presence, isAvoided } = cell;
  const isDeclared = presence === 'declared';
  return (
    <View
      style={[
        styles.mark,
        isDeclared ? styles.declared : styles.indirect,
        isAvoided && styles.avoided,
      ]}
    >
      {isAvoided && <AvoidFlag color={colors.onHighlight} size={12} />}
      <AppText
        variant={isDeclared && !isAvoided ? 'label' : 'labelBold'}
        color={isAvoided ? 'onHighlight' : 'textPrimary'}
        align="center"
        style={styles.text}
      >
        {t(`comparison.presence.${presence}`)}
      </AppText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  mark: {
    ...corners.chip,
    minHeight: 30,
    minWidth: 46,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingVertical: spacing.xs,
  },
  declared: { paddingHorizontal: 10, backgroundColor: colors.surfaceSecondary },
  indirect: { ...getDashedOutline(colors), paddingHorizontal: 6 },
  avoided: { backgroundColor: colors.highlight, borderColor: colors.onHighlight },
  text: { flexShrink: 1 },
}));
