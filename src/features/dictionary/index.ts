export { DictionaryBrowser } from './components/DictionaryBrowser';
export { DictionaryRow } from './components/DictionaryRow';
export { DictionaryScreen } from './screens/DictionaryScreen';
