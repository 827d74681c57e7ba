import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import type { Plan } from '@/domain/billing/plan';
import { useFormatDate } from '@/i18n/useFormatDate';

interface BillingSummaryProps {
  plan: Plan;
  /** Null when billing starts today. */
  firstBillingDate: Date | null;
}

export function BillingSummary({ plan, firstBillingDate }: BillingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const price = t(`premium.plans.${plan.id}.price`, { price: plan.displayPrice });

  return (
    <AppText variant="bodyBold" align="center">
      {firstBillingDate === null
        ? t('premium.billedFromToday', { price })
        : t('premium.billedFrom', { price, date: formatDate(firstBillingDate, 'fullDate') })}
    </AppText>
  );
}
