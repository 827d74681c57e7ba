import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import type { WordAvoidHit } from '@/domain/avoidList/avoidHit';
import { useFormatList } from '@/i18n/useFormatList';
import { spacing } from '@/theme/tokens';

import { ItemTile } from './ItemTile';
import { useDescribeItem } from '../hooks/useDescribeItem';

export function WordSection({ hits }: { hits: WordAvoidHit[] }): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const describeItem = useDescribeItem();

  return (
    <Section title={t('common.avoidWords')} caption={t('common.itemCount', { count: hits.length })}>
      <Card style={styles.card}>
        {hits.map(({ id, word, ingredients }) => {
          const printedText = formatList([...new Set(ingredients.map(({ text }) => text))]);
          return (
            <View key={id} accessible aria-label={describeItem([word, printedText], true)}>
              <ItemTile isAvoided name={word} printedText={printedText} />
            </View>
          );
        })}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
