import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CropHandle, dragCrop } from '@/domain/image/crop';
import type { Rect, Size } from '@/domain/image/geometry';
import {
  findCropHandle,
  focusOnCrop,
  projectCrop,
  revealCrop,
  type Viewport,
} from '@/domain/image/viewport';
import { durationsMs } from '@/theme/tokens';

/** Less than the scroll view's and the back swipe's thresholds, so the crop box gets the drag. */
const ACTIVATION_DISTANCE = 2;

interface DragStart {
  crop: Rect;
  viewport: Viewport;
  handle: CropHandle;
}

interface CropGestureOptions {
  initialCrop: Rect;
  imageSize: Size;
  viewSize: Size;
  onCropChange: (crop: Rect) => void;
}

interface CropGesture {
  gesture: PanGesture;
  crop: SharedValue<Rect>;
  viewport: SharedValue<Viewport>;
  /** Sets the crop, zooms to it and reports it. */
  commitCrop: (crop: Rect) => void;
}

/** Runs on the UI thread. `onCropChange` is called only when the gesture ends. */
export function useCropGesture({
  initialCrop,
  imageSize,
  viewSize,
  onCropChange,
}: CropGestureOptions): CropGesture {
  const crop = useSharedValue(initialCrop);
  const viewport = useSharedValue(focusOnCrop(initialCrop, imageSize, viewSize));
  const dragStart = useSharedValue<DragStart | null>(null);

  function commitCrop(newCrop: Rect): void {
    'worklet';
    crop.set(newCrop);
    viewport.set(
      withTiming(focusOnCrop(newCrop, imageSize, viewSize), { duration: durationsMs.cropZoom }),
    );
    scheduleOnRN(onCropChange, newCrop);
  }

  const gesture = Gesture.Pan()
    .withTestId('crop-gesture')
    .maxPointers(1)
    .minDistance(ACTIVATION_DISTANCE)
    .onBegin(({ x, y }) => {
      const handle = findCropHandle({ x, y }, projectCrop(crop.get(), viewport.get()));
      dragStart.set({ crop: crop.get(), viewport: { ...viewport.get() }, handle });
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = dragStart.get();
      if (start !== null) {
        const { scale } = start.viewport;
        const offset = { x: translationX / scale, y: translationY / scale };
        const newCrop = dragCrop(start.crop, start.handle, offset, imageSize);
        crop.set(newCrop);
        viewport.set(revealCrop(start.viewport, newCrop, viewSize));
      }
    })
    .onEnd(() => commitCrop(crop.get()));

  return { gesture, crop, viewport, commitCrop };
}
