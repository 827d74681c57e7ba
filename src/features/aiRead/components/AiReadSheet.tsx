import Crop from 'lucide-react-native/icons/crop';
import ServerOff from 'lucide-react-native/icons/server-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { IconTile } from '@/components/icons/IconTile';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { CancelButton } from '@/components/sheet/CancelButton';
import { UploadPreview } from '@/components/upload/UploadPreview';
import { useServices } from '@/services/servicesContext';
import { spacing } from '@/theme/tokens';

import type { AiRead } from '../hooks/useAiRead';

const PRIVACY_NOTES = [
  { name: 'onlyCrop', icon: Crop },
  { name: 'notStored', icon: ServerOff },
] as const;

export function AiReadSheet({ aiRead }: { aiRead: AiRead }): ReactElement {
  const { t } = useTranslation();
  const { aiProviderName } = useServices();
  const { crop, isSending, sheetProps, confirmAiRead } = aiRead;

  return (
    <BottomSheet
      {...sheetProps}
      title={t('aiRead.title')}
      actions={
        <>
          <Button
            icon={Sparkles}
            label={t('aiRead.send')}
            isBusy={isSending}
            onPress={confirmAiRead}
          />
          <CancelButton onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">
        {t('aiRead.message', { providerName: aiProviderName })}
      </AppText>
      {crop && <UploadPreview uri={crop.image.uri} />}
      {PRIVACY_NOTES.map(({ name, icon }) => (
        <View key={name} style={styles.note}>
          <IconTile icon={icon} />
          <View style={styles.noteTexts}>
            <AppText variant="bodyBold">{t(`aiRead.${name}.title`)}</AppText>
            <AppText variant="label" color="textSecondary">
              {t(`aiRead.${name}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  noteTexts: { flex: 1 },
});
