import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import { getItemName } from '@/domain/dictionary/getItemName';
import type { Profile } from '@/domain/profile/profile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, LARGE_FONT_SCALE, spacing } from '@/theme/tokens';

/** More chips than this take the banner's whole width, below the count. */
const MAX_CHIPS_BESIDE_COUNT = 2;

export interface HitBannerProps {
  profile: Profile;
  hits: AvoidHit[];
  onOpenCard: (itemId: string) => void;
}

export function HitBanner({ profile, hits, onOpenCard }: HitBannerProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const areChipsBesideCount =
    hits.length <= MAX_CHIPS_BESIDE_COUNT && !isLargeText && !isNarrowWindow;
  const title = t('result.banner.title', useProfileNameOptions(profile));
  const summary = `${title} ${t('common.itemCount', { count: hits.length })}`;

  function getHitLabel(hit: AvoidHit): string {
    if (hit.type === 'word') {
      return hit.word;
    }
    const name = getItemName(hit.id, language);
    if (hit.type === 'additive') {
      return hit.isCertain ? name : t('result.hitLabels.possible', { name });
    }
    const { matchType } = hit.match;
    return matchType === 'declared' ? name : t(`result.hitLabels.${matchType}`, { name });
  }

  useAnnouncement(formatList([summary, ...hits.map(getHitLabel)]));

  const chips = (
    <ChipList>
      {hits.map((hit) => (
        <Chip
          key={hit.id}
          isAvoided
          size="small"
          label={getHitLabel(hit)}
          // The heading already says that these are avoided.
          aria-label={getHitLabel(hit)}
          onPress={hit.type === 'word' ? undefined : () => onOpenCard(hit.id)}
        />
      ))}
    </ChipList>
  );

  return (
    <View style={styles.banner}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading" aria-label={summary}>
            {title}
          </AppText>
          {areChipsBesideCount && chips}
        </View>
        <View aria-hidden style={styles.count}>
          <AppText variant="metric">{hits.length}</AppText>
          <AppText variant="bodyBold" maxFontSizeMultiplier={LARGE_FONT_SCALE}>
            {t('result.banner.unit', { count: hits.length })}
          </AppText>
        </View>
      </View>
      {!areChipsBesideCount && chips}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    ...corners.card,
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.highlightContainer,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.sm },
  count: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));
