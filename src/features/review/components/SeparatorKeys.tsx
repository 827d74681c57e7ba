import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { createUseStyles } from '@/theme/createUseStyles';
import { getOutlinedSurface } from '@/theme/surfaces';
import { corners, LARGE_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

const KEYS = [
  { name: 'comma', character: '、' },
  { name: 'slash', character: '／' },
  { name: 'openBracket', character: '（' },
  { name: 'closeBracket', character: '）' },
] as const;

export function SeparatorKeys({
  onInsert,
}: {
  onInsert: (character: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary">
        {t('review.typed.separators')}
      </AppText>
      <View style={styles.keys}>
        {KEYS.map(({ name, character }) => (
          <Touchable
            key={name}
            isRepeatable
            aria-label={t(`review.typed.keys.${name}`)}
            onPress={() => onInsert(character)}
            style={styles.key}
          >
            <AppText variant="heading" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
              {character}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  keys: { flexDirection: 'row', flexGrow: 1, maxWidth: 232, gap: 6 },
  key: {
    ...corners.chip,
    ...getOutlinedSurface(colors),
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
