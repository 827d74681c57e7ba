import { LANGUAGES } from '@/domain/language';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;
export const TRACKING_STATUSES = ['notAsked', 'granted', 'denied'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type TrackingStatus = (typeof TRACKING_STATUSES)[number];

export interface Settings {
  hasCompletedOnboarding: boolean;
  analyticsEnabled: boolean;
  trackingStatus: TrackingStatus;
  theme: ThemePreference;
  language: LanguagePreference;
  /** Null, or the id of a deleted profile, selects the user's own profile. */
  selectedProfileId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  analyticsEnabled: true,
  trackingStatus: 'notAsked',
  theme: 'system',
  language: 'system',
  selectedProfileId: null,
};
