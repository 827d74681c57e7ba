import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { EmptyState } from '@/components/status/EmptyState';
import type { Entitlement } from '@/domain/billing/entitlement';
import { getSubscriptionStatus } from '@/domain/billing/subscriptionStatus';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCurrentMinute } from '@/hooks/useClock';
import { useGoBack } from '@/hooks/useGoBack';
import { useFormatDate } from '@/i18n/useFormatDate';

import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { RenewalTerms } from './RenewalTerms';

export function ActiveSubscription({ entitlement }: { entitlement: Entitlement }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const goBack = useGoBack();
  const { phase, periodEndsAt } = getSubscriptionStatus(entitlement, useCurrentMinute());
  useAnnouncement(t('premium.active.title'));

  return (
    <ScrollScreen
      header={<NavigationHeader title={t('premium.title')} dismissal="close" />}
      footer={<Button label={t('common.done')} onPress={goBack} />}
      footerVariant="bar"
    >
      <EmptyState
        icon={InfinityIcon}
        title={t('premium.active.title')}
        message={t('premium.active.message')}
      >
        <ListCard>
          {entitlement.plan !== null && (
            <ListRow
              title={t('premium.planGroup')}
              value={t(`premium.plans.${entitlement.plan}.name`)}
            />
          )}
          {periodEndsAt !== null && (
            <ListRow
              title={t(phase === 'trial' ? 'premium.active.trialEnd' : 'premium.active.periodEnd')}
              value={formatDate(periodEndsAt, phase === 'trial' ? 'monthDayTime' : 'fullDate')}
            />
          )}
          <ManageSubscriptionRow />
        </ListCard>
        <RenewalTerms />
      </EmptyState>
    </ScrollScreen>
  );
}
