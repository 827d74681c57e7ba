import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/status/EmptyState';
import { Skeleton } from '@/components/status/Skeleton';
import { isTypedPart } from '@/domain/scanDraft/scanDraft';
import { useGoBack } from '@/hooks/useGoBack';
import { useScanDraft } from '@/hooks/useScanDraft';
import type { RootScreenProps } from '@/navigation/routes';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { DraftDiscardGuard } from '../components/DraftDiscardGuard';
import { PhotoReview } from '../components/PhotoReview';
import { CROP_EDITOR_HEIGHT } from '../components/SelectedPhoto';
import { TypedReview } from '../components/TypedReview';
import { useDraftLifecycle } from '../hooks/useDraftLifecycle';

/** The photo, the read buttons and the text. */
const SKELETON_HEIGHTS = [CROP_EDITOR_HEIGHT, MIN_TOUCH_TARGET, 176];

export function ReviewScreen({ route }: RootScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const draftStatus = useDraftLifecycle(route.params);

  if (draftStatus === 'ready') {
    return <DraftReview />;
  }
  return (
    <ScrollScreen gap={spacing.md} header={<NavigationHeader title={t('review.title')} />}>
      {draftStatus === 'loading' ? (
        SKELETON_HEIGHTS.map((height) => <Skeleton key={height} height={height} />)
      ) : (
        <EmptyState
          icon={FileX}
          title={t('review.scanUnavailable.title')}
          message={t('review.scanUnavailable.message')}
        >
          <Button label={t('review.scanUnavailable.action')} onPress={goBack} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

function DraftReview(): ReactElement {
  const isTyped = useScanDraft((draft) => draft.parts.every(isTypedPart));
  return (
    <>
      {isTyped ? <TypedReview /> : <PhotoReview />}
      <DraftDiscardGuard />
    </>
  );
}
