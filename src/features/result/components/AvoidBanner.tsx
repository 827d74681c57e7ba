import Flag from 'lucide-react-native/icons/flag';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconComponent } from '@/components/iconComponent';
import { countAvoidedItems } from '@/domain/profile/profile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useProfileNameOptions } from '@/hooks/useProfileNameOptions';
import { createUseStyles } from '@/theme/createUseStyles';
import { useTheme } from '@/theme/theme';
import { corners, durationsMs, iconSizes, spacing } from '@/theme/tokens';

import { HitBanner, type HitBannerProps } from './HitBanner';

const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.selection,
} as const;

interface NeutralBannerProps extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  detail?: string;
}

function NeutralBanner({ icon: Icon, title, detail, children }: NeutralBannerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement([title, detail].join('\n'));

  return (
    <View style={styles.banner}>
      <Icon color={colors.textPrimary} size={iconSizes.bar} />
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
        {children}
      </View>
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
  const { t } = useTranslation();
  const styles = useStyles();
  const { profile, hits } = hitBannerProps;
  const nameOptions = useProfileNameOptions(profile);

  function renderBanner(): ReactElement {
    if (hits.length > 0) {
      return <HitBanner {...hitBannerProps} />;
    }
    return countAvoidedItems(profile) > 0 ? (
      <NeutralBanner
        icon={TextSearch}
        title={t('result.banner.noHits', nameOptions)}
        detail={t('result.banner.noHitsDetail')}
      />
    ) : (
      <NeutralBanner icon={Flag} title={t('result.banner.emptyList')}>
        <Button
          size="small"
          variant="text"
          label={t('result.banner.register')}
          onPress={onEditAvoidList}
          style={styles.button}
        />
      </NeutralBanner>
    );
  }

  return (
    <Animated.View key={profile.id} style={FADE_IN}>
      {renderBanner()}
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
  button: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.surface,
  },
}));
