import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { corners, spacing } from '@/theme/tokens';

const MAX_HEIGHT = 176;
const MAX_WINDOW_FRACTION = 0.21;

/** All of a file that is about to be sent. */
export function UploadPreview({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height * MAX_WINDOW_FRACTION);

  return (
    <View style={[corners.card, { padding: spacing.lg, backgroundColor: colors.surfaceSecondary }]}>
      <Image
        source={{ uri }}
        cachePolicy="none"
        contentFit="contain"
        accessible
        accessibilityLabel={t('review.uploadPreview')}
        style={{ height }}
      />
    </View>
  );
}
