import { useScanMaintenance } from '@/features/history';
import { useEntitlementRefresh } from '@/features/premium';

/** Work that runs for as long as the app does, whichever screen is showing. */
export function BackgroundTasks(): null {
  useEntitlementRefresh();
  useScanMaintenance();
  return null;
}
