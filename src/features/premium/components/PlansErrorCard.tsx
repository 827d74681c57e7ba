import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import type { IconComponent } from '@/components/icons/iconComponent';
import { IconTile } from '@/components/icons/IconTile';
import { Card } from '@/components/layout/Card';
import { StatusMessage } from '@/components/status/StatusMessage';
import { spacing } from '@/theme/tokens';

import type { PlansErrorReason } from '../hooks/usePlans';

const REASON_ICONS: Record<PlansErrorReason, IconComponent> = {
  offline: WifiOff,
  storeUnavailable: Store,
  failed: CloudOff,
};

interface PlansErrorCardProps {
  reason: PlansErrorReason;
  onRetry: () => void;
}

export function PlansErrorCard({ reason, onRetry }: PlansErrorCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon={REASON_ICONS[reason]} size={52} />
      <StatusMessage
        title={t(`premium.plansErrors.${reason}.title`)}
        detail={t(`premium.plansErrors.${reason}.detail`)}
      />
      <Button
        variant="secondary"
        size="small"
        icon={RotateCw}
        label={t('premium.reloadPlans')}
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.section },
});
