import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '@/components/buttons/HeaderButton';
import { NavigationHeader } from '@/components/layout/NavigationHeader';
import { Screen } from '@/components/layout/Screen';
import { DictionaryBrowser, DictionaryRow } from '@/features/dictionary';
import { useGoBack } from '@/hooks/useGoBack';

import { FlagMark } from '../components/FlagMark';
import { useListField } from '../hooks/useListField';

export function AdditivePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { values: entryIds, toggleValue } = useListField('avoidAdditiveIds');

  return (
    <Screen>
      <NavigationHeader
        title={t('profiles.additives.pickFromDictionary')}
        action={
          <HeaderButton label={t('common.done')} icon={Check} variant="primary" onPress={goBack} />
        }
      />
      <DictionaryBrowser
        scope="additives"
        noResultsHint={t('profiles.additives.noResultsHint')}
        renderRow={(item) => (
          <DictionaryRow
            item={item}
            role="checkbox"
            aria-checked={entryIds.includes(item.id)}
            trailing={<FlagMark isAvoided={entryIds.includes(item.id)} />}
            onPress={() => toggleValue(item.id)}
          />
        )}
      />
    </Screen>
  );
}
