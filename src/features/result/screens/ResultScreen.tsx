import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/buttons/Button';
import { HeaderButton } from '@/components/buttons/HeaderButton';
import { DisclaimerFooter } from '@/components/layout/DisclaimerFooter';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { EmptyState } from '@/components/status/EmptyState';
import { DictionaryCardSheet } from '@/features/cards';
import { useScan } from '@/hooks/useScan';
import type { RootScreenProps } from '@/navigation/routes';
import { useStores } from '@/stores/storesContext';

import { ResultBody } from '../components/ResultBody';
import { ResultSkeleton } from '../components/ResultSkeleton';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { scanId } = route.params;
  const lookup = useScan(scanId);
  const [cardItemId, setCardItemId] = useState<string | null>(null);
  const isLoaded = lookup.status === 'loaded';

  const editButton = isLoaded && (
    <HeaderButton
      icon={Pencil}
      label={t('result.editText')}
      onPress={() => navigation.navigate('Review', { scanId })}
    />
  );

  return (
    <>
      <ScrollScreen
        header={<NavigationHeader title={t('result.title')} action={editButton} />}
        footer={isLoaded && <DisclaimerFooter />}
        footerVariant="bar"
      >
        {isLoaded && <ResultBody {...lookup} onOpenCard={setCardItemId} />}
        {lookup.status === 'loading' && <ResultSkeleton />}
        {lookup.status === 'missing' && (
          <EmptyState title={t('result.missing.title')} message={t('result.missing.message')}>
            <Button
              label={t('result.missing.openHistory')}
              onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
            />
          </EmptyState>
        )}
        {lookup.status === 'failed' && (
          <EmptyState
            icon={CircleAlert}
            title={t('result.loadFailed.title')}
            message={t('result.loadFailed.message')}
          >
            <Button
              label={t('common.retry')}
              onPress={() => void stores.scans.getState().loadScans()}
            />
          </EmptyState>
        )}
      </ScrollScreen>
      {isLoaded && (
        <DictionaryCardSheet
          itemId={cardItemId}
          origin={{ scanId, analysis: lookup.analysis }}
          onClose={() => setCardItemId(null)}
        />
      )}
    </>
  );
}
