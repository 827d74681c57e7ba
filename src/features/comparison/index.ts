export { ComparisonScreen } from './screens/ComparisonScreen';
