import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Section } from '@/components/layout/Section';
import type { AllergenMatch } from '@/domain/label/labelAnalysis';
import { sortAllergens } from '@/domain/result/displayOrder';
import { spacing } from '@/theme/tokens';

import { type AllergenItemProps, AllergenTile } from './AllergenTile';
import { IndirectAllergenRow } from './IndirectAllergenRow';
import { NothingFound } from './NothingFound';

interface AllergenSectionProps {
  matches: AllergenMatch[];
  hitIds: string[];
  onOpenCard: (allergenId: string) => void;
}

export function AllergenSection({
  matches,
  hitIds,
  onOpenCard,
}: AllergenSectionProps): ReactElement {
  const { t } = useTranslation();
  const sortedMatches = sortAllergens(matches, hitIds);
  const declaredMatches = sortedMatches.filter(({ matchType }) => matchType === 'declared');
  const indirectMatches = sortedMatches.filter(({ matchType }) => matchType !== 'declared');

  function getItemProps(match: AllergenMatch): AllergenItemProps {
    const { allergenId } = match;
    return { match, isAvoided: hitIds.includes(allergenId), onPress: () => onOpenCard(allergenId) };
  }

  return (
    <Section
      title={t('result.allergens.title')}
      caption={
        matches.length > 0 ? t('result.allergens.count', { count: matches.length }) : undefined
      }
    >
      <Card style={styles.card}>
        {matches.length === 0 && <NothingFound />}
        {declaredMatches.length > 0 && (
          <View style={styles.tiles}>
            {declaredMatches.map((match) => (
              <AllergenTile key={match.allergenId} {...getItemProps(match)} />
            ))}
          </View>
        )}
        {indirectMatches.length > 0 && (
          <View>
            {indirectMatches.map((match) => (
              <IndirectAllergenRow key={match.allergenId} {...getItemProps(match)} />
            ))}
          </View>
        )}
        <Divider />
        <AppText variant="footnote" color="textSecondary" style={styles.note}>
          {t('result.allergens.tierNote')}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
});
