import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { ListRow } from '@/components/lists/ListRow';
import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { useTheme } from '@/theme/theme';
import { iconSizes } from '@/theme/tokens';

const SUBSCRIPTIONS_PAGE =
  Platform.OS === 'android'
    ? { storeName: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' }
    : { storeName: 'App Store', url: 'https://apps.apple.com/account/subscriptions' };

export function ManageSubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showSnackbar = useShowSnackbar();

  // Not the in-app browser: the system hands this URL to the store's app, which is signed in.
  function openSubscriptionsPage(): void {
    Linking.openURL(SUBSCRIPTIONS_PAGE.url).catch(() =>
      showSnackbar({ message: t('common.linkFailed') }),
    );
  }

  return (
    <ListRow
      role="link"
      title={t('premium.active.manage')}
      detail={t('premium.active.manageDetail', { storeName: SUBSCRIPTIONS_PAGE.storeName })}
      trailing={<ExternalLink color={colors.textSecondary} size={iconSizes.regular} />}
      onPress={openSubscriptionsPage}
    />
  );
}
