export { PrivacyScreen } from './screens/PrivacyScreen';
export { SourcesScreen } from './screens/SourcesScreen';
export { TermsScreen } from './screens/TermsScreen';
