const fs = require('node:fs');
const path = require('node:path');

const FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const configured = Object.values(FILES).every((file) =>
  fs.existsSync(path.join(__dirname, '..', file)),
);

/** What a phone build needs for Crashlytics, or null where the project has no Firebase files. */
module.exports = configured
  ? {
      ...FILES,
      plugins: ['@react-native-firebase/app', '@react-native-firebase/crashlytics'],
      iosBuild: { useFrameworks: 'dynamic' },
    }
  : null;
