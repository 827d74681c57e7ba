import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/status/EmptyState';

export function UnexpectedErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={Wrench}
        title={t('common.unexpectedError.title')}
        message={t('common.unexpectedError.message')}
      >
        <Button
          label={t('common.unexpectedError.reopen')}
          icon={RotateCw}
          onPress={resetErrorBoundary}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
