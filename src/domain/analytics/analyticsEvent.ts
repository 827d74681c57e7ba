import type { PurchaseOutcome, RestoreOutcome } from '@/domain/billing/billingOutcome';
import type { PlanId } from '@/domain/billing/entitlement';
import type { ScanSource } from '@/domain/scan/scan';

type RequestOutcome = 'succeeded' | 'offline' | 'failed' | 'canceled';

/**
 * Everything the app can report. Fields are enums and counts only, so an event cannot express label
 * text, an image, a name, a weight or an avoid list.
 */
export type AnalyticsEvent =
  | { name: 'onboardingCompleted' }
  | { name: 'recognitionFinished'; outcome: 'succeeded' | 'noText' | 'failed' }
  | { name: 'scanAnalyzed'; source: ScanSource; photoCount: number; usedAi: boolean }
  | { name: 'historySearched'; resultCount: number }
  | { name: 'comparisonOpened' }
  | { name: 'dictionaryOpened' }
  | { name: 'aiReadFinished'; outcome: RequestOutcome }
  | { name: 'reportFinished'; outcome: RequestOutcome }
  | { name: 'premiumOpened' }
  | { name: 'purchaseFinished'; plan: PlanId; outcome: PurchaseOutcome }
  | { name: 'restoreFinished'; outcome: RestoreOutcome };
