import { useIsFocused } from '@react-navigation/native';
import { type PermissionResponse, PermissionStatus } from 'expo';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/services/servicesContext';

export type CameraProblem = 'notAsked' | 'denied' | 'failed';

interface CameraAccess {
  /** True only with permission, on the focused screen, while the app is active. */
  canRun: boolean;
  problem: CameraProblem | null;
  resolveProblem: () => void;
  reportFailure: () => void;
}

const PERMISSION_PROBLEMS: Record<PermissionStatus, CameraProblem | null> = {
  [PermissionStatus.GRANTED]: null,
  [PermissionStatus.UNDETERMINED]: 'notAsked',
  [PermissionStatus.DENIED]: 'denied',
};

/** Android reports an expired "Only this time" grant as denied, although it would prompt again. */
function getPermissionProblem(
  { status, canAskAgain }: PermissionResponse,
  hasRequested: boolean,
): CameraProblem | null {
  const canPrompt = Platform.OS === 'android' && canAskAgain && !hasRequested;
  return status === PermissionStatus.DENIED && canPrompt ? 'notAsked' : PERMISSION_PROBLEMS[status];
}

export function useCameraAccess(): CameraAccess {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const showSnackbar = useShowSnackbar();
  const isAppActive = useIsAppActive();
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const [hasFailed, setHasFailed] = useState(false);
  const [hasRequested, setHasRequested] = useState(false);
  const problem = hasFailed
    ? 'failed'
    : permission && getPermissionProblem(permission, hasRequested);

  // The permission can change in the system settings, or on the other camera screen.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isAppActive && isFocused) {
      getPermission().catch(() => setHasFailed(true));
    }
  }, [isAppActive, isFocused, getPermission]);

  function resolveProblem(): void {
    if (problem === 'denied') {
      openSystemSettings().catch(() => showSnackbar({ message: t('common.systemSettingsFailed') }));
    } else {
      setHasFailed(false);
      requestPermission().then(
        () => setHasRequested(true),
        () => setHasFailed(true),
      );
    }
  }

  return {
    canRun: isAppActive && isFocused && permission !== null && problem === null,
    problem,
    resolveProblem,
    reportFailure: () => setHasFailed(true),
  };
}
