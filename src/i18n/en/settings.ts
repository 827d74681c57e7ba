import type { settings as japanese } from '../ja/settings';

export const settings: typeof japanese = {
  groups: { display: 'Display', privacy: 'Privacy', about: 'About this app' },
  theme: 'Theme',
  themes: { system: 'Match phone', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'Match phone', ja: '日本語', en: 'English' },
  analytics: 'Send anonymous usage data',
  analyticsDetail: 'Never includes photos or label content',
  tracking: 'Tracking',
  trackingStatuses: { notAsked: 'Not asked', granted: 'Allowed', denied: 'Not allowed' },
  systemSettingsFailed: "Couldn't open your phone's settings",
  storageNote:
    "History and family details live on this phone alone. They don't carry over to a new phone or a reinstall.",
  privacy: 'Disclaimer and privacy',
  terms: 'Terms of use',
  sources: 'Sources and licences',
  dictionary: 'Browse the dictionary',
  dictionaryVersion: 'Dictionary version',
  dictionarySummary_one: '{{version}} · {{count}} additive',
  dictionarySummary_other: '{{version}} · {{count}} additives',
  appVersion: '{{appName}} {{version}}',
};
