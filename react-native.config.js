const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseConfig = existsSync(
  join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

// The script phase that uploads symbols fails the build without GoogleService-Info.plist.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = {
  dependencies: hasFirebaseConfig ? {} : withoutSymbolUpload,
};
