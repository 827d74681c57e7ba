import { useTranslation } from 'react-i18next';

type DescribeItem = (parts: (string | false | undefined)[], isAvoided: boolean) => string;

/** Builds a tile's or a chip's name for screen readers, which cannot see the highlight. */
export function useDescribeItem(): DescribeItem {
  const { t } = useTranslation();
  return (parts, isAvoided) => {
    const name = parts.filter(Boolean).join(t('common.listSeparator'));
    return isAvoided ? t('common.avoidedItem', { name }) : name;
  };
}
