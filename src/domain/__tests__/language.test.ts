import { selectLanguage } from '../language';

it.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja'], 'ja'],
  [['fr', null], 'en'],
])(
  'selects for the device languages %j the language %s',
  (deviceLanguageCodes, expectedLanguage) => {
    expect(selectLanguage(deviceLanguageCodes)).toBe(expectedLanguage);
  },
);
