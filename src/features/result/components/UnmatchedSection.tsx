import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { Section } from '@/components/layout/Section';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import type { LoadedScan } from '@/hooks/useScan';
import { useTheme } from '@/theme/theme';

import { useAcceptSuggestion } from '../hooks/useAcceptSuggestion';

/** Above any real label. Pasted text can have thousands of words, which the read text still shows. */
const MAX_CHIP_COUNT = 100;
/** Each fix makes room for the next suggestion. */
const MAX_SUGGESTION_COUNT = 20;

export function UnmatchedSection({
  scan,
  analysis,
}: Pick<LoadedScan, 'scan' | 'analysis'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const acceptSuggestion = useAcceptSuggestion(scan);
  const { unmatchedTokens, suggestions } = analysis;
  const chipColors = { foreground: colors.textSecondary, container: colors.surfaceSecondary };
  const omittedCount = unmatchedTokens.length - MAX_CHIP_COUNT;

  return (
    <Section
      title={t('result.unmatched.title')}
      caption={
        unmatchedTokens.length > 0
          ? t('result.unmatched.count', { count: unmatchedTokens.length })
          : undefined
      }
    >
      {suggestions.length > 0 && (
        <ListCard>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
            <ListRow
              key={suggestion.range.start}
              title={t('result.unmatched.suggestion', {
                printedText: suggestion.text,
                replacement: suggestion.replacement,
              })}
              trailing={
                <Button
                  size="small"
                  variant="secondary"
                  label={t('result.unmatched.fix')}
                  onPress={() => acceptSuggestion(suggestion)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      <ChipList>
        {unmatchedTokens.slice(0, MAX_CHIP_COUNT).map(({ text, range }) => (
          <Chip key={range.start} size="small" label={text} colorPair={chipColors} />
        ))}
        {omittedCount > 0 && (
          <AppText variant="label" color="textSecondary">
            {t('result.unmatched.omitted', { omittedCount })}
          </AppText>
        )}
      </ChipList>
      <AppText variant="footnote" color="textSecondary">
        {t('result.unmatched.note')}
      </AppText>
    </Section>
  );
}
