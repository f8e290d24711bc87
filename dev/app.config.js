const releaseConfig = require('../app.config');

// Asset paths resolve from this directory, and Expo Go applies no config plugins.
module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  icon: '../assets/icon.png',
  ios: { ...releaseConfig.ios, icon: undefined },
  android: { ...releaseConfig.android, adaptiveIcon: undefined },
  web: { favicon: '../assets/icon.png' },
  plugins: [],
};
