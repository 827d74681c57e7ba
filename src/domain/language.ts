export const LANGUAGES = ['ja', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** Returns the first of the device's languages that the app has, otherwise English. */
export function selectLanguage(deviceLanguageCodes: (string | null)[]): Language {
  const supportedLanguages = deviceLanguageCodes.flatMap((languageCode) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}
