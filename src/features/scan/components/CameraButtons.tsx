import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/buttons/IconButton';
import { type ColorPair, fixedColors } from '@/theme/colors';

import { TOP_BAR_BUTTON_COLORS } from './CaptureTopBar';
import { PhotoTipsSheet } from './PhotoTipsSheet';

const TORCH_ON_COLORS: ColorPair = {
  foreground: fixedColors.brandPrimary,
  container: fixedColors.onCameraControl,
};

interface CameraButtonsProps {
  isTorchOn: boolean;
  onToggleTorch: () => void;
}

export function CameraButtons({ isTorchOn, onToggleTorch }: CameraButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [areTipsOpen, setAreTipsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={CircleQuestionMark}
        label={t('scan.tips.title')}
        colorPair={TOP_BAR_BUTTON_COLORS.camera}
        onPress={() => setAreTipsOpen(true)}
      />
      <IconButton
        icon={Flashlight}
        label={t(isTorchOn ? 'scan.turnTorchOff' : 'scan.turnTorchOn')}
        colorPair={isTorchOn ? TORCH_ON_COLORS : TOP_BAR_BUTTON_COLORS.camera}
        onPress={onToggleTorch}
      />
      <PhotoTipsSheet isOpen={areTipsOpen} onClose={() => setAreTipsOpen(false)} />
    </>
  );
}
