export { DictionaryCardSheet } from './components/DictionaryCardSheet';
export { SourceLink } from './components/SourceLink';
export { MATCH_TYPE_ICONS } from './matchTypeIcons';
