import Crop from 'lucide-react-native/icons/crop';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { IconButton } from '@/components/buttons/IconButton';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import { AiReadFailureNotice, AiReadSheet } from '@/features/aiRead';
import { ReportSheet } from '@/features/report';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScanDraft } from '@/hooks/useScanDraft';
import { spacing } from '@/theme/tokens';

import { AnalyzeButton } from './AnalyzeButton';
import { CompactCrop } from './CompactCrop';
import { DraftWarnings } from './DraftWarnings';
import { PartNotices } from './PartNotices';
import { PartTextSection } from './PartTextSection';
import { PhotoSwitcher } from './PhotoSwitcher';
import { ReviewHeader } from './ReviewHeader';
import { ReviewLinks } from './ReviewLinks';
import { SelectedPhoto } from './SelectedPhoto';
import { UnreadablePanel } from './UnreadablePanel';
import { useHasRoomForAnalyze } from '../hooks/useHasRoomForAnalyze';
import { usePhotoReview } from '../hooks/usePhotoReview';

export function PhotoReview(): ReactElement {
  const { t } = useTranslation();
  const partIds = useScanDraft((draft) => draft.parts.map(({ id }) => id));
  const hasRoomForAnalyze = useHasRoomForAnalyze();
  const isKeyboardVisible = useIsKeyboardVisible();
  const review = usePhotoReview();
  const { aiRead, hasPhoto, isReading, isBlank, requestRead } = review;
  const hasSeveralParts = partIds.length > 1;
  const canRead = hasPhoto && !isReading;
  const aiReadNotice = aiRead.failure && <AiReadFailureNotice failure={aiRead.failure} />;

  return (
    <>
      <ScrollScreen
        // Returns to the top when a photo is added or deleted.
        key={partIds.length}
        gap={spacing.md}
        header={
          <>
            <ReviewHeader title={t('review.title')}>
              <IconButton
                isRepeatable
                icon={RotateCwSquare}
                label={t('review.rotate')}
                isDisabled={!canRead}
                onPress={review.rotatePhoto}
              />
            </ReviewHeader>
            {isKeyboardVisible && <CompactCrop />}
          </>
        }
        footer={hasRoomForAnalyze && (!isBlank || hasSeveralParts) && <AnalyzeButton />}
      >
        {!isKeyboardVisible && (
          <>
            {hasSeveralParts && <PhotoSwitcher />}
            <SelectedPhoto />
            {isBlank && (
              <UnreadablePanel
                onReread={() => requestRead('device')}
                onAiRead={() => requestRead('ai')}
                onTypeText={review.typeText}
                onReport={review.openReport}
              >
                {aiReadNotice}
              </UnreadablePanel>
            )}
            {hasPhoto && !isBlank && (
              <>
                <ButtonRow>
                  <Button
                    variant="secondary"
                    size="small"
                    icon={Crop}
                    label={t('review.reread')}
                    isDisabled={isReading}
                    onPress={() => requestRead('device')}
                  />
                  <Button
                    variant="secondary"
                    size="small"
                    icon={Sparkles}
                    label={t('aiRead.open')}
                    isDisabled={isReading}
                    onPress={() => requestRead('ai')}
                  />
                </ButtonRow>
                {aiReadNotice}
              </>
            )}
            {partIds.map((partId) => (
              <PartNotices key={partId} partId={partId} />
            ))}
            {!isReading && <DraftWarnings onAddPhoto={review.addPhoto} />}
          </>
        )}
        {partIds.map((partId) => (
          <PartTextSection key={partId} partId={partId} />
        ))}
        {!isKeyboardVisible && !isReading && !isBlank && (
          <ReviewLinks
            onAddPhoto={review.addPhoto}
            onReport={hasPhoto ? review.openReport : undefined}
          />
        )}
      </ScrollScreen>
      <AiReadSheet aiRead={aiRead} />
      <ReportSheet report={review.report} />
      <ConfirmationSheet
        {...review.replaceSheetProps}
        title={t('review.replaceEdits.title')}
        message={t('review.replaceEdits.message')}
        confirmLabel={t('review.replaceEdits.confirm')}
      />
    </>
  );
}
