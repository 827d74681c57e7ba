import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CornerMarks } from '@/components/CornerMarks';
import { applyCropAction, CROP_ACTIONS, getCropPercentages } from '@/domain/image/cropActions';
import type { Rect, Size } from '@/domain/image/geometry';
import type { ImageFile } from '@/domain/image/imageFile';
import { projectCrop } from '@/domain/image/viewport';
import { fixedColors } from '@/theme/colors';
import { createUseStyles } from '@/theme/createUseStyles';
import { contentColumn, corners } from '@/theme/tokens';

import { useCropGesture } from '../hooks/useCropGesture';

/** The scrim is a border around the crop box, wide enough to reach every edge of the view. */
const SCRIM_WIDTH = contentColumn.maxWidth;

interface CropEditorProps {
  image: ImageFile;
  initialCrop: Rect;
  viewSize: Size;
  onCropChange: (crop: Rect) => void;
}

/** Uncontrolled: give it a new `key` when the image or the view's size changes. */
export function CropEditor({
  image,
  initialCrop,
  viewSize,
  onCropChange,
}: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const imageSize = { width: image.width, height: image.height };
  const { gesture, crop, viewport, commitCrop } = useCropGesture({
    initialCrop,
    imageSize,
    viewSize,
    onCropChange,
  });

  const imageStyle = useAnimatedStyle(() => {
    const { x, y, scale } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const boxStyle = useAnimatedStyle(() => {
    const { x, y, width, height } = projectCrop(crop.get(), viewport.get());
    return { left: x, top: y, width, height };
  });

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = CROP_ACTIONS.find((name) => name === nativeEvent.actionName);
    if (action !== undefined) {
      const newCrop = applyCropAction(crop.get(), action, imageSize);
      commitCrop(newCrop);
      AccessibilityInfo.announceForAccessibility(
        t('review.crop.position', getCropPercentages(newCrop, imageSize)),
      );
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t('review.crop.label')}
        accessibilityHint={t('review.crop.hint')}
        accessibilityActions={CROP_ACTIONS.map((name) => ({
          name,
          label: t(`review.crop.actions.${name}`),
        }))}
        onAccessibilityAction={runAccessibilityAction}
        style={[styles.view, viewSize]}
      >
        <Animated.View style={[styles.image, imageSize, imageStyle]}>
          <Image
            source={{ uri: image.uri }}
            cachePolicy="none"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <Animated.View style={[styles.box, boxStyle]}>
          <View style={styles.scrim} />
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
          <CornerMarks length={26} radius={3} thickness={5} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  view: { ...corners.card, overflow: 'hidden', backgroundColor: colors.primary },
  image: { position: 'absolute', transformOrigin: 'top left' },
  box: { position: 'absolute' },
  scrim: {
    position: 'absolute',
    inset: -SCRIM_WIDTH,
    borderColor: colors.scrim,
    borderWidth: SCRIM_WIDTH,
    // Without clipping, iOS draws the border into a 45 MB bitmap at each frame of a resize.
    overflow: 'hidden',
  },
  outline: { borderColor: fixedColors.onCameraControl, borderWidth: 1.5 },
}));
