import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { selectLanguage } from '@/domain/language';
import { useSetting } from '@/hooks/useSetting';
import { createI18n } from '@/i18n/createI18n';
import { ThemeContext, themes } from '@/theme/theme';

/** Provides the theme and the language that the settings, or else the device, select. */
export function AppearanceProvider({ children }: PropsWithChildren): ReactElement {
  const themePreference = useSetting('theme');
  const languagePreference = useSetting('language');
  const deviceColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguage = selectLanguage(useLocales().map(({ languageCode }) => languageCode));

  const theme = themes[themePreference === 'system' ? deviceColorScheme : themePreference];
  const language = languagePreference === 'system' ? deviceLanguage : languagePreference;
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </ThemeContext>
  );
}
