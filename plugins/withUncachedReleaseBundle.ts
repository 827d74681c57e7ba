import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const TASK_CONFIGURATION = `
tasks.matching { it.name == 'createBundleReleaseJsAndAssets' }.configureEach { task ->
    task.outputs.upToDateWhen { false }
}
`;

/**
 * Gradle skips the bundle task unless a JavaScript or TypeScript file changed. A release build would
 * then ship outdated JSON dictionaries, and embed release settings without their validation.
 */
const withUncachedReleaseBundle: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(TASK_CONFIGURATION)) {
      gradleConfig.modResults.contents += TASK_CONFIGURATION;
    }
    return gradleConfig;
  });

export default withUncachedReleaseBundle;
