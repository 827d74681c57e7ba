import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { AdiEvaluation } from '@/domain/dictionary/adiEvaluations';
import { getItemName } from '@/domain/dictionary/getItemName';
import type { NonNumericGuide, NumericGuide } from '@/domain/intakeGuide/intakeGuide';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';
import { spacing } from '@/theme/tokens';
import { fontFamilies } from '@/theme/typography';

import { Footnote } from './Footnote';

const MAX_GROUP_NAME_COUNT = 3;

interface BodyNoteProps {
  evaluation: AdiEvaluation;
  sentences: (string | false)[];
}

function BodyNote({ evaluation, sentences }: BodyNoteProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { body, bodyName, isForeignBody, year } = evaluation;
  // The list of sources spells out the acronym.
  const shortName = isForeignBody ? body.toUpperCase() : bodyName[language];
  return (
    <View>
      <AppText variant="footnote" color="textSecondary" style={styles.body}>
        {t('cards.guide.evaluation', { body: shortName, year })}
      </AppText>
      {sentences.some(Boolean) && <Footnote sentences={sentences} />}
    </View>
  );
}

/** Who reached the guide's conclusion and when, its conditions, and other bodies' differing ones. */
export function EvaluationNotes({
  guide,
}: {
  guide: NumericGuide | NonNumericGuide;
}): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const { evaluation, differingEvaluations } = guide;

  function describeGroup({ groupEntryIds }: NumericGuide): string {
    const names = formatList(
      groupEntryIds.slice(0, MAX_GROUP_NAME_COUNT).map((entryId) => getItemName(entryId, language)),
    );
    return names === '' ? t('cards.guide.group') : t('cards.guide.groupWithNames', { names });
  }

  const conditions = [
    guide.type === 'numeric' &&
      evaluation.expressedAs !== null &&
      t('cards.guide.expressedAs', { substance: evaluation.expressedAs[language] }),
    guide.type === 'numeric' && guide.isGroupAdi && describeGroup(guide),
    evaluation.isCounterpart && t('cards.guide.counterpart'),
    evaluation.isForeignBody && t('cards.guide.foreignBody'),
  ];

  return (
    <View style={styles.notes}>
      <BodyNote evaluation={evaluation} sentences={conditions} />
      {differingEvaluations.map((other) => (
        <BodyNote
          key={other.body + other.note.en}
          evaluation={other}
          sentences={[other.note[language]]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
  body: { fontFamily: fontFamilies.bold },
});
