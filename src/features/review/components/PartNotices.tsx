import TextSearch from 'lucide-react-native/icons/text-search';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/InlineNotice';
import { getAllergen, getAllergenName } from '@/domain/dictionary/allergens';
import { findLostAllergenIds } from '@/domain/scanDraft/applyReadText';
import { getPart, isBlankAfterRead } from '@/domain/scanDraft/scanDraft';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { useLanguage } from '@/i18n/useLanguage';

/** What went wrong with a part's latest read: it found nothing, or it lost an allergen. */
export function PartNotices({ partId }: { partId: string }): ReactElement {
  const { t } = useTranslation();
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
  const names = lostAllergenIds.map((id) => getAllergenName(getAllergen(id), language));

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
          title={t('review.lostAllergens.title', { names: names.join(t('common.listSeparator')) })}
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
