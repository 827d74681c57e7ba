import type { premium as japanese } from '../ja/premium';

export const premium: typeof japanese = {
  title: 'Premium',
  viewPremium: 'See Premium',
  restore: 'Restore purchases',
  restoreShort: 'Restore',
  quota: {
    remainingToday_one: '{{count}} left today',
    remainingToday_other: '{{count}} left today',
    remaining_one: '{{count}} left',
    remaining_other: '{{count}} left',
    explanationTitle: 'About free scans',
    lifetimeTitle: '{{scanCount}} to start with',
    lifetimeDetail: 'These never expire',
    dailyTitle: '{{scanCount}} every day',
    dailyDetail: 'Resets at midnight',
    countingTitle: 'Only a new result counts',
    countingDetail: 'Retakes, re-reads and edits are free, as are your history and the dictionary.',
    exhaustedTitle: "You've used today's free scans",
    exhaustedDetail: 'You get one more tomorrow.',
  },
  headline: { lead: 'Check any label,', emphasis: 'any time', ending: '.' },
  benefit: 'Unlimited scans',
  example: {
    caption: 'Example result',
    sampleProductName: 'Strawberry biscuits',
    excerptCaption: 'Example: {{shownCount}} of {{totalCount}} findings',
  },
  planGroup: 'Plan',
  plans: {
    yearly: { name: 'Yearly', fullName: 'Yearly plan', unit: '/yr', price: '{{price}} a year' },
    monthly: { name: 'Monthly', fullName: 'Monthly plan', unit: '/mo', price: '{{price}} a month' },
  },
  monthlyEquivalent: 'About {{price}}/mo',
  renewsMonthly: 'Renews monthly',
  timeline: {
    trialStarts: 'Free trial starts',
    deadline: 'Cancel by {{time}}\nto pay nothing',
    firstPayment: 'First payment',
  },
  freeTierNote: 'The free plan includes one scan a day.',
  billedFrom: '{{price}} from {{date}}',
  billedFromToday: '{{price}} from today',
  startTrial: {
    day_one: 'Try {{count}} day free',
    day_other: 'Try {{count}} days free',
    month_one: 'Try {{count}} month free',
    month_other: 'Try {{count}} months free',
  },
  subscribe: 'Subscribe',
  renewalTerms:
    'Renews automatically unless you cancel in the store at least {{hourCount}} hours in advance.',
  privacy: 'Privacy',
  reloadPlans: 'Load again',
  plansErrors: {
    offline: {
      title: '$t(common.needsConnection)',
      detail: 'Connect to see the plans and prices.',
    },
    failed: { title: "Couldn't load the plans", detail: 'Wait a moment, then try again.' },
    storeUnavailable: {
      title: "The store isn't available on this phone",
      detail: "Check that you're signed in to the store and that purchases are allowed.",
    },
  },
  notices: {
    offline: { title: '$t(common.needsConnection)', detail: 'Connect, then try again.' },
    pending: {
      title: 'Waiting for approval',
      detail: 'Premium starts once the payment goes through.',
    },
    purchaseFailed: {
      title: "Couldn't complete the purchase",
      detail: 'Try again, or use Restore if you have already paid.',
    },
    restored: { title: 'Purchase restored', detail: 'Scans are now unlimited on this phone.' },
    nothingToRestore: {
      title: 'No purchase found to restore',
      detail: 'Check that this is the store account you subscribed with.',
    },
    restoreFailed: {
      title: "Couldn't restore purchases",
      detail: 'Sign in to the store, then try again.',
    },
  },
  status: {
    phases: { free: 'Free plan', trial: 'Free trial', paid: 'Premium' },
    until: 'Until {{date}}',
    lastChecked: 'Last checked {{date}}',
    viewDetails: 'Details',
  },
  active: {
    title: 'You have Premium',
    message: 'Scan as many labels as you like.',
    trialEnd: 'Trial ends',
    periodEnd: 'Current period ends',
    manage: 'Manage or cancel',
    manageDetail: 'Opens {{storeName}}',
  },
};
