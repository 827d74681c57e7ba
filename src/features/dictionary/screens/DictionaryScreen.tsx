import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import type { DictionaryItem } from '@/domain/dictionary/searchDictionary';
import { DictionaryCardSheet } from '@/features/cards';
import { useStores } from '@/stores/storesContext';

import { DictionaryBrowser } from '../components/DictionaryBrowser';
import { DictionaryRow } from '../components/DictionaryRow';

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { trackEvent } = useStores();
  const [cardItemId, setCardItemId] = useState<string | null>(null);

  useEffect(() => trackEvent({ name: 'dictionaryOpened' }), [trackEvent]);

  const renderRow = useCallback(
    (item: DictionaryItem) => <DictionaryRow item={item} onPress={() => setCardItemId(item.id)} />,
    [],
  );

  return (
    <Screen>
      <NavigationHeader title={t('dictionary.title')} />
      <DictionaryBrowser
        scope="everything"
        noResultsHint={t('dictionary.noResultsHint')}
        renderRow={renderRow}
      />
      <DictionaryCardSheet itemId={cardItemId} onClose={() => setCardItemId(null)} />
    </Screen>
  );
}
