// Lets this file import TypeScript modules.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { type SystemTexts, systemTexts } from './src/i18n/systemTexts';
import { parseReleaseSettings, RELEASE_SETTING_NAMES } from './src/services/releaseSettings';

/** Xcode and Gradle load these files to bundle the app, but not to embed its settings. */
const UNSUPPORTED_ENV_FILE_NAMES = ['.env.production', '.env.production.local'];

function rejectUnsupportedEnvFiles(projectRoot: string): void {
  for (const fileName of UNSUPPORTED_ENV_FILE_NAMES) {
    if (existsSync(path.join(projectRoot, fileName))) {
      throw new Error(`Xcode and Gradle do not embed ${fileName}: move its settings to .env`);
    }
  }
}

function readHasTrackingPrompt(): boolean {
  const value = process.env.TRACKING_PROMPT || 'on';
  if (value !== 'on' && value !== 'off') {
    throw new Error(`TRACKING_PROMPT=${value} must be on or off`);
  }
  return value === 'on';
}

function getUsageDescriptions(
  texts: SystemTexts,
  hasTrackingPrompt: boolean,
): Record<string, string> {
  return {
    NSCameraUsageDescription: texts.cameraPermission,
    NSPhotoLibraryUsageDescription: texts.photoLibraryPermission,
    ...(hasTrackingPrompt && { NSUserTrackingUsageDescription: texts.trackingPermission }),
  };
}

function getLocaleStrings(
  texts: SystemTexts,
  hasTrackingPrompt: boolean,
): Record<'ios' | 'android', Record<string, string>> {
  return {
    ios: { CFBundleDisplayName: texts.appName, ...getUsageDescriptions(texts, hasTrackingPrompt) },
    android: { app_name: texts.appName },
  };
}

/** Adds to app.json what depends on the build's environment variables. */
export default function addBuildSettings({
  config,
  projectRoot,
}: ConfigContext): Partial<ExpoConfig> {
  const hasTrackingPrompt = readHasTrackingPrompt();
  const releaseSettings = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name, value]) => RELEASE_SETTING_NAMES.includes(name) && value !== '',
    ),
  );
  if (process.env.NODE_ENV === 'production') {
    // Fails the release build here, rather than the app at its first launch.
    rejectUnsupportedEnvFiles(projectRoot);
    parseReleaseSettings(releaseSettings);
  }

  return {
    ...config,
    ios: {
      ...config.ios,
      infoPlist: {
        ...config.ios?.infoPlist,
        ...getUsageDescriptions(systemTexts.en, hasTrackingPrompt),
      },
    },
    locales: {
      ja: getLocaleStrings(systemTexts.ja, hasTrackingPrompt),
      en: getLocaleStrings(systemTexts.en, hasTrackingPrompt),
    },
    plugins: [
      ...(config.plugins ?? []),
      ...(hasTrackingPrompt ? [] : ['./plugins/withoutTrackingFrameworks']),
    ],
    extra: { ...config.extra, hasTrackingPrompt, releaseSettings },
  };
}
