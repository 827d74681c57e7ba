import Columns2 from 'lucide-react-native/icons/columns-2';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { ProfileSelector } from '@/components/ProfileSelector';
import { InlineNotice } from '@/components/status/InlineNotice';
import { ReadWarnings } from '@/components/status/ReadWarnings';
import { UnreadableProfilesNotice } from '@/features/profiles';
import type { LoadedScan } from '@/hooks/useScan';
import { spacing } from '@/theme/tokens';

import { AdditiveSection } from './AdditiveSection';
import { AllergenSection } from './AllergenSection';
import { AvoidBanner } from './AvoidBanner';
import { AvoidNotes } from './AvoidNotes';
import { HoneyNotice } from './HoneyNotice';
import { ProductHeader } from './ProductHeader';
import { ReadTextSection } from './ReadTextSection';
import { StaggeredEntrance } from './StaggeredEntrance';
import { UnmatchedSection } from './UnmatchedSection';
import { WordSection } from './WordSection';
import { useResult } from '../hooks/useResult';

interface ResultBodyProps extends LoadedScan {
  onOpenCard: (itemId: string) => void;
}

/** Memoized, so that opening a card does not render the result again. */
export const ResultBody = memo(function ResultBody(props: ResultBodyProps): ReactElement {
  const { t } = useTranslation();
  const { scan, analysis, hasSaveFailed, onOpenCard } = props;
  const result = useResult(props);
  const { hits, hitIds } = result;
  const wordHits = hits.filter((hit) => hit.type === 'word');
  const hasUnmatchedWords = analysis.unmatchedTokens.length + analysis.suggestions.length > 0;

  return (
    <StaggeredEntrance>
      <View style={styles.group}>
        <ProductHeader scan={scan} isSaved={!hasSaveFailed} />
        {hasSaveFailed && (
          <InlineNotice
            tone="error"
            title={t('result.saveFailed.title')}
            detail={t('result.saveFailed.detail')}
            action={{ label: t('common.retry'), onPress: result.retrySave }}
          />
        )}
        <ProfileSelector getHitCount={result.getHitCount}>
          {!result.hasFamily && (
            <Button
              size="small"
              variant="text"
              icon={Plus}
              label={t('common.addProfile')}
              onPress={result.addProfile}
            />
          )}
        </ProfileSelector>
        <UnreadableProfilesNotice />
        {result.honeyGuidance && <HoneyNotice guidance={result.honeyGuidance} />}
        <ReadWarnings warnings={analysis.warnings} onAddPhoto={result.addPhoto} />
        <AvoidBanner
          profile={result.selectedProfile}
          hits={hits}
          onOpenCard={onOpenCard}
          onEditAvoidList={result.editAvoidList}
        />
        <AvoidNotes notes={result.notes} />
      </View>
      {wordHits.length > 0 && <WordSection hits={wordHits} />}
      <AllergenSection matches={analysis.allergens} hitIds={hitIds} onOpenCard={onOpenCard} />
      <AdditiveSection matches={analysis.additives} hits={hits} onOpenCard={onOpenCard} />
      <ReadTextSection analysis={analysis} hits={hits} />
      {hasUnmatchedWords && <UnmatchedSection scan={scan} analysis={analysis} />}
      <View style={styles.group}>
        <ButtonRow>
          <Button
            size="small"
            variant="secondary"
            icon={Columns2}
            label={t('common.compare')}
            onPress={result.startComparison}
          />
          <Button
            size="small"
            icon={ScanText}
            label={t('result.scanAnother')}
            onPress={result.scanAnother}
          />
        </ButtonRow>
        <AppText variant="footnote" color="textSecondary" align="center">
          {t('common.noMedicalAdvice')}
        </AppText>
      </View>
    </StaggeredEntrance>
  );
});

const styles = StyleSheet.create({ group: { gap: spacing.lg } });
