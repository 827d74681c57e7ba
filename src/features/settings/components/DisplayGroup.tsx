import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/domain/settings/settings';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

import { OptionRow } from './OptionRow';
import { SettingsGroup } from './SettingsGroup';

export function DisplayGroup(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <OptionRow
        icon={SunMoon}
        title={t('settings.theme')}
        values={THEME_PREFERENCES}
        selectedValue={useSetting('theme')}
        getLabel={(theme) => t(`settings.themes.${theme}`)}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <OptionRow
        icon={Globe}
        title={t('settings.language')}
        values={LANGUAGE_PREFERENCES}
        selectedValue={useSetting('language')}
        getLabel={(language) => t(`settings.languages.${language}`)}
        onSelect={(language) => updateSettings({ language })}
      />
    </SettingsGroup>
  );
}
