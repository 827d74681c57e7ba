import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { countAvoidedItems } from '@/domain/profile/profile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, fadeIn, iconSizes, spacing } from '@/theme/tokens';

import { HitBanner, type HitBannerProps } from './HitBanner';

function NoHitsBanner({ profile }: Pick<HitBannerProps, 'profile'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const title = t('result.banner.noHits', useProfileNameOptions(profile));
  const detail = t('result.banner.noHitsDetail');
  useAnnouncement(`${title}\n${detail}`);

  return (
    <View style={styles.banner}>
      <TextSearch color={colors.textPrimary} size={iconSizes.bar} />
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="label" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function EmptyListBanner({ onEditAvoidList }: { onEditAvoidList: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles.prompt]}>
      <AppText variant="bodyBold" style={styles.promptText}>
        {t('result.banner.emptyList')}
      </AppText>
      <Button
        size="small"
        variant="text"
        label={t('result.banner.register')}
        onPress={onEditAvoidList}
        style={styles.button}
      />
    </View>
  );
}

interface AvoidBannerProps extends HitBannerProps {
  onEditAvoidList: () => void;
}

export function AvoidBanner({
  onEditAvoidList,
  ...hitBannerProps
}: AvoidBannerProps): ReactElement {
  const { profile, hits } = hitBannerProps;
  const isListEmpty = countAvoidedItems(profile) === 0;

  return (
    <Animated.View key={profile.id} style={fadeIn}>
      {isListEmpty && <EmptyListBanner onEditAvoidList={onEditAvoidList} />}
      {!isListEmpty && hits.length === 0 && <NoHitsBanner profile={profile} />}
      {hits.length > 0 && <HitBanner {...hitBannerProps} />}
    </Animated.View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  banner: {
    ...corners.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surfaceSecondary,
  },
  texts: { flex: 1, gap: spacing.xs },
  prompt: { flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.section },
  promptText: { flexGrow: 1, flexBasis: 170 },
  button: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
}));
