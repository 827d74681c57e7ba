import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/status/EmptyState';

import type { CameraProblem } from '../hooks/useCameraAccess';

/** In a shorter window the illustration would push two of the three actions off the screen. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 640;

interface CameraUnavailableProps {
  problem: CameraProblem;
  isChoosingPhoto: boolean;
  onResolve: () => void;
  onChoosePhoto: () => void;
  onTypeText: (() => void) | undefined;
}

export function CameraUnavailable({
  problem,
  isChoosingPhoto,
  onResolve,
  onChoosePhoto,
  onTypeText,
}: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <EmptyState
      hasIllustration={height >= MIN_ILLUSTRATED_WINDOW_HEIGHT}
      icon={problem === 'notAsked' ? Camera : CameraOff}
      title={t(`scan.camera.${problem}.title`)}
      message={t(`scan.camera.${problem}.message`)}
    >
      <Button label={t(`scan.camera.${problem}.action`)} onPress={onResolve} />
      <Button
        variant="secondary"
        icon={ImageIcon}
        label={t('scan.fromPhoto')}
        isBusy={isChoosingPhoto}
        onPress={onChoosePhoto}
      />
      {onTypeText && (
        <Button
          variant="text"
          size="small"
          icon={KeyboardIcon}
          label={t('scan.typeText')}
          onPress={onTypeText}
        />
      )}
    </EmptyState>
  );
}
