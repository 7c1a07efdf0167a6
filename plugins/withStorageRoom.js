const { withGradleProperties } = require('expo/config-plugins');

const ROOM = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' };

/** Android's AsyncStorage holds 6 MB unless told otherwise: a few hundred receipts. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [...gradle.modResults.filter(({ key }) => key !== ROOM.key), ROOM];
    return gradle;
  });
