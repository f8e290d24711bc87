// Only the production entry is bundled with this file; dev/ and watch/ have their own.
const { getDefaultConfig } = require('expo/metro-config');

const { validateApiUrl } = require('./scripts/validateApiUrl');

const config = getDefaultConfig(__dirname);
// The address is compiled into the bundle, so a cached module must not outlive it.
config.cacheVersion = validateApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = config;
