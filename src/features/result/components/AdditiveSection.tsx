import { Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipList } from '@/components/chips/ChipList';
import { PurposeTile } from '@/components/icons/PurposeTile';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Section } from '@/components/layout/Section';
import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import type { Purpose } from '@/domain/dictionary/purpose';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import type { AdditiveMatch } from '@/domain/label/labelAnalysis';
import { groupAdditives } from '@/domain/result/displayOrder';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

import { AdditiveChip } from './AdditiveChip';
import { NothingFound } from './NothingFound';

function PurposeGroup({
  purpose,
  children,
}: PropsWithChildren<{ purpose: Purpose }>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const hasFullWidthChips = isLargeText || isNarrowWindow;
  const chips = <ChipList>{children}</ChipList>;
  return (
    <>
      <View style={styles.group}>
        <PurposeTile purpose={purpose} />
        <View style={styles.groupBody}>
          <View style={styles.groupHeader}>
            <AppText variant="labelBold" role="heading">
              {PURPOSE_NAMES[purpose][language]}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {t(`common.purposeHints.${purpose}`)}
            </AppText>
          </View>
          {!hasFullWidthChips && chips}
        </View>
      </View>
      {hasFullWidthChips && chips}
    </>
  );
}

interface AdditiveSectionProps {
  matches: AdditiveMatch[];
  hits: AvoidHit[];
  onOpenCard: (entryId: string) => void;
}

export function AdditiveSection({ matches, hits, onOpenCard }: AdditiveSectionProps): ReactElement {
  const { t } = useTranslation();
  const groups = groupAdditives(
    matches,
    hits.map(({ id }) => id),
  );

  return (
    <Section
      title={t('result.additives.title')}
      caption={
        matches.length > 0 ? t('result.additives.count', { count: matches.length }) : undefined
      }
    >
      <Card style={styles.card}>
        {matches.length === 0 && <NothingFound />}
        {groups.map((group, index) => (
          <Fragment key={group.purpose}>
            {index > 0 && <Divider />}
            <PurposeGroup purpose={group.purpose}>
              {group.matches.map((match) => (
                <AdditiveChip
                  key={match.entryId}
                  match={match}
                  hit={hits.find(({ id }) => id === match.entryId)}
                  onPress={() => onOpenCard(match.entryId)}
                />
              ))}
            </PurposeGroup>
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  group: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.xs },
  groupBody: { flex: 1, gap: 6 },
  groupHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
