import { useTranslation } from 'react-i18next';

import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { useLanguage } from '@/i18n/useLanguage';

import { type DictionaryFilter, isPurposeFilter } from '../dictionaryFilter';

export function useFilterName(): (filter: DictionaryFilter) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (filter) =>
    isPurposeFilter(filter) ? PURPOSE_NAMES[filter][language] : t(`dictionary.filters.${filter}`);
}
