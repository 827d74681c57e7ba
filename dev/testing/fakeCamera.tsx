import { createPermissionHook, type PermissionResponse, PermissionStatus } from 'expo';
import type { CameraViewProps } from 'expo-camera';
import { type ReactElement, type Ref, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

interface FakeCamera {
  permissionStatus: PermissionStatus;
  /** Whether the system would prompt again after a denial. */
  canAskAgain: boolean;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  mountOutcome: 'ready' | 'pending' | 'error';
  takePicture: () => Promise<{ uri: string }>;
}

const WORKING_CAMERA: FakeCamera = {
  permissionStatus: PermissionStatus.GRANTED,
  canAskAgain: false,
  promptAnswer: PermissionStatus.GRANTED,
  mountOutcome: 'ready',
  takePicture: async () => ({ uri: 'file:///cache/capture.jpg' }),
};

/** Drives this module, which replaces expo-camera in Jest. */
export const fakeCamera: FakeCamera = { ...WORKING_CAMERA };

export function resetFakeCamera(): void {
  Object.assign(fakeCamera, WORKING_CAMERA);
}

async function getPermission(): Promise<PermissionResponse> {
  const status = fakeCamera.permissionStatus;
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: status !== PermissionStatus.DENIED || fakeCamera.canAskAgain,
    expires: 'never',
  };
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod() {
    fakeCamera.permissionStatus = fakeCamera.promptAnswer;
    return getPermission();
  },
});

export function CameraView({
  ref,
  onCameraReady,
  onMountError,
  ...viewProps
}: CameraViewProps & { ref?: Ref<object> }): ReactElement {
  useImperativeHandle(ref, () => ({
    takePictureAsync: () => fakeCamera.takePicture(),
    pausePreview: async () => undefined,
    resumePreview: async () => undefined,
  }));

  const reportMountOutcome = useEffectEvent(() => {
    if (fakeCamera.mountOutcome === 'ready') {
      onCameraReady?.();
    } else if (fakeCamera.mountOutcome === 'error') {
      onMountError?.({ message: 'Injected mount error' });
    }
  });
  useEffect(() => reportMountOutcome(), []);

  return <View testID="camera-preview" {...viewProps} />;
}
