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
  storageNote:
    "History and family profiles are stored only on this phone. They don't carry over to a new phone or a reinstall.",
  dictionary: 'Browse the dictionary',
  dictionaryVersion: 'Dictionary version',
  dictionarySummary_one: '{{version}} · {{count}} additive',
  dictionarySummary_other: '{{version}} · {{count}} additives',
  appVersion: '{{appName}} {{version}}',
};
