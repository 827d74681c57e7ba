import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { canAnalyzeDraft, getDraftText } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { useTextLengthError } from '@/hooks/useTextLengthError';

import { useAnalyzeDraft } from '../hooks/useAnalyzeDraft';

export function AnalyzeButton(): ReactElement {
  const { t } = useTranslation();
  const analyzeDraft = useAnalyzeDraft();
  const canAnalyze = useScanDraft(canAnalyzeDraft);

  return (
    <>
      <TextLengthError />
      <Button
        icon={Search}
        label={t('review.analyze')}
        isDisabled={!canAnalyze}
        onPress={analyzeDraft}
      />
    </>
  );
}

/** Beside the button, because the end of an overlong field is far off the screen. */
function TextLengthError(): ReactNode {
  const message = useTextLengthError(useScanDraft(getDraftText));
  return message !== undefined && <FieldError message={message} />;
}
