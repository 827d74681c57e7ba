import { FREE_ENTITLEMENT, mergeEntitlement } from '../entitlement';
import { getSubscriptionStatus } from '../subscriptionStatus';

const PAST = '2027-01-02T00:00:00.000Z';
const NOW = new Date('2027-01-09T00:00:00.000Z');
const FUTURE = '2027-01-16T00:00:00.000Z';
const YEARLY = { isPremium: true, plan: 'yearly', trialEndsAt: null, expiresAt: null };

describe('mergeEntitlement', () => {
  const cachedTrial = { ...YEARLY, trialEndsAt: FUTURE };

  it('keeps the estimated trial end when the store reports the same plan without dates', () => {
    expect(mergeEntitlement(cachedTrial, YEARLY).trialEndsAt).toBe(FUTURE);
  });

  it.each([
    ['another plan', { ...YEARLY, plan: 'monthly' }],
    ['a paid period', { ...YEARLY, expiresAt: FUTURE }],
    ['no subscription', FREE_ENTITLEMENT],
  ])('drops the trial end when the store reports %s', (_description, reported) => {
    expect(mergeEntitlement(cachedTrial, reported).trialEndsAt).toBeNull();
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['no subscription', FREE_ENTITLEMENT, 'free', null],
    ['a running trial', { ...YEARLY, trialEndsAt: FUTURE }, 'trial', FUTURE],
    ['a paid period', { ...YEARLY, expiresAt: FUTURE }, 'paid', FUTURE],
    ['an ended trial without an expiry', { ...YEARLY, trialEndsAt: PAST }, 'paid', null],
    ['a grace period', { ...YEARLY, expiresAt: PAST }, 'paid', null],
  ])('describes %s', (_description, entitlement, phase, periodEndsAt) => {
    expect(getSubscriptionStatus(entitlement, NOW)).toEqual({ phase, periodEndsAt });
  });
});
