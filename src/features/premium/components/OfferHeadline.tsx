import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconText } from '@/components/icons/IconText';
import { createUseStyles } from '@/theme/createUseStyles';
import { spacing } from '@/theme/tokens';

export function OfferHeadline(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View accessible role="heading">
        <AppText variant="display">{t('premium.headline.lead')}</AppText>
        <View style={styles.line}>
          <View>
            <View style={styles.underline} />
            <AppText variant="display">{t('premium.headline.emphasis')}</AppText>
          </View>
          <AppText variant="display">{t('premium.headline.ending')}</AppText>
        </View>
      </View>
      <IconText icon={InfinityIcon} iconSize="regular" iconColor="primary" color="textSecondary">
        {t('premium.benefit')}
      </IconText>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  line: { flexDirection: 'row' },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 3,
    height: 12,
    backgroundColor: colors.primaryContainer,
  },
}));
