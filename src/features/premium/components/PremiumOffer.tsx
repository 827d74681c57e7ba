import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { HeaderButton } from '@/components/buttons/HeaderButton';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { spacing } from '@/theme/tokens';

import { BillingNotice } from './BillingNotice';
import { BillingSummary } from './BillingSummary';
import { ExampleResultCard } from './ExampleResultCard';
import { OfferHeadline } from './OfferHeadline';
import { PlanPicker, PlansSkeleton } from './PlanPicker';
import { PlansErrorCard } from './PlansErrorCard';
import { RenewalTerms } from './RenewalTerms';
import { TrialTimeline } from './TrialTimeline';
import { usePremiumOffer } from '../hooks/usePremiumOffer';

/** With large text the footer keeps only the essentials, so that it leaves room for the body. */
export function PremiumOffer(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // The example would push the plans out of view.
  const showsPlansFirst = useIsNarrowWindow() || isLargeText;
  const offer = usePremiumOffer();
  const { plansState, selectedPlan, firstBillingDate, activeOperation, noticeType } = offer;
  const trialPeriod = selectedPlan?.trialPeriod;
  const renewalTerms = selectedPlan && <RenewalTerms />;

  const restoreButton = (
    <HeaderButton
      variant="text"
      icon={RotateCcw}
      label={t('premium.restoreShort')}
      isBusy={activeOperation === 'restore'}
      isDisabled={activeOperation === 'purchase'}
      onPress={offer.restorePurchases}
    />
  );
  const footer = (
    <>
      {noticeType !== null && (
        <View style={styles.notice}>
          <BillingNotice type={noticeType} hasDetail={!isLargeText} />
        </View>
      )}
      {selectedPlan && <BillingSummary plan={selectedPlan} firstBillingDate={firstBillingDate} />}
      <Button
        label={
          trialPeriod
            ? t(`premium.startTrial.${trialPeriod.unit}`, { count: trialPeriod.count })
            : t('premium.subscribe')
        }
        isBusy={activeOperation === 'purchase'}
        isDisabled={selectedPlan === null || activeOperation === 'restore'}
        onPress={() => selectedPlan && offer.purchasePlan(selectedPlan.id)}
      />
      {!isLargeText && renewalTerms}
    </>
  );

  return (
    <ScrollScreen
      header={
        <NavigationHeader title={t('premium.title')} dismissal="close" action={restoreButton} />
      }
      footer={footer}
      footerVariant="bar"
      gap={spacing.md}
    >
      <OfferHeadline />
      {!showsPlansFirst && <ExampleResultCard />}
      {plansState.status === 'loading' && <PlansSkeleton />}
      {plansState.status === 'failed' && (
        <PlansErrorCard reason={plansState.reason} onRetry={offer.reloadPlans} />
      )}
      {plansState.status === 'loaded' && (
        <PlanPicker
          plans={plansState.plans}
          selectedPlanId={selectedPlan?.id}
          isDisabled={activeOperation !== null}
          onSelect={offer.selectPlan}
        />
      )}
      {firstBillingDate && <TrialTimeline firstBillingDate={firstBillingDate} />}
      {showsPlansFirst && <ExampleResultCard />}
      <AppText variant="footnote" color="textSecondary" align="center">
        {t('premium.freeTierNote')}
      </AppText>
      {isLargeText && renewalTerms}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
