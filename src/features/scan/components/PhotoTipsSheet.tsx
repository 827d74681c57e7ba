import Hand from 'lucide-react-native/icons/hand';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { BottomSheet, type BottomSheetProps } from '@/components/sheet/BottomSheet';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme/tokens';

import { PhotoExample } from './PhotoExample';

export function PhotoTipsSheet({
  isOpen,
  onClose,
}: Pick<BottomSheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('scan.tips.title')}
      actions={<Button label={t('scan.tips.dismiss')} onPress={onClose} />}
    >
      <View style={{ flexDirection: isLargeText ? 'column' : 'row', gap: spacing.md }}>
        {(['good', 'bad'] as const).map((quality) => (
          <View key={quality} style={!isLargeText && { flex: 1 }}>
            <PhotoExample quality={quality} />
          </View>
        ))}
      </View>
      <ListCard>
        <ListRow leading={<IconTile icon={Hand} />} title={t('scan.tips.flatten')} />
        <ListRow leading={<IconTile icon={Sun} />} title={t('scan.tips.avoidGlare')} />
        <ListRow leading={<IconTile icon={ScanText} />} title={t('scan.tips.includeNotes')} />
      </ListCard>
    </BottomSheet>
  );
}
