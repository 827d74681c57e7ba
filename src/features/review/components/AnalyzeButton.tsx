import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { FieldError } from '@/components/fields/FieldError';
import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import { canAnalyzeDraft, getDraftText, hasUnsentReport } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { useTextLengthError } from '@/hooks/useTextLengthError';

import { useAnalyzeDraft } from '../hooks/useAnalyzeDraft';

export function AnalyzeButton(): ReactElement {
  const { t } = useTranslation();
  const analyzeDraft = useAnalyzeDraft();
  const canAnalyze = useScanDraft(canAnalyzeDraft);
  const wouldDiscardReport = useScanDraft(hasUnsentReport);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <TextLengthError />
      <Button
        icon={Search}
        label={t('review.analyze')}
        isDisabled={!canAnalyze}
        onPress={wouldDiscardReport ? () => setIsConfirming(true) : analyzeDraft}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title={t('report.unsent.title')}
        message={t('report.unsent.message')}
        confirmLabel={t('report.unsent.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={analyzeDraft}
      />
    </>
  );
}

/** Beside the button, because the end of an overlong field is far off the screen. */
function TextLengthError(): ReactNode {
  const message = useTextLengthError(useScanDraft(getDraftText));
  return message !== undefined && <FieldError message={message} />;
}
