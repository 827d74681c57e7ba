import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAllergenIcon } from '@/components/icons/getAllergenIcon';
import { IconTile } from '@/components/icons/IconTile';
import { PurposeTile } from '@/components/icons/PurposeTile';
import { ListRow, type ListRowProps } from '@/components/lists/ListRow';
import { type Allergen } from '@/domain/dictionary/allergens';
import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { DictionaryItem } from '@/domain/dictionary/searchDictionary';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';

type RowProps = Pick<ListRowProps, 'role' | 'aria-checked' | 'trailing' | 'onPress'>;

function joinDetails(details: (string | false | undefined)[]): string | undefined {
  return details.filter(Boolean).join(' · ') || undefined;
}

function AllergenRow({ allergen, ...rowProps }: RowProps & { allergen: Allergen }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const language = useLanguage();
  return (
    <ListRow
      {...rowProps}
      title={getDisplayName(allergen, language)}
      detail={joinDetails([
        language !== 'ja' && getDisplayName(allergen, 'ja'),
        t('dictionary.allergenDetail', { tier: t(`common.tiers.${allergen.tier}`) }),
      ])}
      leading={
        <IconTile
          icon={getAllergenIcon(allergen.id)}
          colorPair={{ foreground: colors.textPrimary, container: colors.surfaceSecondary }}
        />
      }
    />
  );
}

function EntryRow({ entry, ...rowProps }: RowProps & { entry: DictionaryEntry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const name = getDisplayName(entry, language);
  const otherLabelName = entry.names.find((labelName) => labelName !== name);
  const category = entry.isCollective ? t('common.collectiveName') : entry.use?.name[language];
  return (
    <ListRow
      {...rowProps}
      title={name}
      detail={joinDetails([
        otherLabelName,
        category !== name && category,
        entry.insNumbers.length > 0 &&
          t('dictionary.insNumbers', { insNumbers: entry.insNumbers.join(', ') }),
      ])}
      leading={<PurposeTile purpose={entry.purpose} />}
    />
  );
}

export function DictionaryRow({
  item,
  ...rowProps
}: RowProps & { item: DictionaryItem }): ReactElement {
  return item.type === 'allergen' ? (
    <AllergenRow allergen={item.allergen} {...rowProps} />
  ) : (
    <EntryRow entry={item.entry} {...rowProps} />
  );
}
