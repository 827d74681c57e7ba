import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import type { ScanSource } from '@/domain/scan/scan';
import type { DraftPhoto } from '@/domain/scanDraft/scanDraft';
import { QuotaExhaustedCard, QuotaPill, useScanAllowance } from '@/features/premium';
import type { RootNavigation } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

import { CameraHint } from '../components/CameraHint';
import { CaptureTopBar, TOP_BAR_BUTTON_COLORS } from '../components/CaptureTopBar';
import { CaptureView } from '../components/CaptureView';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { scanDraft } = useStores();
  const { canScan } = useScanAllowance();

  function openReview(source: ScanSource, photo: DraftPhoto | null): void {
    if (navigation.isFocused()) {
      scanDraft.getState().startDraft(source, photo);
      navigation.navigate('Review');
    }
  }

  return (
    <CaptureView
      onPhoto={openReview}
      onTypeText={() => openReview('manual', null)}
      onLockedPress={canScan ? undefined : () => navigation.navigate('Premium')}
      renderTopBar={(variant, cameraButtons) => (
        <CaptureTopBar leading={<QuotaPill variant={variant} />}>
          {cameraButtons}
          <IconButton
            icon={Settings}
            label={t('common.settings')}
            colorPair={TOP_BAR_BUTTON_COLORS[variant]}
            onPress={() => navigation.navigate('Settings')}
          />
        </CaptureTopBar>
      )}
    >
      {canScan ? <CameraHint message={t('scan.frameHint')} /> : <QuotaExhaustedCard />}
    </CaptureView>
  );
}
