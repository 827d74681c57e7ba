import { useTranslation } from 'react-i18next';

import { type ListParts, useFormatList } from '@/i18n/useFormatList';

type DescribeItem = (parts: ListParts, isAvoided: boolean) => string;

/** Builds a tile's or a chip's name for screen readers, which cannot see the highlight. */
export function useDescribeItem(): DescribeItem {
  const { t } = useTranslation();
  const formatList = useFormatList();
  return (parts, isAvoided) => {
    const name = formatList(parts);
    return isAvoided ? t('common.avoidedItem', { name }) : name;
  };
}
