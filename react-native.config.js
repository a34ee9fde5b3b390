const { findFirebaseFiles } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// Autolinked Crashlytics adds an iOS build script that fails without the service file.
module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
