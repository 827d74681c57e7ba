import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/fields/TextField';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { CancelButton } from '@/components/sheet/CancelButton';
import { UploadFailureNotice } from '@/components/upload/UploadFailureNotice';
import { UploadPreview } from '@/components/upload/UploadPreview';
import { getPart } from '@/domain/scanDraft/scanDraft';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { useTextLengthError } from '@/hooks/useTextLengthError';
import { spacing } from '@/theme/tokens';

import type { ReportUpload } from '../hooks/useReport';

export function ReportSheet({ report }: { report: ReportUpload }): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { crop, failure, sheetProps } = report;

  return (
    <BottomSheet
      {...sheetProps}
      title={t('report.title')}
      actions={
        <>
          {failure && !isKeyboardVisible && (
            <View style={styles.notice}>
              <UploadFailureNotice
                failure={failure}
                failedTitle={t('report.failed')}
                detail={t('report.draftKept')}
              />
            </View>
          )}
          {crop && <SendButton partId={crop.partId} report={report} />}
          <CancelButton onPress={sheetProps.onClose} />
        </>
      }
    >
      {/* Above the keyboard there is room only for the field. */}
      {!isKeyboardVisible && <AppText color="textSecondary">{t('report.message')}</AppText>}
      {!isKeyboardVisible && crop && <UploadPreview uri={crop.image.uri} />}
      {crop && <ReportTextField partId={crop.partId} report={report} />}
    </BottomSheet>
  );
}

function useReportText(partId: string): string {
  return useScanDraft((draft) => {
    const { reportText, text } = getPart(draft, partId);
    return reportText ?? text;
  });
}

interface ReportControlProps {
  partId: string;
  report: ReportUpload;
}

function ReportTextField({ partId, report }: ReportControlProps): ReactElement {
  const { t } = useTranslation();
  const { setReportText } = useScanDraftActions();
  const text = useReportText(partId);
  const errorMessage = useTextLengthError(text);

  return (
    <View style={styles.field}>
      <TextField
        multiline
        label={t('report.text')}
        value={text}
        errorMessage={errorMessage}
        readOnly={report.isSending}
        onChangeText={(newText) => setReportText(partId, newText)}
        style={styles.input}
      />
      <AppText variant="footnote" color="textSecondary">
        {t('report.privacyHint')}
      </AppText>
    </View>
  );
}

function SendButton({ partId, report }: ReportControlProps): ReactElement {
  const { t } = useTranslation();
  const text = useReportText(partId);
  const isTooLong = useTextLengthError(text) !== undefined;

  return (
    <Button
      icon={Send}
      label={t(report.failure ? 'report.sendAgain' : 'report.send')}
      isBusy={report.isSending}
      isDisabled={isTooLong}
      onPress={() => report.sendReport(text)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.sm },
  field: { gap: spacing.xs },
  input: { maxHeight: 108 },
});
