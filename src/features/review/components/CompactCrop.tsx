import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFitScale } from '@/domain/image/viewport';
import { getSelectedPart } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { createUseStyles } from '@/theme/createUseStyles';
import { corners, spacing } from '@/theme/tokens';

import { usePhotoViewSize } from '../hooks/usePhotoViewSize';

const COMPACT_HEIGHT = 120;

/** The selected photo's crop alone, to copy from while the keyboard is open. */
export function CompactCrop(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewSize = usePhotoViewSize(COMPACT_HEIGHT);
  const photo = useScanDraft((draft) => getSelectedPart(draft).photo);
  if (photo === null) {
    return null;
  }

  const { image, crop } = photo;
  const scale = getFitScale(crop, viewSize, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={t('review.crop.compactLabel')}
      style={[styles.view, viewSize]}
    >
      <View style={{ width: crop.width * scale, height: crop.height * scale, overflow: 'hidden' }}>
        <Image
          source={{ uri: image.uri }}
          cachePolicy="none"
          style={{
            position: 'absolute',
            left: -crop.x * scale,
            top: -crop.y * scale,
            width: image.width * scale,
            height: image.height * scale,
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  view: {
    ...corners.field,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    backgroundColor: colors.surfaceSecondary,
  },
}));
