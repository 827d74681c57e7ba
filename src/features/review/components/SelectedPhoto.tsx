import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/status/InlineNotice';
import { getSelectedPart } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { useStores } from '@/stores/storesContext';

import { CropEditor } from './CropEditor';
import { usePhotoViewSize } from '../hooks/usePhotoViewSize';

export const CROP_EDITOR_HEIGHT = 290;

export function SelectedPhoto(): ReactElement {
  const { t } = useTranslation();
  const viewSize = usePhotoViewSize(CROP_EDITOR_HEIGHT);
  const partId = useScanDraft((draft) => draft.selectedPartId);
  const image = useScanDraft((draft) => getSelectedPart(draft).photo?.image);
  // Not subscribed to: the editor needs the crop only when it mounts, and a drag must not re-render it.
  const { draft, setCrop } = useStores().scanDraft.getState();
  const initialCrop = draft && getSelectedPart(draft).photo?.crop;

  if (!image || !initialCrop) {
    return (
      <InlineNotice
        icon={ImageOff}
        title={t('review.missingPhoto.title')}
        detail={t('review.missingPhoto.detail')}
      />
    );
  }
  return (
    <CropEditor
      key={`${image.uri} ${viewSize.width}x${viewSize.height}`}
      image={image}
      initialCrop={initialCrop}
      viewSize={viewSize}
      onCropChange={(crop) => setCrop(partId, crop)}
    />
  );
}
