import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import Landmark from 'lucide-react-native/icons/landmark';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/lists/ListRow';
import { getListedAdditiveCount } from '@/domain/dictionary/entries';
import { DICTIONARY_VERSION } from '@/domain/dictionary/version';
import type { RootNavigation } from '@/navigation/routes';

import { SettingsGroup } from './SettingsGroup';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <SettingsGroup title={t('settings.groups.about')}>
      <ListRow
        icon={FileText}
        title={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={ScrollText}
        title={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <ListRow
        icon={Landmark}
        title={t('legal.sources.title')}
        onPress={() => navigation.navigate('Sources')}
      />
      <ListRow
        icon={BookOpen}
        title={t('settings.dictionary')}
        onPress={() => navigation.navigate('Dictionary')}
      />
      <ListRow
        icon={Info}
        title={t('settings.dictionaryVersion')}
        detail={t('settings.dictionarySummary', {
          version: DICTIONARY_VERSION,
          count: getListedAdditiveCount(),
        })}
      />
    </SettingsGroup>
  );
}
