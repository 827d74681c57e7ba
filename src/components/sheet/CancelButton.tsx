import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';

interface CancelButtonProps {
  label?: string;
  onPress: () => void;
}

/** The last of a sheet's actions. */
export function CancelButton({ label, onPress }: CancelButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button variant="text" size="small" label={label ?? t('common.cancel')} onPress={onPress} />
  );
}
