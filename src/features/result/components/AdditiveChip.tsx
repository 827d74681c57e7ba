import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/chips/Chip';
import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import { getEntry } from '@/domain/dictionary/entries';
import type { AdditiveMatch } from '@/domain/label/labelAnalysis';
import { getAdditiveLabel } from '@/domain/result/getAdditiveLabel';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, LARGE_FONT_SCALE } from '@/theme/tokens';

import { useDescribeItem } from '../hooks/useDescribeItem';

interface AdditiveChipProps {
  match: AdditiveMatch;
  hit: AvoidHit | undefined;
  onPress: () => void;
}

export function AdditiveChip({ match, hit, onPress }: AdditiveChipProps): ReactElement {
  const { t } = useTranslation();
  const { purposeColors } = useTheme();
  const styles = useStyles();
  const describeItem = useDescribeItem();
  const { name, printedText } = getAdditiveLabel(match, useLanguage());
  const isAvoided = hit !== undefined;

  function getTagText(): string | undefined {
    if (hit?.type === 'additive' && !hit.isCertain) {
      return t('result.additives.possible');
    }
    return getEntry(match.entryId).isCollective ? t('result.additives.collective') : undefined;
  }
  const tagText = getTagText();

  return (
    <Chip
      label={name}
      detail={printedText}
      colorPair={purposeColors[match.purpose]}
      isAvoided={isAvoided}
      aria-label={describeItem([name, printedText, tagText], isAvoided)}
      onPress={onPress}
      trailing={
        tagText !== undefined && (
          <View style={styles.tag}>
            <AppText variant="tag" color="textSecondary" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
              {tagText}
            </AppText>
          </View>
        )
      }
    />
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  tag: {
    ...corners.tag,
    paddingHorizontal: 6,
    paddingVertical: 1,
    backgroundColor: colors.surface,
  },
}));
