import { parseISO } from 'date-fns/parseISO';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/status/InlineNotice';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import { getIntakeGuide } from '@/domain/intakeGuide/getIntakeGuide';
import { listCardSources } from '@/domain/result/listCardSources';
import { useFormatDate } from '@/i18n/useFormatDate';
import { useLanguage } from '@/i18n/useLanguage';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import type { EntrySubject } from '../cardSubject';
import { AvoidanceReason } from './AvoidanceReason';
import { CardFact } from './CardFact';
import { IntakeGuideCard } from './IntakeGuideCard';
import { MemberList } from './MemberList';
import { SourceList } from './SourceList';
import { useGuideProfile } from '../hooks/useGuideProfile';

interface EntryDetailsProps {
  subject: EntrySubject;
  onOpenMember: (entryId: string) => void;
  onAddWeight: (profileId: string) => void;
}

export function EntryDetails({
  subject,
  onOpenMember,
  onAddWeight,
}: EntryDetailsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const { purposeColors } = useTheme();
  const { entry, purpose, match } = subject;
  const guide = getIntakeGuide(entry, useGuideProfile().weightKg);
  const title = getDisplayName(entry, language);

  return (
    <>
      <View style={styles.summary}>
        <AppText>{entry.explanation[language]}</AppText>
        <View style={styles.facts}>
          {match && match.matchedText !== title && (
            <CardFact label={t('cards.printedAs')} values={[match.matchedText]} />
          )}
          <CardFact label={t('cards.insNumber')} values={entry.insNumbers} />
          <CardFact
            label={t('cards.otherNames')}
            values={entry.names.filter((name) => name !== title && name !== match?.matchedText)}
          />
        </View>
      </View>
      <AvoidanceReason subject={subject} />
      {entry.delistedOn !== null && (
        <InlineNotice
          isAnnounced={false}
          title={t('cards.delisted', { date: formatDate(parseISO(entry.delistedOn), 'fullDate') })}
        />
      )}
      {guide.type === 'collective' ? (
        <InlineNotice
          isAnnounced={false}
          icon={Layers}
          colorPair={purposeColors[purpose]}
          title={t(entry.isCollective ? 'cards.collective.title' : 'cards.collective.useNameTitle')}
          detail={t('cards.collective.detail')}
        />
      ) : (
        <IntakeGuideCard guide={guide} onAddWeight={onAddWeight} />
      )}
      <MemberList entry={entry} guide={guide} onOpenMember={onOpenMember} />
      <SourceList sources={listCardSources(entry, guide)} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.screen, rowGap: spacing.xxs },
});
