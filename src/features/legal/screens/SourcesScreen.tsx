import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { SourceLink } from '@/components/lists/SourceLink';

import { DICTIONARY_CREDITS, SOFTWARE_CREDITS } from '../credits';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<NavigationHeader title={t('legal.sources.title')} />}>
      <AppText color="textSecondary">{t('legal.sources.introduction')}</AppText>
      <Section title={t('legal.sources.dictionary')}>
        <ListCard>
          {DICTIONARY_CREDITS.map(({ id, url }) => (
            <SourceLink
              key={id}
              title={t(`legal.sources.credits.${id}.name`)}
              detail={t(`legal.sources.credits.${id}.detail`)}
              url={url}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('legal.sources.software')}>
        <ListCard>
          {SOFTWARE_CREDITS.map(({ license, names }) => (
            <ListRow key={license} title={license} detail={names.join(', ')} />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}
