const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, which about a decade of daily logging would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: '64' },
    ];
    return gradle;
  });
