import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

const PROPERTY_NAME = 'AsyncStorage_db_size_in_MB';
const MAX_DATABASE_SIZE_MB = 1024;

/** On Android, AsyncStorage refuses writes past 6 MB by default, which would cap the history. */
const withLargeAsyncStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(
        (item) => item.type !== 'property' || item.key !== PROPERTY_NAME,
      ),
      { type: 'property', key: PROPERTY_NAME, value: String(MAX_DATABASE_SIZE_MB) },
    ],
  }));

export default withLargeAsyncStorage;
