export { AnnotatedText } from './components/AnnotatedText';
export { AvoidNotes } from './components/AvoidNotes';
export { HoneyNotice } from './components/HoneyNotice';
export { ResultScreen } from './screens/ResultScreen';
