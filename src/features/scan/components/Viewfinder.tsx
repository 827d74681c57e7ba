import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@/domain/image/geometry';
import { fixedColors } from '@/theme/colors';
import { contentColumn, spacing } from '@/theme/tokens';

import { CameraButtons } from './CameraButtons';
import { CaptureControls, PANEL_OVERLAP, type ShutterState } from './CaptureControls';
import { FrameGuide } from './FrameGuide';

interface ViewfinderProps extends PropsWithChildren {
  isRunning: boolean;
  isBusy: boolean;
  isLocked: boolean;
  bottomInset: number;
  renderTopBar: (cameraButtons: ReactNode) => ReactNode;
  onShutter: (camera: CameraView | null, previewSize: Size) => void;
  onChoosePhoto: () => void;
  onTypeText: (() => void) | undefined;
  onCameraError: () => void;
}

/** The live preview with its controls. The children appear below the frame guide. */
export function Viewfinder({
  isRunning,
  isBusy,
  isLocked,
  renderTopBar,
  onShutter,
  onCameraError,
  children,
  ...controlsProps
}: ViewfinderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [previewSize, setPreviewSize] = useState<Size>({ width, height });
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  if (!isRunning && isReady) {
    setIsReady(false);
    setIsTorchOn(false);
  }

  function getShutterState(): ShutterState {
    if (isLocked) {
      return 'locked';
    }
    if (isBusy) {
      return 'busy';
    }
    return isReady ? 'ready' : 'starting';
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View
        style={[styles.screen, { paddingTop: insets.top }]}
        onLayout={({ nativeEvent: { layout } }) =>
          setPreviewSize({ width: layout.width, height: layout.height })
        }
      >
        {/* Unmounted rather than inactive: the `active` prop works on iOS only. */}
        {isRunning && (
          <CameraView
            ref={cameraRef}
            enableTorch={isTorchOn}
            onCameraReady={() => setIsReady(true)}
            onMountError={onCameraError}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FrameGuide previewSize={previewSize} />
        {renderTopBar(
          <CameraButtons isTorchOn={isTorchOn} onToggleTorch={() => setIsTorchOn(!isTorchOn)} />,
        )}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.overlay}>
          {children}
        </ScrollView>
      </View>
      <CaptureControls
        {...controlsProps}
        shutterState={getShutterState()}
        onShutter={() => onShutter(cameraRef.current, previewSize)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.cameraBackground },
  overlay: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingBottom: PANEL_OVERLAP + spacing.md,
  },
});
