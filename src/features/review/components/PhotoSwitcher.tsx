import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/chips/Chip';
import { ChipList } from '@/components/chips/ChipList';
import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import { playHaptic } from '@/device/haptics';
import { getPhotoPartIds } from '@/domain/scanDraft/scanDraft';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function PhotoSwitcher(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { selectPart, removePart } = useScanDraftActions();
  const partIds = useScanDraft(getPhotoPartIds);
  const selectedPartId = useScanDraft((draft) => draft.selectedPartId);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const selectedColors = { foreground: colors.onPrimary, container: colors.primary };

  return (
    <View style={styles.row}>
      <View role="radiogroup" style={styles.chips}>
        <ChipList>
          {partIds.map((partId, index) => (
            <Chip
              key={partId}
              role="radio"
              aria-checked={partId === selectedPartId}
              icon={ImageIcon}
              label={t('review.photos.name', { number: index + 1 })}
              colorPair={partId === selectedPartId ? selectedColors : undefined}
              onPress={() => {
                playHaptic('selection');
                selectPart(partId);
              }}
            />
          ))}
        </ChipList>
      </View>
      <IconButton
        icon={Trash2}
        label={t('review.photos.remove')}
        onPress={() => setIsConfirmingRemoval(true)}
      />
      <ConfirmationSheet
        isDestructive
        isOpen={isConfirmingRemoval}
        title={t('review.photos.removeTitle')}
        message={t('review.photos.removeMessage')}
        confirmLabel={t('common.delete')}
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={() => removePart(selectedPartId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { flex: 1 },
});
