import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { ALLERGEN_MATCH_TYPES, type AllergenMatch } from '@/domain/label/labelAnalysis';
import { useFormatList } from '@/i18n/useFormatList';

import type { AllergenSubject } from '../cardSubject';
import { MATCH_TYPE_ICONS } from '../matchTypeIcons';
import { SourceList } from './SourceList';

function WordsFound({ match }: { match: AllergenMatch }): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  return (
    <Section title={t('cards.wordsFound')}>
      <ListCard>
        {ALLERGEN_MATCH_TYPES.map((matchType) => {
          const words = match.occurrences
            .filter((occurrence) => occurrence.matchType === matchType)
            .map(({ text }) => text);
          return (
            words.length > 0 && (
              <ListRow
                key={matchType}
                icon={MATCH_TYPE_ICONS[matchType]}
                title={formatList([...new Set(words)])}
                detail={t(`cards.matchTypes.${matchType}`)}
              />
            )
          );
        })}
      </ListCard>
    </Section>
  );
}

export function AllergenDetails({ subject }: { subject: AllergenSubject }): ReactElement {
  const { t } = useTranslation();
  const { allergen, match } = subject;
  return (
    <>
      <AppText>{t(`cards.tierMeanings.${allergen.tier}`)}</AppText>
      {match && <WordsFound match={match} />}
      <Section title={t('cards.labelNames')}>
        <ChipList>
          {allergen.names.map((name) => (
            <Chip key={name} size="small" label={name} />
          ))}
        </ChipList>
      </Section>
      <SourceList sources={allergen.sources} />
    </>
  );
}
