import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { BillingNotice } from './BillingNotice';
import { SubscriptionStatusCard } from './SubscriptionStatusCard';
import { useBillingActions } from '../hooks/useBillingActions';
import { useEntitlementRefreshOnMount } from '../hooks/useEntitlementRefresh';

/** The top of Settings: the subscription's status, and Restore purchases. */
export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { activeOperation, noticeType, restorePurchases } = useBillingActions();
  useEntitlementRefreshOnMount();

  return (
    <View style={styles.section}>
      <SubscriptionStatusCard />
      <ListCard>
        <ListRow
          icon={RotateCcw}
          title={t('premium.restore')}
          trailing={
            activeOperation === 'restore' ? <ActivityIndicator color={colors.primary} /> : null
          }
          onPress={restorePurchases}
        />
      </ListCard>
      {noticeType !== null && <BillingNotice type={noticeType} />}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
