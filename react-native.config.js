const firebase = require('./plugins/firebase');

const unlinked = { platforms: { ios: null, android: null } };

// Firebase's native code cannot start without its files, so it is linked only when they exist.
module.exports = {
  dependencies: firebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
