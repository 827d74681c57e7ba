import { daysInWeek, monthsInYear } from 'date-fns/constants';

import type { PlanId } from '@/domain/billing/entitlement';
import type { Plan } from '@/domain/billing/plan';
import type { TrialPeriod } from '@/domain/billing/trial';
import type { PlayOffer, PlayProduct } from '@modules/store-billing/playBillingModule';

const MICROS_PER_UNIT = 1_000_000;
const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

export interface PlanOffer {
  plan: Plan;
  offerToken: string;
}

/** Google Play can combine units: `P4W2D` is a 30-day trial. Null for months mixed with days. */
function parseTrialPeriod(billingPeriod: string): TrialPeriod | null {
  const [, years = 0, months = 0, weeks = 0, days = 0] =
    ISO_PERIOD_PATTERN.exec(billingPeriod) ?? [];
  const monthCount = Number(years) * monthsInYear + Number(months);
  const dayCount = Number(weeks) * daysInWeek + Number(days);
  if (dayCount > 0 && monthCount === 0) {
    return { unit: 'day', count: dayCount };
  }
  if (monthCount > 0 && dayCount === 0) {
    return { unit: 'month', count: monthCount };
  }
  return null;
}

/** An offer with a discounted phase does not count: the Premium screen would misstate its price. */
function findTrialPeriod({ pricingPhases }: PlayOffer): TrialPeriod | null {
  const [firstPhase] = pricingPhases;
  return pricingPhases.length === 2 && firstPhase?.priceAmountMicros === 0
    ? parseTrialPeriod(firstPhase.billingPeriod)
    : null;
}

/** Selects the free trial when the user is eligible for one, and otherwise the base plan. */
export function selectPlanOffer(id: PlanId, { productId, offers }: PlayProduct): PlanOffer {
  const offer =
    offers.find((candidate) => findTrialPeriod(candidate) !== null) ??
    offers.find((candidate) => candidate.offerId === null);
  const recurringPhase = offer?.pricingPhases.at(-1);
  if (offer === undefined || recurringPhase === undefined) {
    throw new Error(`Google Play returned no base plan for productId=${productId}`);
  }
  return {
    offerToken: offer.offerToken,
    plan: {
      id,
      displayPrice: recurringPhase.formattedPrice,
      priceAmount: recurringPhase.priceAmountMicros / MICROS_PER_UNIT,
      currencyCode: recurringPhase.priceCurrencyCode,
      trialPeriod: findTrialPeriod(offer),
    },
  };
}
