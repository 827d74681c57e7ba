import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { AppMark } from '@/components/illustrations/AppMark';
import { Card } from '@/components/layout/Card';
import { getSubscriptionStatus } from '@/domain/billing/subscriptionStatus';
import { useCurrentMinute } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useFormatDate } from '@/i18n/useFormatDate';
import type { RootNavigation } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';
import { spacing } from '@/theme/tokens';

import { useScanAllowance } from '../hooks/useScanAllowance';

export function SubscriptionStatusCard(): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const navigation = useNavigation<RootNavigation>();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const { entitlement, isStale } = useStore(useStores().entitlement);
  const { remainingScanCount } = useScanAllowance();
  const { phase, periodEndsAt } = getSubscriptionStatus(entitlement, useCurrentMinute());
  const { isPremium, plan, checkedAt } = entitlement;

  const detailLines = [
    remainingScanCount !== null && t('premium.quota.remainingToday', { count: remainingScanCount }),
    plan !== null && t(`premium.plans.${plan}.fullName`),
    periodEndsAt !== null &&
      t('premium.status.until', { date: formatDate(periodEndsAt, 'fullDate') }),
    isStale &&
      checkedAt !== null &&
      t('premium.status.lastChecked', { date: formatDate(checkedAt, 'monthDayTime') }),
  ].filter((line) => line !== false);

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      {!isLargeText && !isNarrowWindow && <AppMark size={48} />}
      <View style={!isLargeText && styles.texts}>
        <AppText variant="heading">{t(`premium.status.phases.${phase}`)}</AppText>
        {detailLines.map((line) => (
          <AppText key={line} variant="label" color="textSecondary">
            {line}
          </AppText>
        ))}
      </View>
      <Button
        size="small"
        variant={isPremium ? 'secondary' : 'primary'}
        label={isPremium ? t('premium.status.viewDetails') : t('premium.title')}
        onPress={() => navigation.navigate('Premium')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
