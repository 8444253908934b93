const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage on Android stops at 6 MB by default, which a few seasons and their courses would fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter(({ key }) => key !== KEY);
    return { ...gradle, modResults: [...others, { type: 'property', key: KEY, value: '200' }] };
  });
