export { useScanMaintenance } from './hooks/useScanMaintenance';
export { HistoryScreen } from './screens/HistoryScreen';
