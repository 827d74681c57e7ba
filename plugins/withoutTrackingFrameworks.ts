import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPodfile } from 'expo/config-plugins';

const AUTOLINKING_PATTERN = /use_expo_modules!.*/;
const AUTOLINKING_WITH_EXCLUSION = "use_expo_modules!(exclude: ['expo-tracking-transparency'])";

/** Xcode evaluates app.config.ts again, without the environment variables of `expo prebuild`. */
const withXcodeEnvironment: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (projectConfig) => {
      const filePath = path.join(projectConfig.modRequest.platformProjectRoot, '.xcode.env');
      await appendFile(filePath, '\nexport TRACKING_PROMPT=off\n');
      return projectConfig;
    },
  ]);

/** App Review rejects an app that links AppTrackingTransparency and never shows its prompt. */
const withoutTrackingFrameworks: ConfigPlugin = (config) =>
  withPodfile(withXcodeEnvironment(config), (podfileConfig) => {
    const podfile = podfileConfig.modResults;
    podfile.contents = podfile.contents.replace(AUTOLINKING_PATTERN, AUTOLINKING_WITH_EXCLUSION);
    return podfileConfig;
  });

export default withoutTrackingFrameworks;
