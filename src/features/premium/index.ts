export { QuotaExhaustedCard } from './components/QuotaExhaustedCard';
export { QuotaPill } from './components/QuotaPill';
export { SubscriptionSection } from './components/SubscriptionSection';
export { useChargeScan } from './hooks/useChargeScan';
export { useEntitlementRefresh } from './hooks/useEntitlementRefresh';
export { useScanAllowance } from './hooks/useScanAllowance';
export { PremiumScreen } from './screens/PremiumScreen';
