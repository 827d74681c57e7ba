export { AnalyticsSwitchRow } from './components/AnalyticsSwitchRow';
export { SettingsScreen } from './screens/SettingsScreen';
