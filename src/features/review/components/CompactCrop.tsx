import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getSelectedPart } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { corners, spacing } from '@/theme/tokens';

import { usePhotoViewSize } from '../hooks/usePhotoViewSize';

const COMPACT_HEIGHT = 120;

/** The crop alone, to copy from while the keyboard is open. It fills the width to stay legible, and scrolls. */
export function CompactCrop(): ReactNode {
  const { t } = useTranslation();
  const viewSize = usePhotoViewSize(COMPACT_HEIGHT);
  const photo = useScanDraft((draft) => getSelectedPart(draft).photo);
  if (photo === null) {
    return null;
  }

  const { image, crop } = photo;
  const scale = viewSize.width / crop.width;
  const cropHeight = crop.height * scale;
  const height = Math.min(viewSize.height, cropHeight);
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.crop.compactLabel')}
      style={[styles.view, { width: viewSize.width, height }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentOffset={{ x: 0, y: (cropHeight - height) / 2 }}
      >
        <View style={{ height: cropHeight, overflow: 'hidden' }}>
          <Image
            source={{ uri: image.uri }}
            cachePolicy="none"
            allowDownscaling={false}
            style={{
              position: 'absolute',
              left: -crop.x * scale,
              top: -crop.y * scale,
              width: image.width * scale,
              height: image.height * scale,
            }}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...corners.field, alignSelf: 'center', overflow: 'hidden', marginBottom: spacing.xs },
});
