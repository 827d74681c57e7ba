import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/fields/TextField';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { InlineNotice } from '@/components/status/InlineNotice';
import { MAX_PRODUCT_NAME_LENGTH } from '@/domain/scan/productNameLimit';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScanDraft, useScanDraftActions } from '@/hooks/useScanDraft';
import { spacing } from '@/theme/tokens';

import { AnalyzeButton } from './AnalyzeButton';
import { DraftWarnings } from './DraftWarnings';
import { IngredientsField, type IngredientsFieldHandle } from './IngredientsField';
import { ReviewHeader } from './ReviewHeader';
import { SeparatorKeys } from './SeparatorKeys';
import { useHasRoomForAnalyze } from '../hooks/useHasRoomForAnalyze';

/** Review for a draft without photos. */
export function TypedReview(): ReactElement {
  const { t } = useTranslation();
  const isNewScan = useScanDraft((draft) => draft.savedScan === null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasRoomForAnalyze = useHasRoomForAnalyze();
  const fieldRef = useRef<IngredientsFieldHandle>(null);
  const separatorKeys = (
    <SeparatorKeys onInsert={(character) => fieldRef.current?.insertText(character)} />
  );

  return (
    <ScrollScreen
      gap={spacing.lg}
      header={<ReviewHeader title={t(isNewScan ? 'scan.typeText' : 'review.typed.editTitle')} />}
      footer={
        <View style={{ gap: spacing.sm }}>
          {/* Below the field, the keyboard would cover them. */}
          {isKeyboardVisible && separatorKeys}
          {hasRoomForAnalyze && <AnalyzeButton />}
        </View>
      }
    >
      <ProductNameField />
      <IngredientsField ref={fieldRef} />
      {!isKeyboardVisible && separatorKeys}
      <DraftWarnings hidesWhileTyping />
      <InlineNotice
        icon={Lightbulb}
        isAnnounced={false}
        title={t('review.typed.hintTitle')}
        detail={t('review.typed.hintDetail')}
      />
    </ScrollScreen>
  );
}

function ProductNameField(): ReactElement {
  const { t } = useTranslation();
  const { setProductName } = useScanDraftActions();
  const productName = useScanDraft((draft) => draft.productName);

  return (
    <TextField
      label={t('review.typed.productName')}
      enterKeyHint="done"
      maxLength={MAX_PRODUCT_NAME_LENGTH}
      value={productName}
      onChangeText={setProductName}
    />
  );
}
