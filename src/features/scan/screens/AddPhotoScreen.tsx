import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useStores } from '@/stores/storesContext';

import { CameraHint } from '../components/CameraHint';
import { CaptureTopBar, TOP_BAR_BUTTON_COLORS } from '../components/CaptureTopBar';
import { CaptureView } from '../components/CaptureView';

/** Adds a photo to the current draft. It stays one scan, so the quota does not apply. */
export function AddPhotoScreen(): ReactElement {
  const { t } = useTranslation();
  const { scanDraft } = useStores();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <CaptureView
      bottomInset={insets.bottom}
      onPhoto={(_source, photo) => {
        scanDraft.getState().addPhoto(photo);
        goBack();
      }}
      renderTopBar={(variant, cameraButtons) => (
        <CaptureTopBar
          leading={
            <IconButton
              icon={X}
              label={t('common.close')}
              colorPair={TOP_BAR_BUTTON_COLORS[variant]}
              onPress={goBack}
            />
          }
        >
          {cameraButtons}
        </CaptureTopBar>
      )}
    >
      <CameraHint message={t('scan.addPhotoHint')} />
    </CaptureView>
  );
}
