import { useTranslation } from 'react-i18next';

export type ListParts = readonly (string | false | undefined)[];

/** Joins the parts that are present with the list separator of the interface language. */
export function useFormatList(): (parts: ListParts) => string {
  const { t } = useTranslation();
  return (parts) => parts.filter(Boolean).join(t('common.listSeparator'));
}
