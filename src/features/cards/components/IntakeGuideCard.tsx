import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import type { IntakeGuide } from '@/domain/intakeGuide/intakeGuide';
import { listComputableGuides } from '@/domain/intakeGuide/listComputableGuides';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/i18n/useLanguage';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, spacing } from '@/theme/tokens';

import { EvaluationNotes } from './EvaluationNotes';
import { Footnote } from './Footnote';
import { GuideHeader } from './GuideHeader';
import { Quantity } from './Quantity';
import { useGuideProfile } from '../hooks/useGuideProfile';

const MULTIPLICATION_SIGN = '×';

interface IntakeGuideCardProps {
  guide: Exclude<IntakeGuide, { type: 'collective' }>;
  onAddWeight: (profileId: string) => void;
}

function Formula({ adiMgPerKg }: { adiMgPerKg: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { isTooYoung, weightKg } = useGuideProfile();

  function renderFactor(name: 'adi' | 'weight', value: number | null): ReactElement {
    return (
      <View accessible style={[styles.factor, name === 'adi' && styles.shrinkable]}>
        <AppText variant="footnote" color="textSecondary">
          {t(`cards.guide.${name}`)}
        </AppText>
        <Quantity value={value} unit={t(`cards.guide.units.${name}`)} />
      </View>
    );
  }

  return (
    <View style={!isLargeText && styles.formulaRow}>
      {renderFactor('adi', adiMgPerKg)}
      {!isTooYoung && (
        <>
          <AppText color="textSecondary" style={styles.operator}>
            {MULTIPLICATION_SIGN}
          </AppText>
          {renderFactor('weight', weightKg)}
        </>
      )}
    </View>
  );
}

function Calculation({ guide, onAddWeight }: IntakeGuideCardProps): ReactElement {
  const { t } = useTranslation();
  const { isTooYoung } = useGuideProfile();
  const isSingleValue = guide.type === 'numeric';
  const hasForeignMemberValue =
    !isSingleValue &&
    listComputableGuides(guide).some(({ evaluation }) => evaluation.isForeignBody);
  return (
    <>
      <GuideHeader
        mgPerDay={isSingleValue ? guide.mgPerDay : null}
        subtitle={t(isSingleValue ? 'cards.guide.subtitle' : 'cards.guide.perMemberSubtitle')}
        onAddWeight={onAddWeight}
      />
      {isSingleValue && <Formula adiMgPerKg={guide.adiMgPerKg} />}
      <Footnote
        sentences={[
          t('cards.guide.adiNote'),
          !isTooYoung && t('cards.guide.infantNote'),
          hasForeignMemberValue && t('cards.guide.foreignMemberValues'),
        ]}
      />
    </>
  );
}

function Conclusion({ guide }: Pick<IntakeGuideCardProps, 'guide'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <AppText variant="labelBold">{t('cards.guide.adi')}</AppText>
      <AppText variant="label">
        {guide.type === 'notInDictionary' && t('cards.guide.notInDictionary')}
        {guide.type === 'perMember' && t('cards.members.differ')}
        {'evaluation' in guide && guide.evaluation.note[language]}
      </AppText>
    </View>
  );
}

export function IntakeGuideCard({ guide, onAddWeight }: IntakeGuideCardProps): ReactElement {
  const styles = useStyles();
  const isComputable = listComputableGuides(guide).length > 0;

  return (
    <Card style={styles.card}>
      {isComputable ? (
        <Calculation guide={guide} onAddWeight={onAddWeight} />
      ) : (
        <Conclusion guide={guide} />
      )}
      {'evaluation' in guide && (
        <>
          <Divider />
          <EvaluationNotes guide={guide} />
        </>
      )}
    </Card>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  card: { gap: spacing.md },
  formulaRow: { flexDirection: 'row', gap: spacing.sm },
  factor: {
    ...corners.chip,
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
  },
  shrinkable: { flexShrink: 1 },
  operator: { alignSelf: 'center' },
}));
