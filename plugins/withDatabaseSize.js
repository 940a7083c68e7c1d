const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' };

/** Raises AsyncStorage's 6 MB cap on Android. An import briefly holds two whole histories. */
const withDatabaseSize = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY],
  }));

module.exports = withDatabaseSize;
