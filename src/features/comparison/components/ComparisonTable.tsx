import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/buttons/Touchable';
import { PurposeTile } from '@/components/icons/PurposeTile';
import { RadioMark } from '@/components/icons/RadioMark';
import { ListCard } from '@/components/lists/ListCard';
import type { ComparedItem, ComparisonRow } from '@/domain/comparison/compareLabels';
import { getItemName } from '@/domain/dictionary/getItemName';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

import { PresenceMark } from './PresenceMark';
import { TableRow } from './TableRow';

const PRODUCT_ORDINALS = [1, 2];

interface ItemRowProps {
  row: ComparisonRow;
  onOpenCard: (itemId: string) => void;
}

/** The row has one accessibility label, because a phone's screen reader does not announce columns. */
function ItemRow({ row: { item, cells, isAvoided }, onOpenCard }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const name = item.type === 'word' ? item.word : getItemName(item.id, language);
  const spokenLabel = formatList([
    isAvoided ? t('common.avoidedItem', { name }) : name,
    ...cells.map((cell, index) =>
      t('comparison.spokenCell', {
        number: index + 1,
        presence: t(`comparison.presence.${cell?.presence ?? 'notFound'}`),
      }),
    ),
  ]);

  const content = (
    <TableRow
      label={
        <>
          {item.type === 'additive' && <PurposeTile purpose={item.purpose} size={24} />}
          <AppText variant="labelBold" style={styles.name}>
            {name}
          </AppText>
        </>
      }
      cells={cells.map((cell, columnIndex) => (
        <PresenceMark key={columnIndex} cell={cell} />
      ))}
    />
  );

  return item.type === 'word' ? (
    <View accessible aria-label={spokenLabel}>
      {content}
    </View>
  ) : (
    <Touchable aria-label={spokenLabel} onPress={() => onOpenCard(item.id)}>
      {content}
    </Touchable>
  );
}

interface ComparisonTableProps extends Pick<ItemRowProps, 'onOpenCard'> {
  itemType: ComparedItem['type'];
  /** Rows of other item types are left out. */
  rows: ComparisonRow[];
}

/** An empty allergen or additive table stays and says so; an empty table of words is hidden. */
export function ComparisonTable({
  itemType,
  rows,
  onOpenCard,
}: ComparisonTableProps): ReactElement | null {
  const { t } = useTranslation();
  const tableRows = rows.filter(({ item }) => item.type === itemType);
  if (tableRows.length === 0 && itemType === 'word') {
    return null;
  }

  const columnHeaders = PRODUCT_ORDINALS.map((ordinal) => (
    <View key={ordinal} aria-hidden>
      <RadioMark isSelected ordinal={ordinal} />
    </View>
  ));
  return (
    <ListCard>
      <TableRow
        label={
          <AppText variant="heading" role="heading">
            {t(`comparison.tables.${itemType}`)}
          </AppText>
        }
        cells={columnHeaders}
      />
      {tableRows.map((row) => (
        <ItemRow key={row.item.id} row={row} onOpenCard={onOpenCard} />
      ))}
      {tableRows.length === 0 && (
        <AppText variant="label" color="textSecondary" style={styles.nothingFound}>
          {t('comparison.nothingFound')}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  nothingFound: { paddingVertical: spacing.md },
});
