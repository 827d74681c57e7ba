export { DictionaryCardSheet } from './components/DictionaryCardSheet';
export { MATCH_TYPE_ICONS } from './matchTypeIcons';
