import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/buttons/Button';
import { PurposeTile } from '@/components/icons/PurposeTile';
import { ListCard } from '@/components/lists/ListCard';
import { ListRow } from '@/components/lists/ListRow';
import { BottomSheet, type BottomSheetProps } from '@/components/sheet/BottomSheet';
import { AVOIDABLE_PURPOSES } from '@/domain/dictionary/purpose';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { useLanguage } from '@/i18n/useLanguage';

import { FlagMark } from './FlagMark';
import { useListField } from '../hooks/useListField';

export function PurposeSheet(
  sheetProps: Pick<BottomSheetProps, 'isOpen' | 'onClose'>,
): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { values: avoidedPurposes, toggleValue } = useListField('avoidPurposes');

  return (
    <BottomSheet
      {...sheetProps}
      title={t('profiles.additives.pickByPurpose')}
      actions={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
    >
      <AppText variant="label" color="textSecondary">
        {t('profiles.additives.purposeHint')}
      </AppText>
      <ListCard>
        {AVOIDABLE_PURPOSES.map((purpose) => (
          <ListRow
            key={purpose}
            role="checkbox"
            aria-checked={avoidedPurposes.includes(purpose)}
            aria-label={PURPOSE_NAMES[purpose][language]}
            title={PURPOSE_NAMES[purpose][language]}
            detail={t(`common.purposeHints.${purpose}`)}
            leading={<PurposeTile purpose={purpose} />}
            trailing={<FlagMark isAvoided={avoidedPurposes.includes(purpose)} />}
            onPress={() => toggleValue(purpose)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
