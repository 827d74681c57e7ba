import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { PURPOSE_ICONS } from '@/components/icons/purposeIcons';
import { Magnifier } from '@/components/illustrations/Magnifier';
import { Card } from '@/components/layout/Card';
import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { getItemName } from '@/domain/dictionary/getItemName';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { type AvoidList, EMPTY_PROFILE_DETAILS } from '@/domain/profile/profile';
import { AnnotatedText } from '@/features/result';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, spacing } from '@/theme/tokens';

const EXAMPLE_TEXT = '小麦粉、砂糖、全粉乳、食塩／乳化剤、酸味料、着色料（クチナシ）';
const EXAMPLE_AVOID_LIST: AvoidList = { ...EMPTY_PROFILE_DETAILS, avoidAllergenIds: ['milk'] };

/** An example label, analyzed and annotated as a scan would be. */
export function ResultPreview(): ReactElement {
  const { t } = useTranslation();
  const { colors, purposeColors } = useTheme();
  const styles = useStyles();
  const language = useLanguage();
  const [analysis] = useState(() => analyzeLabel(EXAMPLE_TEXT));
  const hits = findAvoidHits(analysis, EXAMPLE_AVOID_LIST);
  const [additive] = analysis.additives;

  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.welcome.previewLabel')}
      style={styles.preview}
    >
      <Card style={styles.label}>
        <AppText variant="labelBold" color="textSecondary">
          {t('onboarding.welcome.previewHeading')}
        </AppText>
        <AnnotatedText analysis={analysis} hits={hits} />
      </Card>
      <View style={styles.chips}>
        <ChipList>
          {hits.map(({ id }) => (
            <Chip key={id} label={getItemName(id, language)} isAvoided />
          ))}
          {additive && (
            <Chip
              label={getItemName(additive.entryId, language)}
              icon={PURPOSE_ICONS[additive.purpose]}
              colorPair={{
                foreground: purposeColors[additive.purpose].foreground,
                container: colors.surface,
              }}
            />
          )}
        </ChipList>
      </View>
      <View style={styles.badge}>
        <AppText variant="bodyBold" color="onPrimary" allowFontScaling={false}>
          {t('onboarding.welcome.previewBadge')}
        </AppText>
      </View>
      <View style={styles.magnifier}>
        <Svg width="100%" height="100%" viewBox="0 0 98 98">
          <Magnifier transform="translate(40 40)" frameColor={colors.primary} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  preview: {
    ...corners.card,
    gap: spacing.md,
    padding: spacing.screen,
    paddingBottom: spacing.lg,
    backgroundColor: colors.primaryContainer,
  },
  label: {
    ...corners.field,
    // Leaves 11 characters a line, so that no word of the example is split.
    width: 222,
    paddingRight: spacing.xl,
    paddingVertical: spacing.md,
    transform: [{ rotate: '-3deg' }],
  },
  chips: { paddingLeft: spacing.sm },
  badge: {
    ...corners.field,
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: colors.primary,
    transform: [{ rotate: '5deg' }],
  },
  magnifier: {
    position: 'absolute',
    top: '39%',
    right: '3%',
    width: '31%',
    maxWidth: 120,
    aspectRatio: 1,
  },
}));
