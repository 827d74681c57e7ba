// SCAFFOLD: the owner replaces this file.
export function ResultScreen(): null {
  return null;
}
export { AnnotatedText } from './components/AnnotatedText';
