const phoneConfig = require('../app.config');

// Google Play needs a versionCode that no phone build has.
const VERSION_CODE_OFFSET = 1_000_000;

const { android } = phoneConfig;

module.exports = {
  name: phoneConfig.name,
  slug: 'huespin-watch',
  version: phoneConfig.version,
  platforms: ['android'],
  icon: require.resolve('../assets/icon.png'),
  android: {
    // The Data Layer connects only apps that have the same application ID and signature.
    ...android,
    versionCode: VERSION_CODE_OFFSET + android.versionCode,
    blockedPermissions: [...android.blockedPermissions, 'android.permission.INTERNET'],
    adaptiveIcon: {
      foregroundImage: require.resolve('../assets/adaptive-icon.png'),
      backgroundColor: android.adaptiveIcon.backgroundColor,
    },
  },
  plugins: [
    './withWearManifest',
    [
      'expo-splash-screen',
      {
        image: require.resolve('../assets/splash-dark.png'),
        imageWidth: 48,
        backgroundColor: '#000000',
      },
    ],
  ],
};
