import TextSearch from 'lucide-react-native/icons/text-search';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/status/InlineNotice';
import { getItemName } from '@/domain/dictionary/getItemName';
import { findLostAllergenIds } from '@/domain/scanDraft/applyReadText';
import { getPart, isBlankAfterRead } from '@/domain/scanDraft/scanDraft';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { useFormatList } from '@/i18n/useFormatList';
import { useLanguage } from '@/i18n/useLanguage';

/** Reports that a part's latest read found no text, or lacks an allergen of the earlier text. */
export function PartNotices({ partId }: { partId: string }): ReactElement {
  const { t } = useTranslation();
  const formatList = useFormatList();
  const language = useLanguage();
  const { restoreEarlierText } = useScanDraftActions();
  const { earlierText, committedText, hasFailedReread } = useScanDraft((draft) => {
    const part = getPart(draft, partId);
    return {
      earlierText: part.earlierText,
      committedText: draft.committedText,
      hasFailedReread: part.readStatus === 'unreadable' && !isBlankAfterRead(part),
    };
  });
  const lostAllergenIds = useMemo(
    () => (earlierText ? findLostAllergenIds(earlierText.text, committedText) : []),
    [earlierText, committedText],
  );
  const names = lostAllergenIds.map((id) => getItemName(id, language));

  return (
    <>
      {hasFailedReread && (
        <InlineNotice
          tone="error"
          title={t('review.unreadable.title')}
          detail={t('review.textKept')}
        />
      )}
      {names.length > 0 && (
        <InlineNotice
          icon={TextSearch}
          title={t('review.lostAllergens.title', { names: formatList(names) })}
          detail={t('review.lostAllergens.detail')}
          action={{
            label: t('review.lostAllergens.restore'),
            onPress: () => restoreEarlierText(partId),
          }}
        />
      )}
    </>
  );
}
