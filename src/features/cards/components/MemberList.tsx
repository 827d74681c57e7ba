import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { IntakeGuide, SubstanceGuide } from '@/domain/intakeGuide/intakeGuide';
import type { LocalizedText } from '@/domain/language';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';

import { EvaluationNotes } from './EvaluationNotes';
import { ExpandableList } from './ExpandableList';

interface Member {
  name: LocalizedText;
  /** Null for a component, which has no card of its own. */
  entryId: string | null;
  /** Present when the members' conclusions differ. */
  guide?: SubstanceGuide;
}

interface MemberRowProps {
  member: Member;
  onOpenMember: (entryId: string) => void;
}

function MemberRow({ member, onOpenMember }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrowWindow = useIsNarrowWindow();
  const { name, entryId, guide } = member;

  function describeGuide(memberGuide: SubstanceGuide): string {
    if (memberGuide.type === 'notInDictionary') {
      return t('cards.guide.notInDictionary');
    }
    if (memberGuide.type === 'numeric') {
      const { body, year, expressedAs } = memberGuide.evaluation;
      const adi = t('cards.guide.adiValue', { value: memberGuide.adiMgPerKg });
      const origin = t('cards.guide.origin', { body: body.toUpperCase(), year });
      const basis = expressedAs && t('cards.guide.basis', { substance: expressedAs[language] });
      // A component's row has the whole evaluation below it.
      return entryId === null ? adi : `${adi}\n${origin}${basis ?? ''}`;
    }
    return entryId === null
      ? memberGuide.evaluation.note[language]
      : t(`cards.guide.conclusions.${memberGuide.type}`);
  }

  const mgPerDay = guide?.type === 'numeric' ? guide.mgPerDay : null;
  const dailyAmount =
    mgPerDay === null ? undefined : `${mgPerDay} ${t('cards.guide.units.mgPerDay')}`;
  const detailLines = [
    ...(language === 'ja' ? [] : [name.ja]),
    ...(guide ? [describeGuide(guide)] : []),
    ...(isNarrowWindow && dailyAmount ? [dailyAmount] : []),
  ];

  return (
    <>
      <ListRow
        title={name[language]}
        detail={detailLines.length > 0 ? detailLines.join('\n') : undefined}
        value={isNarrowWindow ? undefined : dailyAmount}
        onPress={entryId === null ? undefined : () => onOpenMember(entryId)}
      />
      {entryId === null && guide && 'evaluation' in guide && (
        <View style={styles.notes}>
          <EvaluationNotes guide={guide} />
        </View>
      )}
    </>
  );
}

function toMember(entryId: string): Member {
  const entry = getEntry(entryId);
  return { entryId, name: { ja: getDisplayName(entry, 'ja'), en: getDisplayName(entry, 'en') } };
}

interface MemberListProps extends Pick<MemberRowProps, 'onOpenMember'> {
  entry: DictionaryEntry;
  guide: IntakeGuide;
}

export function MemberList({ entry, guide, onOpenMember }: MemberListProps): ReactElement | null {
  const { t } = useTranslation();
  const members: readonly Member[] =
    guide.type === 'perMember' ? guide.members : entry.covers.map(toMember);
  if (members.length === 0) {
    return null;
  }
  const examplesKey =
    entry.kind === 'useName' ? 'cards.members.useExamples' : 'cards.members.examples';
  return (
    <Section title={t(entry.isCoversComplete ? 'cards.members.complete' : examplesKey)}>
      <ExpandableList
        items={members}
        renderItem={(member, index) => (
          <MemberRow key={index} member={member} onOpenMember={onOpenMember} />
        )}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ notes: { paddingBottom: spacing.md } });
