import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import type { TrackingStatus } from '@/domain/settings/settings';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useServices } from '@/services/servicesContext';
import type { TrackingPermission } from '@/services/tracking/trackingPermission';

interface TrackingSetting {
  trackingStatus: TrackingStatus;
  changeStatus: () => Promise<void>;
}

/** The stored status, read again from the system whenever the app returns to the foreground. */
export function useTrackingStatus(permission: TrackingPermission): TrackingSetting {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const showSnackbar = useShowSnackbar();
  const updateSettings = useUpdateSettings();
  const trackingStatus = useSetting('trackingStatus');
  const isAppActive = useIsAppActive();

  function storeStatus(status: TrackingStatus): void {
    if (status !== trackingStatus) {
      updateSettings({ trackingStatus: status });
    }
  }

  const refreshStatus = useEffectEvent(() => {
    // The stored status is kept when `getStatus` rejects.
    permission.getStatus().then(storeStatus, () => undefined);
  });
  useEffect(() => {
    if (isAppActive) {
      refreshStatus();
    }
  }, [isAppActive]);

  async function changeStatus(): Promise<void> {
    try {
      // The system prompts once for each installation. After that, only its settings change the answer.
      if (trackingStatus === 'notAsked') {
        storeStatus(await permission.requestPermission());
      } else {
        await openSystemSettings();
      }
    } catch {
      showSnackbar({ message: t('common.systemSettingsFailed') });
    }
  }

  return { trackingStatus, changeStatus };
}
