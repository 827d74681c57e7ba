import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import type { TrackingPermission } from '@/services/tracking/trackingPermission';

import { useTrackingStatus } from '../hooks/useTrackingStatus';

export function TrackingRow({ permission }: { permission: TrackingPermission }): ReactElement {
  const { t } = useTranslation();
  const { trackingStatus, changeStatus } = useTrackingStatus(permission);
  return (
    <ListRow
      icon={SlidersHorizontal}
      title={t('settings.tracking')}
      value={t(`settings.trackingStatuses.${trackingStatus}`)}
      onPress={() => void changeStatus()}
    />
  );
}
