import type { CameraView } from 'expo-camera';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import type { Size } from '@/domain/image/geometry';

import { CameraUnavailable } from './CameraUnavailable';
import type { TopBarVariant } from './CaptureTopBar';
import { Viewfinder } from './Viewfinder';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { type OnPhoto, usePhotoCapture } from '../hooks/usePhotoCapture';

interface CaptureViewProps extends PropsWithChildren {
  renderTopBar: (variant: TopBarVariant, cameraButtons?: ReactNode) => ReactNode;
  onPhoto: OnPhoto;
  onTypeText?: () => void;
  /** When set, the shutter shows a lock, and every way to start a scan calls this instead. */
  onLockedPress?: () => void;
  /** For a screen without the tab bar. */
  bottomInset?: number;
}

/** The camera, or the reason why it is unavailable, with the other ways to supply a label. */
export function CaptureView({
  renderTopBar,
  onPhoto,
  onTypeText,
  onLockedPress,
  bottomInset = 0,
  children,
}: CaptureViewProps): ReactElement {
  const { canRun, problem, resolveProblem, reportFailure } = useCameraAccess();
  const { isBusy, capturePhoto, choosePhoto } = usePhotoCapture(onPhoto, canRun);
  const sourceProps = {
    onChoosePhoto: onLockedPress ?? choosePhoto,
    onTypeText: onLockedPress ?? onTypeText,
  };

  function pressShutter(camera: CameraView | null, previewSize: Size): void {
    if (onLockedPress) {
      onLockedPress();
    } else if (camera) {
      capturePhoto(camera, previewSize);
    }
  }

  if (problem !== null) {
    return (
      <ScrollScreen header={renderTopBar('plain')}>
        <CameraUnavailable
          {...sourceProps}
          problem={problem}
          isChoosingPhoto={isBusy}
          onResolve={resolveProblem}
        />
      </ScrollScreen>
    );
  }
  return (
    <Viewfinder
      {...sourceProps}
      isRunning={canRun}
      isBusy={isBusy}
      isLocked={onLockedPress !== undefined}
      bottomInset={bottomInset}
      renderTopBar={(cameraButtons) => renderTopBar('camera', cameraButtons)}
      onShutter={pressShutter}
      onCameraError={reportFailure}
    >
      {children}
    </Viewfinder>
  );
}
