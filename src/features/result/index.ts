export { AnnotatedText } from './components/AnnotatedText';
export { ResultScreen } from './screens/ResultScreen';
