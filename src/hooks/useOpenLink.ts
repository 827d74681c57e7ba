import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { checkIsOffline } from '@/device/connectivity';

/** Opens a URL in the in-app browser, or says why it cannot. */
export function useOpenLink(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();

  return async (url) => {
    try {
      if (await checkIsOffline()) {
        showSnackbar({ message: t('common.needsConnection') });
      } else {
        await openBrowserAsync(url);
      }
    } catch {
      showSnackbar({ message: t('common.linkFailed') });
    }
  };
}
